import { z } from 'zod';
import { countSchema, defineOptional, defineRequiredText, instantSchema, recordIdSchema } from './fields';

export const scheduleEventSchema = z.object({
  title: defineRequiredText(),
  type: z.enum(['race', 'test', 'maintenance', 'deadline']),
  date: instantSchema,
  /** A reference that may dangle. */
  weekendId: defineOptional(recordIdSchema),
  reminderMinutes: defineOptional(countSchema),
});
export type ScheduleEvent = z.infer<typeof scheduleEventSchema> & { id: string };
