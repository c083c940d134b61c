import type { RecordType } from '@crossweight/core/records/recordTypes';
import { RecordNotFoundError } from './recordWrites';

/** Aborts a write whose record a sync has deleted in the meantime. */
export function requireFound<Result>(result: Result | null, type: RecordType, id: string): Result {
  if (result === null) throw new RecordNotFoundError(`No ${type} record has id ${id}.`);
  return result;
}
