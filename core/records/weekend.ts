import { z } from 'zod';
import { calendarDateSchema, defineOptional, defineRequiredText, noteSchema, recordIdSchema } from './fields';

export const weekendStatusSchema = z.enum(['planned', 'active', 'completed']);
export type WeekendStatus = z.infer<typeof weekendStatusSchema>;

export const weekendSchema = z.object({
  vehicleId: recordIdSchema,
  track: defineRequiredText(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  /** A reference that may dangle. `null` starts from an empty sheet. */
  baseSetupId: defineOptional(recordIdSchema),
  weatherNotes: noteSchema,
  raceDayNotes: noteSchema,
  reviewNote: noteSchema,
  /** The stored status. Completion by date is derived on reading. */
  status: weekendStatusSchema.default('planned'),
});
export type Weekend = z.infer<typeof weekendSchema> & { id: string };
