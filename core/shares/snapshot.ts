import { z } from 'zod';
import { recordIdSchema, shortTextSchema } from '../records/fields';
import type { ShareSnapshot } from '../records/share';

export const SHARE_UNAVAILABLE = { code: 'share_unavailable', message: 'This share is no longer available' };

export const shareRequestSchema = z.object({
  setupId: recordIdSchema,
  /** Replaces the name of the setup. */
  name: shortTextSchema.optional(),
  includeNote: z.boolean().default(true),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

/** Lists each field by name, so that nothing else in `source` can leave the account. */
export function buildShareSnapshot(source: ShareSnapshot, options: Omit<ShareRequest, 'setupId'>): ShareSnapshot {
  return {
    templateId: source.templateId,
    templateVersion: source.templateVersion,
    name: options.name ?? source.name,
    values: source.values,
    note: options.includeNote ? source.note : '',
  };
}
