import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  defineOptional,
  defineRequiredText,
  noteSchema,
  recordIdSchema,
  shortTextSchema,
} from './fields';

const MAX_HISTORY_LENGTH = 2_000;

export const hoursSchema = z.number().min(0).max(100_000);
const sessionIdsSchema = z.array(recordIdSchema).max(500).default([]);

/** A point between two sessions. Of the sessions on `date`, only `priorSessionIds` precede it. */
const cutoffSchema = z.object({ date: calendarDateSchema, priorSessionIds: sessionIdsSchema });
export type Cutoff = z.infer<typeof cutoffSchema>;

const pastInstallSchema = z.object({
  vehicleId: recordIdSchema,
  start: defineOptional(cutoffSchema),
  end: cutoffSchema,
});
export type PastInstall = z.infer<typeof pastInstallSchema>;

const rebuildSchema = cutoffSchema.extend({ note: shortTextSchema.default('') });
export type Rebuild = z.infer<typeof rebuildSchema>;

const addedUsageSchema = z.object({
  date: calendarDateSchema,
  /** The number of rebuilds that precede this usage. */
  periodIndex: countSchema,
  laps: countSchema.default(0),
  hours: hoursSchema.default(0),
  raceDays: countSchema.default(0),
  heatCycles: countSchema.default(0),
  note: shortTextSchema.default(''),
  /** Set when the entry stands in for the sessions of a deleted vehicle. */
  deletedVehicle: defineOptional(z.object({ id: recordIdSchema, name: shortTextSchema })),
});
export type AddedUsage = z.infer<typeof addedUsageSchema>;

export const partSchema = z.object({
  /** A reference that may dangle. `null` is a spare. */
  vehicleId: defineOptional(recordIdSchema),
  name: defineRequiredText(),
  category: shortTextSchema.default(''),
  partNumber: shortTextSchema.default(''),
  vendorNote: noteSchema,
  /** A tire set counts the sessions whose `tireSetId` names it, on any vehicle. */
  isTireSet: z.boolean().default(false),
  /** `null` on an installed part counts every session of its vehicle. */
  installDate: defineOptional(calendarDateSchema),
  /** The sessions on `installDate` that ran before the part was installed. */
  installPriorSessionIds: sessionIdsSchema,
  /** The typed starting figures. Usage from sessions is derived on reading. */
  usedLaps: countSchema.default(0),
  usedHours: hoursSchema.default(0),
  usedRaceDays: countSchema.default(0),
  usedHeatCycles: countSchema.default(0),
  lifeLaps: defineOptional(countSchema),
  lifeHours: defineOptional(hoursSchema),
  lifeRaceDays: defineOptional(countSchema),
  lifeHeatCycles: defineOptional(countSchema),
  expiryDate: defineOptional(calendarDateSchema),
  /** Each list is in chronological order. */
  pastInstalls: z.array(pastInstallSchema).max(MAX_HISTORY_LENGTH).default([]),
  rebuilds: z.array(rebuildSchema).max(MAX_HISTORY_LENGTH).default([]),
  addedUsage: z.array(addedUsageSchema).max(MAX_HISTORY_LENGTH).default([]),
});
export type Part = z.infer<typeof partSchema> & { id: string };
