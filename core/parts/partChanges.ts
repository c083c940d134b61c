import type { AddedUsage, Cutoff, Part } from '../records/part';
import { getCurrentInstall } from './installs';
import { calculateServicePeriod } from './servicePeriods';
import type { SessionRun } from './sessionRun';
import { buildUsage, hasUsage } from './usage';

export const PART_ACTIONS = ['install', 'move', 'remove', 'rebuild'] as const;
export type PartAction = (typeof PART_ACTIONS)[number];

/** The earliest date for `action` that keeps the history in chronological order. */
export function getEarliestActionDate(part: Part, action: PartAction): string | null {
  if (action === 'rebuild') return part.rebuilds.at(-1)?.date ?? null;
  return action === 'install' ? (part.pastInstalls.at(-1)?.end.date ?? null) : part.installDate;
}

export function removePart(part: Part, cutoff: Cutoff): Part {
  const currentInstall = getCurrentInstall(part);
  if (!currentInstall) return part;
  const pastInstalls = [...part.pastInstalls, { ...currentInstall, end: cutoff }];
  return { ...part, vehicleId: null, installDate: null, installPriorSessionIds: [], pastInstalls };
}

/** Installs a spare, or moves an installed part. For a move, `cutoff` lists the prior sessions of both vehicles. */
export function installPart(part: Part, vehicleId: string, cutoff: Cutoff): Part {
  const { date: installDate, priorSessionIds: installPriorSessionIds } = cutoff;
  return { ...removePart(part, cutoff), vehicleId, installDate, installPriorSessionIds };
}

export function rebuildPart(part: Part, cutoff: Cutoff, note: string): Part {
  // What preceded an earlier removal or rebuild on the same day also precedes this rebuild.
  const sessionIds = [...part.pastInstalls.map((install) => install.end), ...part.rebuilds, cutoff]
    .filter(({ date }) => date === cutoff.date)
    .flatMap(({ priorSessionIds }) => priorSessionIds);
  const rebuild = { date: cutoff.date, priorSessionIds: [...new Set(sessionIds)], note };
  return { ...part, rebuilds: [...part.rebuilds, rebuild] };
}

export function addUsage(part: Part, entry: Omit<AddedUsage, 'periodIndex' | 'deletedVehicle'>): Part {
  const addedEntry = { ...entry, periodIndex: part.rebuilds.length, deletedVehicle: null };
  return { ...part, addedUsage: [...part.addedUsage, addedEntry] };
}

interface VehicleRelease {
  vehicle: { id: string; name: string };
  /** Every session of the part, on any vehicle. */
  runs: readonly SessionRun[];
  today: string;
  generateId: () => string;
}

/** Stores what the sessions of a vehicle contribute to each service period, before they are deleted with it. */
export function releasePart(part: Part, { vehicle, runs, today, generateId }: VehicleRelease): Part {
  const remainingRuns = runs.filter((run) => run.vehicleId !== vehicle.id);
  const addedUsage = [...part.addedUsage];
  for (let periodIndex = 0; periodIndex <= part.rebuilds.length; periodIndex += 1) {
    // A difference rather than a sum, because a race day shared with another vehicle stays counted.
    const before = calculateServicePeriod(part, runs, today, periodIndex).fromSessions;
    const after = calculateServicePeriod(part, remainingRuns, today, periodIndex).fromSessions;
    const usage = buildUsage((measure) => before[measure] - after[measure]);
    if (hasUsage(usage)) {
      addedUsage.push({ ...usage, id: generateId(), date: today, periodIndex, note: '', deletedVehicle: vehicle });
    }
  }
  const releasedPart = part.vehicleId === vehicle.id ? removePart(part, { date: today, priorSessionIds: [] }) : part;
  return { ...releasedPart, addedUsage };
}
