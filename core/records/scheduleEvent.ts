import { z } from 'zod';
import {
  countSchema,
  defineOptional,
  defineRequiredText,
  instantSchema,
  noteSchema,
  recordIdSchema,
  shortTextSchema,
} from './fields';

export const scheduleEventTypeSchema = z.enum(['race', 'test', 'maintenance', 'deadline']);
export type ScheduleEventType = z.infer<typeof scheduleEventTypeSchema>;

export const scheduleEventSchema = z.object({
  title: defineRequiredText(),
  type: scheduleEventTypeSchema,
  date: instantSchema,
  /** A reference that may dangle. */
  weekendId: defineOptional(recordIdSchema),
  reminderMinutes: defineOptional(countSchema),
  track: shortTextSchema.default(''),
  notes: noteSchema,
  /** Shared by the events of one weekly repeat. Each is its own record, because each has its own weekend. */
  seriesId: defineOptional(recordIdSchema),
  /** The part that a maintenance event services. It may dangle. */
  partId: defineOptional(recordIdSchema),
});
export type ScheduleEvent = z.infer<typeof scheduleEventSchema> & { id: string };
