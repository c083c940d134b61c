import dayjs from 'dayjs';
import type { Part } from '../records/part';
import { listInstalls } from './installs';
import { LIMIT_FIELDS, MS_PER_HOUR, USAGE_MEASURES, type Usage, type UsageMeasure } from './usage';

export const WARNING_PERCENT = 90;
const EXPIRED_PERCENT = 100;
/** A dated part warns at least this long before it expires, however recently it was installed. */
const EXPIRY_WARNING_DAYS = 30;

export type LifeStatus = 'ok' | 'warning' | 'expired';
const SEVERITY: Record<LifeStatus, number> = { ok: 0, warning: 1, expired: 2 };

/** `percent` is rounded down, so that it reads 90 or 100 exactly when the status changes. */
export type LifeGauge =
  | { measure: UsageMeasure; status: LifeStatus; percent: number; used: number; limit: number }
  | { measure: 'date'; status: LifeStatus; percent: number | null; expiryDate: string; remainingDays: number };

function getStatus(percent: number): LifeStatus {
  if (percent >= EXPIRED_PERCENT) return 'expired';
  return percent >= WARNING_PERCENT ? 'warning' : 'ok';
}

function buildUsageGauge(measure: UsageMeasure, used: number, limit: number): LifeGauge {
  // Hours are compared as whole milliseconds: in floating point, 0.99 * 100 / 1.1 is below 90.
  const scale = measure === 'hours' ? MS_PER_HOUR : 1;
  const percent = Math.floor((Math.round(used * scale) * 100) / Math.max(1, Math.round(limit * scale)));
  return { measure, status: getStatus(percent), percent, used, limit };
}

function calculateElapsedPercent(startDate: string | undefined, expiryDate: string, today: string): number | null {
  if (today >= expiryDate) return EXPIRED_PERCENT;
  if (startDate === undefined) return null;
  if (startDate >= today) return 0;
  return Math.floor((dayjs(today).diff(startDate, 'day') * 100) / dayjs(expiryDate).diff(startDate, 'day'));
}

function buildDateGauge(part: Part, expiryDate: string, today: string): LifeGauge {
  const startDate = part.rebuilds.at(-1)?.date ?? listInstalls(part)[0]?.start?.date;
  const percent = calculateElapsedPercent(startDate, expiryDate, today);
  const remainingDays = dayjs(expiryDate).diff(today, 'day');
  const minimumPercent = remainingDays <= EXPIRY_WARNING_DAYS ? WARNING_PERCENT : 0;
  const status = getStatus(Math.max(percent ?? 0, minimumPercent));
  return { measure: 'date', status, percent, expiryDate, remainingDays };
}

/** Sorts the most worn gauge first. */
export function compareGauges(left: LifeGauge, right: LifeGauge): number {
  return SEVERITY[right.status] - SEVERITY[left.status] || (right.percent ?? 0) - (left.percent ?? 0);
}

/** One gauge for each limit of `part`, the most worn first. A limit of 0 is no limit. */
export function listLifeGauges(part: Part, usage: Usage, today: string): LifeGauge[] {
  const gauges = USAGE_MEASURES.flatMap((measure) => {
    const limit = part[LIMIT_FIELDS[measure]];
    return limit ? [buildUsageGauge(measure, usage[measure], limit)] : [];
  });
  if (part.expiryDate) gauges.push(buildDateGauge(part, part.expiryDate, today));
  return gauges.sort(compareGauges);
}

/** The measures worth showing for `part`. Heat cycles mean nothing on most parts. */
export function listRelevantMeasures(part: Pick<Part, 'isTireSet' | 'lifeHeatCycles'>): UsageMeasure[] {
  return USAGE_MEASURES.filter((measure) => measure !== 'heatCycles' || part.isTireSet || part.lifeHeatCycles !== null);
}
