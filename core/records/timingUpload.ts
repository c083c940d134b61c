import { z } from 'zod';
import { defineOptional, instantSchema, recordIdSchema, shortTextSchema } from './fields';

export const timingUploadSchema = z.object({
  sessionId: recordIdSchema,
  fileKey: z.string().max(500).default(''),
  kind: z.enum(['csv', 'photo']),
  status: z.enum(['uploading', 'parsing', 'review', 'saved', 'failed']),
  error: defineOptional(z.string().max(1_000)),
  /** `null` for a photo or pasted text. */
  fileName: defineOptional(shortTextSchema),
  createdAt: defineOptional(instantSchema),
});
export type TimingUploadKind = TimingUpload['kind'];
export type TimingUpload = z.infer<typeof timingUploadSchema> & { id: string };
