import type { Session } from '@crossweight/core/records/session';
import type { Weekend } from '@crossweight/core/records/weekend';
import { deriveTrackKey } from '@crossweight/core/tracks/trackKey';
import type { Reader, Transaction } from '../database';
import { listDraftKeys } from '../drafts';
import {
  listSessions,
  loadSessionDetail,
  loadSessionTimeline,
  type SessionTimeline,
} from '../sessions/sessionTimeline';
import { addSession } from '../sessions/sessionWrites';

export interface MeetingEntry {
  weekendId: string;
  vehicleName: string;
}

/** The weekends at the same track on overlapping dates: this one, and those of other vehicles. */
async function listMeetingEntries(reader: Reader, weekend: Weekend): Promise<MeetingEntry[]> {
  const rows = await reader.queryRows<MeetingEntry & { track: string }>(
    `SELECT weekends.id AS weekendId, vehicles.name AS vehicleName, track
     FROM weekends CROSS JOIN vehicles ON vehicles.id = weekends.vehicle_id
     WHERE end_date >= ? AND +start_date <= ? AND (weekends.id = ? OR vehicles.id <> ?)
     ORDER BY vehicles.created_at, vehicles.id`,
    [weekend.startDate, weekend.endDate, weekend.id, weekend.vehicleId],
  );
  return rows.filter((row) => deriveTrackKey(row.track) === deriveTrackKey(weekend.track));
}

export interface WeekendDetail {
  timeline: SessionTimeline;
  meetingEntries: MeetingEntry[];
  draftKeys: string[];
}

export async function loadWeekendAtMeeting(reader: Reader, weekendId: string): Promise<WeekendDetail | null> {
  const [timeline, draftKeys] = await Promise.all([loadSessionTimeline(reader, weekendId), listDraftKeys(reader)]);
  return timeline && { timeline, draftKeys, meetingEntries: await listMeetingEntries(reader, timeline.weekend) };
}

export async function loadSessionAtMeeting(reader: Reader, sessionId: string) {
  const detail = await loadSessionDetail(reader, sessionId);
  return detail && { detail, meetingEntries: await listMeetingEntries(reader, detail.weekend) };
}

/** In another vehicle's weekend: the session with the same name and date as `session`, else its latest, else a first. */
export async function findOrAddCounterpartSession(
  transaction: Transaction,
  weekendId: string,
  session: Session,
): Promise<string> {
  const sessions = await listSessions(transaction, weekendId);
  const counterpart =
    sessions.find(({ label, date }) => label === session.label && date === session.date) ?? sessions.at(-1);
  return counterpart?.id ?? addSession(transaction, weekendId);
}
