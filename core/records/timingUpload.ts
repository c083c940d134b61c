import { z } from 'zod';
import { defineOptional, recordIdSchema } from './fields';

export const timingUploadSchema = z.object({
  sessionId: recordIdSchema,
  fileKey: z.string().max(500).default(''),
  kind: z.enum(['csv', 'photo']),
  status: z.enum(['uploading', 'parsing', 'review', 'saved', 'failed']),
  error: defineOptional(z.string().max(1_000)),
});
export type TimingUpload = z.infer<typeof timingUploadSchema> & { id: string };
