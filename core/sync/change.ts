import { groupBy } from '../collections/groupBy';
import { RECORD_TYPES, type RecordType } from '../records/recordTypes';

export const MAX_CHANGES_PER_PUSH = 2_000;

/** A record's fields without `id`, including those that only a newer app version knows. */
export type RecordFields = Record<string, unknown>;

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface KeyedRecord extends RecordKey {
  data: RecordFields;
}

interface ChangeHeader extends RecordKey {
  /** Milliseconds since 1970. The later change wins. */
  editedAt: number;
  /** `editedAt` of the pulled version that this edit started from. Absent for a new record. */
  baseEditedAt?: number;
}

export type SaveChange = ChangeHeader & { data: RecordFields };
export type DeleteChange = ChangeHeader & { deleted: true };
export type Change = SaveChange | DeleteChange;

export function isSaveChange(change: Change): change is SaveChange {
  return 'data' in change;
}

/** The sort key that puts saves before deletes: saves parents first, deletes children first. */
export function getApplyOrder(type: RecordType, isDeleted: boolean): number {
  const typeIndex = RECORD_TYPES.indexOf(type);
  return isDeleted ? 2 * RECORD_TYPES.length - typeIndex : typeIndex;
}

/** A string that identifies a record in a `Map` or `Set`. */
export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}:${id}`;
}

export function groupByType<Item extends { type: RecordType }>(items: readonly Item[]): Map<RecordType, Item[]> {
  return groupBy(items, (item) => item.type);
}
