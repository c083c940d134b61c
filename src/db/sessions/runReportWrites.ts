import { deriveFeedbackId } from '@crossweight/core/records/derivedIds';
import { applyPatch, type SetupPatch } from '@crossweight/core/setups/patch';
import type { RecordData } from '@crossweight/core/records/recordTypes';
import { EMPTY_FEEDBACK, type FeedbackContent } from '@crossweight/core/weekends/feedback';
import type { Transaction } from '../database';
import { getRecord, listRecords } from '../records';
import { requireFound } from '../requireFound';

async function saveFeedback(
  transaction: Transaction,
  sessionId: string,
  patch: Partial<FeedbackContent>,
): Promise<void> {
  if (Object.keys(patch).length === 0) return;
  const [stored] = await listRecords(transaction, 'feedback', { where: 'session_id = ?', parameters: [sessionId] });
  if (stored) await transaction.patchRecord('feedback', stored.id, patch);
  else await transaction.saveRecord('feedback', deriveFeedbackId(sessionId), { sessionId, ...patch });
}

/** Writes each field of `patch` to the record that it belongs to: the feedback or the session. */
export async function saveRunReport(
  transaction: Transaction,
  sessionId: string,
  patch: Partial<FeedbackContent & RecordData<'session'>>,
): Promise<void> {
  const fields = Object.entries(patch);
  await saveFeedback(transaction, sessionId, Object.fromEntries(fields.filter(([name]) => name in EMPTY_FEEDBACK)));
  await transaction.patchRecord(
    'session',
    sessionId,
    Object.fromEntries(fields.filter(([name]) => !(name in EMPTY_FEEDBACK))),
  );
}

export async function saveReadings(transaction: Transaction, sessionId: string, patch: SetupPatch): Promise<void> {
  const session = requireFound(await getRecord(transaction, 'session', sessionId), 'session', sessionId);
  await transaction.patchRecord('session', sessionId, { readings: applyPatch(session.readings, patch) });
}
