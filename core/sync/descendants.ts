import { RECORD_TYPES, type RecordType } from '../records/recordTypes';
import type { RecordKey } from './change';
import { PARENT_RELATIONS } from './relations';

type ListChildIds = (childType: RecordType, parentColumn: string, parentIds: string[]) => Promise<string[]>;

/** Walks down from `roots` with one `listChildIds` call per relation, however many records there are. */
export async function listDescendantKeys(
  roots: readonly RecordKey[],
  listChildIds: ListChildIds,
): Promise<RecordKey[]> {
  const descendants: RecordKey[] = [];
  for (const type of RECORD_TYPES) {
    const childIds = new Set<string>();
    for (const { parentType, column } of PARENT_RELATIONS[type]) {
      const parentIds = [...roots, ...descendants].filter((key) => key.type === parentType).map((key) => key.id);
      if (parentIds.length === 0) continue;
      for (const id of await listChildIds(type, column, parentIds)) childIds.add(id);
    }
    for (const id of childIds) descendants.push({ type, id });
  }
  return descendants;
}
