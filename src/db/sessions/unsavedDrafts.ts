import type { Session } from '@crossweight/core/records/session';
import { getReadingsDraftKey, getSetupDraftKey } from '../setups/sheetDrafts';
import { getLapDraftKey, getResultDraftKey } from '../timing/lapEditor';

export const SESSION_TABS = ['setup', 'feedback', 'timing'] as const;
export type SessionTab = (typeof SESSION_TABS)[number];

export function getFeedbackDraftKey(sessionId: string): string {
  return `feedback:${sessionId}`;
}

/** The tabs of `session` that have one of `draftKeys`. */
export function listUnsavedTabs({ id, setupId }: Session, draftKeys: string[]): SessionTab[] {
  const keysByTab = {
    setup: [getSetupDraftKey(setupId)],
    feedback: [getFeedbackDraftKey(id), getReadingsDraftKey(id)],
    timing: [getLapDraftKey(id), getResultDraftKey(id)],
  };
  return SESSION_TABS.filter((tab) => keysByTab[tab].some((key) => draftKeys.includes(key)));
}
