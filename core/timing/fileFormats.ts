import type { TimingUploadKind } from '../records/timingUpload';

export const MIME_TYPES: Record<TimingUploadKind, string> = { csv: 'text/csv', photo: 'image/jpeg' };

/** The name under which an upload's file is kept on the device and served by the server. */
export function buildFileKey(uploadId: string, kind: TimingUploadKind): string {
  return `${uploadId}.${kind === 'csv' ? 'csv' : 'jpg'}`;
}
