import type { AssistSubject } from '@crossweight/core/assist/buildContext';
import type { Reader } from '../database';
import { getRecord, listRecords } from '../records';
import { loadSessionDetail } from '../sessions/sessionTimeline';

export async function loadAssistSubject(reader: Reader, setupId: string): Promise<AssistSubject | null> {
  // Another program may push a session's setup without `sessionId`, so the session's own reference decides.
  const [storedSetup, [session]] = await Promise.all([
    getRecord(reader, 'setup', setupId),
    listRecords(reader, 'session', { where: 'setup_id = ?', parameters: [setupId], limit: 1 }),
  ]);
  if (!storedSetup) return null;
  const setup = { ...storedSetup, sessionId: session?.id ?? null };
  if (!session) {
    const vehicle = await getRecord(reader, 'vehicle', setup.vehicleId);
    return vehicle && { vehicle, setup, entries: [] };
  }
  const detail = await loadSessionDetail(reader, session.id);
  return detail && { vehicle: detail.vehicle, setup, entries: detail.entries.slice(0, detail.entryIndex + 1) };
}
