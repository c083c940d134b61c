import type { AssistSubject } from '@crossweight/core/assist/buildContext';
import type { Reader } from '../database';
import { getRecord } from '../records';
import { loadSessionDetail } from '../sessions/sessionTimeline';

export async function loadAssistSubject(reader: Reader, setupId: string): Promise<AssistSubject | null> {
  const setup = await getRecord(reader, 'setup', setupId);
  if (!setup) return null;
  if (setup.sessionId === null) {
    const vehicle = await getRecord(reader, 'vehicle', setup.vehicleId);
    return vehicle && { vehicle, setup, entries: [] };
  }
  const detail = await loadSessionDetail(reader, setup.sessionId);
  return detail && { vehicle: detail.vehicle, setup, entries: detail.entries.slice(0, detail.entryIndex + 1) };
}
