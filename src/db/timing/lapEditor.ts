import type { LapDraft } from '@crossweight/core/laps/lapDrafts';
import type { Lap } from '@crossweight/core/records/lapSet';
import type { Reader, Transaction } from '../database';
import { deleteDraft, loadDraft } from '../drafts';
import { loadTimedSession, saveSessionLaps, type TimedSession } from './sessionLaps';

interface LapEditorDraft {
  /** The stored laps when editing began. */
  baseLaps: Lap[];
  rows: LapDraft[];
}

export interface LapEditorData extends TimedSession {
  draft: LapEditorDraft | null;
}

export function getLapDraftKey(sessionId: string): string {
  return `laps:${sessionId}`;
}

export function getResultDraftKey(sessionId: string): string {
  return `sessionResult:${sessionId}`;
}

export async function loadLapEditor(reader: Reader, sessionId: string): Promise<LapEditorData | null> {
  const [timedSession, draft] = await Promise.all([
    loadTimedSession(reader, sessionId),
    loadDraft<LapEditorDraft>(reader, getLapDraftKey(sessionId)),
  ]);
  return timedSession && { ...timedSession, draft };
}

export async function saveEditedLaps(transaction: Transaction, sessionId: string, laps: Lap[]): Promise<void> {
  await saveSessionLaps(transaction, sessionId, laps, 'replace');
  await deleteDraft(transaction, getLapDraftKey(sessionId));
}
