import { z } from 'zod';
import { defineOptional, defineRequiredText, instantSchema, noteSchema, shortTextSchema } from './fields';

export const vehicleSchema = z.object({
  name: defineRequiredText(40),
  /** Not an enum: a newer app version may know more classes. */
  templateId: defineRequiredText(),
  number: defineOptional(z.string().max(12)),
  notes: noteSchema,
  /** `null` selects the template's default pinned fields. */
  pinnedFields: defineOptional(z.array(shortTextSchema).max(500)),
  createdAt: instantSchema,
  archivedAt: defineOptional(instantSchema),
});
export type Vehicle = z.infer<typeof vehicleSchema> & { id: string };
