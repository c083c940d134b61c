import { z } from 'zod';
import { defineRequiredText, noteSchema, recordIdSchema } from './fields';

/** The stored (metric) value as a string; empty for a blank field. */
const serializedValueSchema = z.string().max(1_000);

/** Stored only once it has a note. The differences themselves are derived from the setups. */
export const adjustmentSchema = z.object({
  sessionId: recordIdSchema,
  fieldKey: defineRequiredText(),
  fromValue: serializedValueSchema,
  toValue: serializedValueSchema,
  note: noteSchema,
});
export type Adjustment = z.infer<typeof adjustmentSchema> & { id: string };
