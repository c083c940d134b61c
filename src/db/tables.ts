import { RECORD_TABLE_NAMES } from '@crossweight/core/sync/recordTables';

const DEVICE_TABLE_NAMES = [
  'record_versions',
  'sync_queue',
  'sync_state',
  'replaced_versions',
  'drafts',
  'upload_jobs',
] as const;

export const TABLE_NAMES = [...Object.values(RECORD_TABLE_NAMES), ...DEVICE_TABLE_NAMES];
export type TableName = (typeof TABLE_NAMES)[number];
