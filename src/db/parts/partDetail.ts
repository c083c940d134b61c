import { calculateEntryUsage, listHistoryEntries, type HistoryEntry } from '@crossweight/core/parts/history';
import { listLifeGauges, type LifeGauge } from '@crossweight/core/parts/life';
import { calculateServicePeriod, type ServicePeriod } from '@crossweight/core/parts/servicePeriods';
import type { SessionRun } from '@crossweight/core/parts/sessionRun';
import type { Usage } from '@crossweight/core/parts/usage';
import type { Part } from '@crossweight/core/records/part';
import type { ScheduleEvent } from '@crossweight/core/records/scheduleEvent';
import type { Session } from '@crossweight/core/records/session';
import type { Reader } from '../database';
import { serializeIds } from '../recordRows';
import { getRecord } from '../records';
import { findUpcomingMaintenance } from '../schedule/scheduleQueries';
import { PART_TABLES } from './partSummaries';
import { listSessionRuns } from './sessionRuns';
import { listVehicleChoices, type VehicleChoice } from './vehicleChoices';

export const PART_DETAIL_TABLES = [...PART_TABLES, 'schedule_events'] as const;
const MAX_UNCOUNTED_SESSIONS = 5;

export type UncountedSession = Pick<Session, 'id' | 'type' | 'label'> & { track: string; date: string };

export interface PartDetail {
  part: Part;
  /** `null` for a spare, and for a part whose vehicle no longer exists. */
  vehicle: VehicleChoice | null;
  vehicles: VehicleChoice[];
  period: ServicePeriod;
  gauges: LifeGauge[];
  /** The newest of `period.uncountedRuns`. */
  uncountedSessions: UncountedSession[];
  history: { entry: HistoryEntry; usage: Usage | null }[];
  hasMoreHistory: boolean;
  upcomingMaintenance: ScheduleEvent | null;
}

async function listUncountedSessions(reader: Reader, runs: readonly SessionRun[]): Promise<UncountedSession[]> {
  if (runs.length === 0) return [];
  return reader.queryRows(
    `SELECT sessions.id, type, label, track, COALESCE(date, start_date) AS date
     FROM sessions JOIN weekends ON weekends.id = sessions.weekend_id
     WHERE sessions.id IN (SELECT value FROM json_each(?)) ORDER BY date DESC, "order" DESC LIMIT ?`,
    [serializeIds(runs), MAX_UNCOUNTED_SESSIONS],
  );
}

/** `historyLimit` also bounds the sessions that are read, because each rebuild shows its period's usage. */
export async function loadPartDetail(
  reader: Reader,
  partId: string,
  today: string,
  historyLimit: number,
): Promise<PartDetail | null> {
  const [part, vehicles, upcomingMaintenance] = await Promise.all([
    getRecord(reader, 'part', partId),
    listVehicleChoices(reader),
    findUpcomingMaintenance(reader, partId, today),
  ]);
  if (!part) return null;
  const allEntries = listHistoryEntries(part);
  const entries = allEntries.slice(0, historyLimit);
  const rebuildIndexes = entries.filter((entry) => entry.kind === 'rebuild').map((entry) => entry.index);
  const runs = await listSessionRuns(reader, [part], () => Math.min(part.rebuilds.length, ...rebuildIndexes));
  const period = calculateServicePeriod(part, runs, today);
  return {
    part,
    vehicle: vehicles.find(({ id }) => id === part.vehicleId) ?? null,
    vehicles,
    period,
    gauges: listLifeGauges(part, period.total, today),
    uncountedSessions: await listUncountedSessions(reader, period.uncountedRuns),
    history: entries.map((entry) => ({ entry, usage: calculateEntryUsage(part, entry, runs, today) })),
    hasMoreHistory: allEntries.length > entries.length,
    upcomingMaintenance,
  };
}
