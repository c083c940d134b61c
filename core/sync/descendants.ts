import { RECORD_TYPES, type RecordType } from '../records/recordTypes';
import type { RecordKey } from './change';
import { PARENT_RELATIONS } from './relations';

export interface ChildQueries {
  listChildIds(childType: RecordType, parentColumn: string, parentIds: string[]): Promise<string[]>;
  /** The session setups without a `sessionId`, as other programs push them, that only these sessions name. */
  listUnlinkedSetupIds(sessionIds: string[]): Promise<string[]>;
}

/** Walks down from `roots` with one query per relation, however many records there are. */
export async function listDescendantKeys(roots: readonly RecordKey[], queries: ChildQueries): Promise<RecordKey[]> {
  const descendants: RecordKey[] = [];
  for (const type of RECORD_TYPES) {
    const childIds = new Set<string>();
    for (const { parentType, column } of PARENT_RELATIONS[type]) {
      const parentIds = [...roots, ...descendants].filter((key) => key.type === parentType).map((key) => key.id);
      if (parentIds.length === 0) continue;
      for (const id of await queries.listChildIds(type, column, parentIds)) childIds.add(id);
      if (type === 'setup' && parentType === 'session') {
        for (const id of await queries.listUnlinkedSetupIds(parentIds)) childIds.add(id);
      }
    }
    for (const id of childIds) descendants.push({ type, id });
  }
  return descendants;
}
