import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  defineOptional,
  instantSchema,
  noteSchema,
  recordIdSchema,
  setupValuesSchema,
  shortTextSchema,
} from './fields';
import { lapTimeMsSchema } from './lapSet';

export const sessionTypeSchema = z.enum(['practice', 'qualifying', 'heat', 'feature', 'test']);
export type SessionType = z.infer<typeof sessionTypeSchema>;

const temperatureCelsiusSchema = z.number().min(-50).max(100);
const positionSchema = z.int().min(1).max(999);

export const sessionSchema = z.object({
  weekendId: recordIdSchema,
  type: sessionTypeSchema,
  /** Sessions of a weekend sort by `(order, id)`. */
  order: countSchema,
  setupId: recordIdSchema,
  conditions: noteSchema,
  startedAt: defineOptional(instantSchema),
  /** The race day, so that sessions group identically in every time zone. */
  date: defineOptional(calendarDateSchema),
  label: defineOptional(shortTextSchema),
  trackState: defineOptional(shortTextSchema),
  airTempC: defineOptional(temperatureCelsiusSchema),
  trackTempC: defineOptional(temperatureCelsiusSchema),
  readings: setupValuesSchema.default({}),
  startPosition: defineOptional(positionSchema),
  finishPosition: defineOptional(positionSchema),
  lapsRun: defineOptional(z.int().min(0).max(10_000)),
  /** A typed best lap, used while the session has no laps. */
  bestLapMs: defineOptional(lapTimeMsSchema),
  /** The id of a part. It may dangle. */
  tireSetId: defineOptional(recordIdSchema),
});
export type Session = z.infer<typeof sessionSchema> & { id: string };
