import { compareGauges, listLifeGauges, type LifeGauge } from '@crossweight/core/parts/life';
import { calculateServicePeriod } from '@crossweight/core/parts/servicePeriods';
import { LIMIT_FIELDS, USAGE_MEASURES, type Usage } from '@crossweight/core/parts/usage';
import type { Part } from '@crossweight/core/records/part';
import type { Reader } from '../database';
import { listRecords } from '../records';
import { listSessionRuns } from './sessionRuns';

export const PART_TABLES = ['parts', 'vehicles', 'weekends', 'sessions', 'lap_sets'] as const;

export interface PartSummary {
  part: Part;
  /** The most worn gauge, or `null` for a part without a limit. */
  gauge: LifeGauge | null;
  /** Excludes sessions for a part whose only limit is a date. */
  usage: Usage;
  uncountedSessionCount: number;
}

export interface PartWarning {
  part: Part;
  gauge: LifeGauge;
}

function hasUsageLimit(part: Part): boolean {
  return USAGE_MEASURES.some((measure) => part[LIMIT_FIELDS[measure]]);
}

/** A harness stays installed for years, and a list has no use for its laps. */
function needsSessions(part: Part): boolean {
  return part.isTireSet || part.expiryDate === null || hasUsageLimit(part);
}

export async function summarizeParts(reader: Reader, parts: readonly Part[], today: string): Promise<PartSummary[]> {
  const runs = await listSessionRuns(reader, parts.filter(needsSessions));
  return parts.map((part) => {
    const { total, uncountedRuns } = calculateServicePeriod(part, needsSessions(part) ? runs : [], today);
    const [gauge = null] = listLifeGauges(part, total, today);
    return { part, gauge, usage: total, uncountedSessionCount: uncountedRuns.length };
  });
}

function listInstalledParts(reader: Reader, vehicleId: string): Promise<Part[]> {
  return listRecords(reader, 'part', {
    where: 'vehicle_id = ?',
    parameters: [vehicleId],
    orderBy: 'name COLLATE NOCASE',
  });
}

function compareByWear({ gauge: left }: PartSummary, { gauge: right }: PartSummary): number {
  return left && right ? compareGauges(left, right) : Number(!left) - Number(!right);
}

/** The most worn part first. */
export async function listVehicleParts(reader: Reader, vehicleId: string, today: string): Promise<PartSummary[]> {
  return (await summarizeParts(reader, await listInstalledParts(reader, vehicleId), today)).sort(compareByWear);
}

/** The installed parts that warn or have expired, the most worn first. */
export async function listPartWarnings(reader: Reader, vehicleId: string, today: string): Promise<PartWarning[]> {
  const parts = await listInstalledParts(reader, vehicleId);
  const limitedParts = parts.filter((part) => part.expiryDate !== null || hasUsageLimit(part));
  return (await summarizeParts(reader, limitedParts, today))
    .sort(compareByWear)
    .flatMap(({ part, gauge }) => (gauge && gauge.status !== 'ok' ? [{ part, gauge }] : []));
}
