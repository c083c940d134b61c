import type { Feedback } from '@crossweight/core/records/feedback';
import type { Session } from '@crossweight/core/records/session';
import type { Setup } from '@crossweight/core/records/setup';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Weekend } from '@crossweight/core/records/weekend';
import { isSearchMatch, splitSearchTerms } from '@crossweight/core/search/searchTerms';
import { getClassName } from '@crossweight/core/templates/catalog';
import type { Reader } from '../database';
import { listRecords } from '../records';
import { serializeIds } from '../recordRows';
import { listTrackBookEntries, type TrackBookEntry } from '../tracks/trackList';
import { buildMatchCondition, type MatchCondition } from './matchCondition';

export const SEARCH_TABLES = ['vehicles', 'weekends', 'sessions', 'setups', 'adjustments', 'feedbacks'] as const;

type SetupHit = Pick<Setup, 'id' | 'vehicleId' | 'name' | 'note'>;

interface SessionHit extends Pick<Session, 'id' | 'type' | 'label' | 'trackState' | 'conditions'> {
  vehicleId: string;
  track: string;
  date: string;
  setupNote: string | null;
  adjustmentNotes: string | null;
  feedback: Feedback | null;
}

export interface SearchResults {
  terms: string[];
  /** Every vehicle, for describing the hits. */
  garage: Vehicle[];
  tracks: TrackBookEntry[];
  vehicles: Vehicle[];
  setups: SetupHit[];
  weekends: Weekend[];
  sessions: SessionHit[];
}

// Newest first, from covering indexes. OFFSET keeps SQLite from inlining the text into each use of `search_text`.
const SESSION_TEXTS = `
  SELECT sessions.id, vehicle_id, track_key, concat_ws(' ',
    sessions.search_text,
    (SELECT search_text FROM feedbacks WHERE session_id = sessions.id),
    (SELECT search_text FROM setups WHERE session_id = sessions.id AND search_text IS NOT NULL),
    (SELECT group_concat(search_text, ' ') FROM adjustments WHERE session_id = sessions.id)
  ) AS search_text
  FROM weekends CROSS JOIN sessions ON sessions.weekend_id = weekends.id
  ORDER BY start_date DESC, weekends.id DESC LIMIT -1 OFFSET 0`;

async function searchSessions(reader: Reader, match: MatchCondition, limit: number): Promise<SessionHit[]> {
  const sessions = await reader.queryRows<Omit<SessionHit, 'feedback'>>(
    `SELECT sessions.id, type, label, track_state AS trackState, conditions, vehicle_id AS vehicleId, track,
       coalesce(date, start_date) AS date,
       (SELECT note FROM setups WHERE session_id = sessions.id AND search_text IS NOT NULL) AS setupNote,
       (SELECT group_concat(note, ' ') FROM adjustments WHERE session_id = sessions.id) AS adjustmentNotes
     FROM sessions CROSS JOIN weekends ON weekends.id = sessions.weekend_id
     WHERE sessions.id IN (SELECT id FROM (${SESSION_TEXTS}) WHERE ${match.sql} LIMIT ${limit})
     ORDER BY start_date DESC, weekends.id DESC, "order", sessions.id`,
    match.parameters,
  );
  const feedbacks = await listRecords(reader, 'feedback', {
    where: 'session_id IN (SELECT value FROM json_each(?))',
    parameters: [serializeIds(sessions)],
  });
  return sessions.map((session) => ({
    ...session,
    feedback: feedbacks.find((feedback) => feedback.sessionId === session.id) ?? null,
  }));
}

function searchBaseSetups(reader: Reader, match: MatchCondition, limit: number): Promise<SetupHit[]> {
  return reader.queryRows(
    `SELECT id, vehicle_id AS vehicleId, name, note, '' AS track_key FROM setups
     WHERE session_id IS NULL AND kind = 'base' AND search_text IS NOT NULL AND ${match.sql}
     ORDER BY updated_at DESC LIMIT ${limit}`,
    match.parameters,
  );
}

/** Setups, weekends and sessions are each limited to the newest `limit` hits. */
export async function searchNotebook(
  reader: Reader,
  query: string,
  today: string,
  limit: number,
): Promise<SearchResults> {
  const terms = splitSearchTerms(query);
  const garage = await listRecords(reader, 'vehicle', { orderBy: 'name' });
  if (terms.length === 0 || garage.length === 0) {
    return { terms, garage, tracks: [], vehicles: [], setups: [], weekends: [], sessions: [] };
  }

  const match = buildMatchCondition(garage, terms);
  const [trackEntries, setups, weekends, sessions] = await Promise.all([
    listTrackBookEntries(reader, today),
    searchBaseSetups(reader, match, limit),
    listRecords(reader, 'weekend', {
      where: match.sql,
      parameters: match.parameters,
      orderBy: 'start_date DESC',
      limit,
    }),
    searchSessions(reader, match, limit),
  ]);
  const tracks = trackEntries.filter(({ track, vehicleName }) => isSearchMatch(terms, track, vehicleName));
  const vehicles = garage.filter(({ name, number, templateId, notes }) =>
    isSearchMatch(terms, [name, number, getClassName(templateId), notes].join(' ')),
  );
  return { terms, garage, tracks, vehicles, setups, weekends, sessions };
}
