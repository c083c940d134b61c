import type { Adjustment } from '@crossweight/core/records/adjustment';
import { deriveAdjustmentId } from '@crossweight/core/records/derivedIds';
import type { SetupPatch } from '@crossweight/core/setups/patch';
import { propagatePatch } from '@crossweight/core/weekends/changePropagation';
import { findUpcomingEntry } from '@crossweight/core/weekends/timeline';
import type { Transaction } from '../database';
import { listRecords } from '../records';
import { requireFound } from '../requireFound';
import { updateSetup } from '../setups/baseSetups';
import { loadSessionDetail, loadSessionTimeline, type SessionDetail } from './sessionTimeline';
import { addSession } from './sessionWrites';

async function savePropagatedPatch(
  transaction: Transaction,
  { entries, entry, entryIndex }: SessionDetail,
  patch: SetupPatch,
): Promise<void> {
  const editedSetup = requireFound(entry.setup, 'setup', entry.session.setupId);
  for (const update of propagatePatch(editedSetup, patch, entries.slice(entryIndex + 1))) {
    await updateSetup(transaction, update.setup.id, update.patch);
  }
}

/** Saves the touched fields to a session's setup, and on into the later sessions that have not run. */
export async function saveSessionSetup(transaction: Transaction, sessionId: string, patch: SetupPatch): Promise<void> {
  await savePropagatedPatch(
    transaction,
    requireFound(await loadSessionDetail(transaction, sessionId), 'session', sessionId),
    patch,
  );
}

/** Like `saveSessionSetup`, but returns `false` and saves nothing if the session has run. */
export async function saveSetupUnlessRun(
  transaction: Transaction,
  sessionId: string,
  patch: SetupPatch,
): Promise<boolean> {
  const detail = requireFound(await loadSessionDetail(transaction, sessionId), 'session', sessionId);
  if (!detail.entry.hasRun) await savePropagatedPatch(transaction, detail, patch);
  return !detail.entry.hasRun;
}

/** Saves `patch` to the weekend's upcoming session, adding one if every session has run. Returns that session's id. */
export async function saveSetupForNextSession(
  transaction: Transaction,
  weekendId: string,
  patch: SetupPatch,
): Promise<string> {
  const { entries } = requireFound(await loadSessionTimeline(transaction, weekendId), 'weekend', weekendId);
  const sessionId = findUpcomingEntry(entries)?.session.id ?? (await addSession(transaction, weekendId));
  await saveSessionSetup(transaction, sessionId, patch);
  return sessionId;
}

/** An adjustment is stored only while it has a note. */
export async function saveAdjustmentNote(transaction: Transaction, adjustment: Omit<Adjustment, 'id'>): Promise<void> {
  const { sessionId, fieldKey, note } = adjustment;
  const [stored] = await listRecords(transaction, 'adjustment', {
    where: 'session_id = ? AND field_key = ?',
    parameters: [sessionId, fieldKey],
  });
  if (note.trim() !== '') {
    await transaction.saveRecord('adjustment', stored?.id ?? deriveAdjustmentId(sessionId, fieldKey), adjustment);
  } else if (stored) {
    await transaction.deleteRecord('adjustment', stored.id);
  }
}
