import { combineLaps, sortLaps, type CombineMode } from '@crossweight/core/laps/combineLaps';
import { deriveLapSetId } from '@crossweight/core/records/derivedIds';
import type { Lap, LapSet } from '@crossweight/core/records/lapSet';
import type { Session } from '@crossweight/core/records/session';
import type { Reader, Transaction } from '../database';
import { getRecord, listRecords } from '../records';

export interface TimedSession {
  session: Session;
  laps: Lap[];
}

async function findLapSet(reader: Reader, sessionId: string): Promise<LapSet | undefined> {
  const [lapSet] = await listRecords(reader, 'lapSet', { where: 'session_id = ?', parameters: [sessionId], limit: 1 });
  return lapSet;
}

export async function listSessionLaps(reader: Reader, sessionId: string): Promise<Lap[]> {
  return sortLaps((await findLapSet(reader, sessionId))?.laps ?? []);
}

export async function loadTimedSession(reader: Reader, sessionId: string): Promise<TimedSession | null> {
  const [session, laps] = await Promise.all([
    getRecord(reader, 'session', sessionId),
    listSessionLaps(reader, sessionId),
  ]);
  return session && { session, laps };
}

export async function saveSessionLaps(
  transaction: Transaction,
  sessionId: string,
  incomingLaps: Lap[],
  mode: CombineMode,
): Promise<void> {
  const lapSet = await findLapSet(transaction, sessionId);
  const laps = combineLaps(lapSet?.laps ?? [], incomingLaps, mode);
  if (laps.length > 0)
    await transaction.saveRecord('lapSet', lapSet?.id ?? deriveLapSetId(sessionId), { sessionId, laps });
  else if (lapSet) await transaction.deleteRecord('lapSet', lapSet.id);
}
