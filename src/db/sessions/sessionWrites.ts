import { deriveSessionSetupId } from '@crossweight/core/records/derivedIds';
import type { Session, SessionType } from '@crossweight/core/records/session';
import type { Weekend } from '@crossweight/core/records/weekend';
import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionDate, proposeSessionDate } from '@crossweight/core/weekends/sessionDates';
import { makeLabelUnique, proposeNextLabel } from '@crossweight/core/weekends/sessionLabels';
import { getCurrentRaceDay } from '@crossweight/core/weekends/weekendStatus';
import type { Transaction } from '../database';
import { requireFound } from '../requireFound';
import { freezeStartingSetup } from './frozenSetup';
import { loadSessionDetail, loadSessionTimeline, type SessionTimeline } from './sessionTimeline';

export interface SessionIdentity {
  label: string;
  type: SessionType;
  date: string;
}

export function proposeSession(
  { weekend, vehicle, entries }: SessionTimeline,
  raceDay: string,
  date?: string,
): SessionIdentity {
  const sessions = entries.map((entry) => entry.session);
  const sessionDate = date ?? proposeSessionDate(weekend, sessions, raceDay);
  const earlierSessions = sessions.slice(0, findInsertionIndex(weekend, sessions, sessionDate));
  const { label, type } = proposeNextLabel(getTemplate(vehicle.templateId).sessionLabels, earlierSessions, sessionDate);
  return { label: makeLabelUnique(label, sessions, sessionDate), type, date: sessionDate };
}

/** The index after the last session on or before `date`. */
function findInsertionIndex(weekend: Weekend, sessions: Session[], date: string): number {
  return sessions.findLastIndex((session) => getSessionDate(session, weekend) <= date) + 1;
}

/** Renumbers the weekend's sessions with `sessionId` at `index` among `otherSessions`. */
async function saveSessionOrder(
  transaction: Transaction,
  otherSessions: Session[],
  sessionId: string,
  index: number,
): Promise<void> {
  const orderedIds = otherSessions.map((session) => session.id);
  orderedIds.splice(index, 0, sessionId);
  const storedOrders = new Map(otherSessions.map((session) => [session.id, session.order]));
  for (const [position, id] of orderedIds.entries()) {
    if (storedOrders.get(id) !== position + 1) await transaction.patchRecord('session', id, { order: position + 1 });
  }
}

function includeSessionInWeekend(transaction: Transaction, weekend: Weekend, sessionDate: string): Promise<void> {
  return transaction.patchRecord('weekend', weekend.id, {
    status: weekend.status === 'planned' ? 'active' : weekend.status,
    endDate: sessionDate > weekend.endDate ? sessionDate : weekend.endDate,
  });
}

/** Adds a session, by default the proposed one, with a copy of the previous session's setup. Returns its id. */
export async function addSession(
  transaction: Transaction,
  weekendId: string,
  identity?: SessionIdentity,
): Promise<string> {
  const now = new Date();
  const raceDay = getCurrentRaceDay(now.getTime());
  const timeline = requireFound(await loadSessionTimeline(transaction, weekendId), 'weekend', weekendId);
  const { weekend, entries } = timeline;
  const { label, type, date } = identity ?? proposeSession(timeline, raceDay);
  const sessions = entries.map((entry) => entry.session);
  const index = findInsertionIndex(weekend, sessions, date);

  const previousSetup = entries.slice(0, index).findLast((entry) => entry.setup)?.setup;
  const existingFrozenSetup = entries.length > 0 ? timeline.frozenSetup : null;
  const { values, templateVersion } =
    previousSetup ?? existingFrozenSetup ?? (await freezeStartingSetup(transaction, timeline));

  const sessionId = transaction.generateId();
  const setupId = deriveSessionSetupId(sessionId);
  const startedAt = date === raceDay ? now.toISOString() : null;
  await transaction.saveRecords([
    {
      type: 'session',
      id: sessionId,
      data: { weekendId, setupId, label, type, date, startedAt, order: index + 1 },
    },
    {
      type: 'setup',
      id: setupId,
      data: {
        vehicleId: weekend.vehicleId,
        kind: 'session',
        sessionId,
        values,
        templateVersion,
        updatedAt: now.toISOString(),
      },
    },
  ]);
  await saveSessionOrder(transaction, sessions, sessionId, index);
  await includeSessionInWeekend(transaction, weekend, date);
  return sessionId;
}

async function loadSessionAndSiblings(transaction: Transaction, sessionId: string) {
  const { weekend, entries, entry, entryIndex } = requireFound(
    await loadSessionDetail(transaction, sessionId),
    'session',
    sessionId,
  );
  const siblings = entries.filter((other) => other !== entry).map((other) => other.session);
  return { weekend, session: entry.session, siblings, index: entryIndex };
}

/** A session given another date becomes the last of that day. */
export async function updateSessionIdentity(
  transaction: Transaction,
  sessionId: string,
  identity: Partial<SessionIdentity>,
): Promise<void> {
  const { weekend, session, siblings } = await loadSessionAndSiblings(transaction, sessionId);
  await transaction.patchRecord('session', sessionId, identity);
  if (!identity.date || identity.date === getSessionDate(session, weekend)) return;
  await saveSessionOrder(transaction, siblings, sessionId, findInsertionIndex(weekend, siblings, identity.date));
  await includeSessionInWeekend(transaction, weekend, identity.date);
}

/** Moves a session past its neighbor, whose date it takes. */
export async function moveSession(
  transaction: Transaction,
  sessionId: string,
  direction: 'earlier' | 'later',
): Promise<void> {
  const { siblings, index } = await loadSessionAndSiblings(transaction, sessionId);
  const neighbor = siblings[direction === 'earlier' ? index - 1 : index];
  if (!neighbor) return;
  await transaction.patchRecord('session', sessionId, { date: neighbor.date });
  await saveSessionOrder(transaction, siblings, sessionId, direction === 'earlier' ? index - 1 : index + 1);
}
