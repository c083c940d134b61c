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

export const shareSnapshotSchema = z.object({
  templateId: shortTextSchema,
  templateVersion: countSchema,
  name: shortTextSchema,
  values: setupValuesSchema,
  note: noteSchema,
});
export type ShareSnapshot = z.infer<typeof shareSnapshotSchema>;

/** Written by the server only; devices pull it. */
export const shareSchema = z.object({
  setupId: recordIdSchema,
  code: z.string().length(8),
  createdAt: instantSchema,
  revoked: z.boolean(),
  snapshot: defineOptional(shareSnapshotSchema),
});
export type Share = z.infer<typeof shareSchema> & { id: string };
