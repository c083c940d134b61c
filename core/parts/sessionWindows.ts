import type { Part } from '../records/part';
import { listInstalls } from './installs';

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

/** An inclusive date range of one vehicle's sessions. */
export interface SessionWindow {
  vehicleId: string;
  firstDate: string;
  lastDate: string;
}

/** The windows that hold every session of `part` from service period `firstPeriodIndex` on. */
export function listSessionWindows(part: Part, firstPeriodIndex: number): SessionWindow[] {
  if (part.isTireSet) return [];
  const periodStart = part.rebuilds[firstPeriodIndex - 1]?.date ?? MIN_DATE;
  return listInstalls(part)
    .map(({ vehicleId, start, end }) => ({
      vehicleId,
      firstDate: start && start.date > periodStart ? start.date : periodStart,
      lastDate: end?.date ?? MAX_DATE,
    }))
    .filter(({ firstDate, lastDate }) => firstDate <= lastDate);
}

/** Merges overlapping windows, so that a query reads each session once. */
export function mergeSessionWindows(windows: readonly SessionWindow[]): SessionWindow[] {
  const getSortKey = ({ vehicleId, firstDate }: SessionWindow) => vehicleId + firstDate;
  const merged: SessionWindow[] = [];
  for (const next of [...windows].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))) {
    const previous = merged.at(-1);
    if (previous?.vehicleId !== next.vehicleId || previous.lastDate < next.firstDate) merged.push({ ...next });
    else if (previous.lastDate < next.lastDate) previous.lastDate = next.lastDate;
  }
  return merged;
}
