import type { DaySession, SessionRun } from '@crossweight/core/parts/sessionRun';
import { listSessionWindows, mergeSessionWindows } from '@crossweight/core/parts/sessionWindows';
import type { Part } from '@crossweight/core/records/part';
import type { Reader } from '../database';
import { serializeIds } from '../recordRows';
import { loadSessionTimeline } from '../sessions/sessionTimeline';

const RUN_COLUMNS = `sessions.id, weekend_id, vehicle_id, COALESCE(date, start_date) AS date, tire_set_id, laps_run`;

// `?1` is a JSON array of session windows. Two branches, because COALESCE(date, start_date) can use no index.
// MATERIALIZED parses each window once instead of once a session, and CROSS JOIN fixes the join order.
const SELECT_RUNS_IN_WINDOWS = `
  WITH windows AS MATERIALIZED (
    SELECT value ->> 'vehicleId' AS vehicleId, value ->> 'firstDate' AS firstDate, value ->> 'lastDate' AS lastDate
    FROM json_each(?1)
  )
  SELECT ${RUN_COLUMNS} FROM windows
  CROSS JOIN sessions ON date BETWEEN firstDate AND lastDate
  CROSS JOIN weekends ON weekends.id = weekend_id AND vehicle_id = vehicleId
  UNION ALL
  SELECT ${RUN_COLUMNS} FROM windows
  CROSS JOIN weekends ON vehicle_id = vehicleId AND start_date BETWEEN firstDate AND lastDate
  CROSS JOIN sessions ON weekend_id = weekends.id AND +sessions.date IS NULL`;

// `?2` is a JSON array of tire set ids. The result is one JSON value, because expo-sqlite converts rows one by one.
const SELECT_RUN_TUPLES = `
  SELECT json_group_array(json_array(runs.id, vehicle_id, date, tire_set_id, laps_run, lap_count, total_ms)) AS tuples
  FROM (
    ${SELECT_RUNS_IN_WINDOWS}
    UNION ALL
    SELECT ${RUN_COLUMNS} FROM sessions CROSS JOIN weekends ON weekends.id = weekend_id
    WHERE tire_set_id IN (SELECT value FROM json_each(?2))
  ) AS runs LEFT JOIN lap_sets ON session_id = runs.id`;

type RunTuple = [string, string, string, string | null, number | null, number | null, number | null];

function convertTuple([id, vehicleId, date, tireSetId, lapsRun, lapCount, totalMs]: RunTuple): SessionRun {
  return { id, vehicleId, date, tireSetId, lapsRun, timedLapCount: lapCount ?? 0, timedMs: totalMs ?? 0 };
}

/** The sessions that can count toward `parts`, from the service period that `getFirstPeriodIndex` returns. */
export async function listSessionRuns(
  reader: Reader,
  parts: readonly Part[],
  getFirstPeriodIndex = (part: Part) => part.rebuilds.length,
): Promise<SessionRun[]> {
  if (parts.length === 0) return [];
  const windows = mergeSessionWindows(parts.flatMap((part) => listSessionWindows(part, getFirstPeriodIndex(part))));
  const tireSets = parts.filter((part) => part.isTireSet);
  const rows = await reader.queryRows<{ tuples: string }>(SELECT_RUN_TUPLES, [
    JSON.stringify(windows),
    serializeIds(tireSets),
  ]);
  const runs = rows.flatMap(({ tuples }) => JSON.parse(tuples) as RunTuple[]).map(convertTuple);
  // A session can match both a window and a tire set.
  return [...new Map(runs.map((run) => [run.id, run])).values()];
}

/** One vehicle's sessions on `date`, in running order. */
export async function listDaySessions(reader: Reader, vehicleId: string, date: string): Promise<DaySession[]> {
  const rows = await reader.queryRows<{ id: string; weekendId: string }>(
    `SELECT id, weekend_id AS weekendId FROM (${SELECT_RUNS_IN_WINDOWS})`,
    [JSON.stringify([{ vehicleId, firstDate: date, lastDate: date }])],
  );
  const weekendIds = [...new Set(rows.map(({ weekendId }) => weekendId))].sort();
  const timelines = await Promise.all(weekendIds.map((weekendId) => loadSessionTimeline(reader, weekendId)));
  return timelines
    .flatMap((timeline) => timeline?.entries ?? [])
    .filter(({ session }) => rows.some(({ id }) => id === session.id))
    .map(({ session: { id, type, label }, hasRun }) => ({ id, type, label, hasRun }));
}
