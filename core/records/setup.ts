import { z } from 'zod';
import {
  countSchema,
  defineOptional,
  instantSchema,
  noteSchema,
  recordIdSchema,
  setupValuesSchema,
  shortTextSchema,
} from './fields';

export const setupSchema = z.object({
  vehicleId: recordIdSchema,
  kind: z.enum(['base', 'session']),
  /** Set on a session's setup, which is deleted with that session. */
  sessionId: defineOptional(recordIdSchema),
  /** Set only on a weekend's frozen copy of its base setup, whose `kind` is `session`. */
  weekendId: defineOptional(recordIdSchema),
  name: shortTextSchema.default(''),
  values: setupValuesSchema,
  templateVersion: countSchema,
  note: noteSchema,
  updatedAt: instantSchema,
});
export type Setup = z.infer<typeof setupSchema> & { id: string };
