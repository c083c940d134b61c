import type { DaySession, SessionRun } from '@crossweight/core/parts/sessionRun';
import { listSessionWindows, mergeSessionWindows } from '@crossweight/core/parts/sessionWindows';
import type { Part } from '@crossweight/core/records/part';
import type { Reader } from '../database';
import { serializeIds } from '../recordRows';
import { loadSessionTimeline } from '../sessions/sessionTimeline';

type RunTuple = [string, string, string, string | null, number | null, number | null, number | null];

// `?1` is a JSON array of session windows. Two branches, because COALESCE(date, start_date) can use no index.
// CROSS JOIN fixes the join order.
const SELECT_ROWIDS_IN_WINDOWS = `
  SELECT sessions.rowid FROM json_each(?1)
  CROSS JOIN sessions ON sessions.date BETWEEN value ->> 'firstDate' AND value ->> 'lastDate'
  CROSS JOIN weekends ON weekends.id = sessions.weekend_id AND weekends.vehicle_id = value ->> 'vehicleId'
  UNION ALL
  SELECT sessions.rowid FROM json_each(?1)
  CROSS JOIN weekends ON weekends.vehicle_id = value ->> 'vehicleId'
    AND weekends.start_date BETWEEN value ->> 'firstDate' AND value ->> 'lastDate'
  CROSS JOIN sessions ON sessions.weekend_id = weekends.id AND +sessions.date IS NULL`;

// One JSON value crosses from SQLite to JavaScript much faster than thousands of rows.
const SELECT_RUNS = `
  SELECT json_group_array(json_array(
    sessions.id, vehicle_id, COALESCE(date, start_date), tire_set_id, laps_run, lap_count, total_ms
  )) AS runs
  FROM sessions
  CROSS JOIN weekends ON weekends.id = sessions.weekend_id
  LEFT JOIN lap_sets ON lap_sets.session_id = sessions.id
  WHERE sessions.rowid IN (
    ${SELECT_ROWIDS_IN_WINDOWS}
    UNION ALL
    SELECT rowid FROM sessions WHERE tire_set_id IN (SELECT value FROM json_each(?2))
  )`;

/** The sessions that can count toward `parts`, from the service period that `getFirstPeriodIndex` returns. */
export async function listSessionRuns(
  reader: Reader,
  parts: readonly Part[],
  getFirstPeriodIndex = (part: Part) => part.rebuilds.length,
): Promise<SessionRun[]> {
  if (parts.length === 0) return [];
  const windows = mergeSessionWindows(parts.flatMap((part) => listSessionWindows(part, getFirstPeriodIndex(part))));
  const tireSets = parts.filter((part) => part.isTireSet);
  const rows = await reader.queryRows<{ runs: string }>(SELECT_RUNS, [JSON.stringify(windows), serializeIds(tireSets)]);
  return rows
    .flatMap((row) => JSON.parse(row.runs) as RunTuple[])
    .map(([id, vehicleId, date, tireSetId, lapsRun, lapCount, totalMs]) => ({
      id,
      vehicleId,
      date,
      tireSetId,
      lapsRun,
      timedLapCount: lapCount ?? 0,
      timedMs: totalMs ?? 0,
    }));
}

/** One vehicle's sessions on `date`, in running order. */
export async function listDaySessions(reader: Reader, vehicleId: string, date: string): Promise<DaySession[]> {
  const rows = await reader.queryRows<{ id: string; weekendId: string }>(
    `SELECT id, weekend_id AS weekendId FROM sessions WHERE rowid IN (${SELECT_ROWIDS_IN_WINDOWS})`,
    [JSON.stringify([{ vehicleId, firstDate: date, lastDate: date }])],
  );
  const weekendIds = [...new Set(rows.map(({ weekendId }) => weekendId))].sort();
  const timelines = await Promise.all(weekendIds.map((weekendId) => loadSessionTimeline(reader, weekendId)));
  return timelines
    .flatMap((timeline) => timeline?.entries ?? [])
    .filter(({ session }) => rows.some(({ id }) => id === session.id))
    .map(({ session: { id, type, label }, hasRun }) => ({ id, type, label, hasRun }));
}
