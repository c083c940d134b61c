import type { AddedUsage, Cutoff, Part } from '../records/part';
import { getCurrentInstall } from './installs';
import { calculateServicePeriod } from './servicePeriods';
import type { SessionRun } from './sessionRun';
import { buildUsage, hasUsage, type Usage } from './usage';

export type PartAction = 'install' | 'move' | 'remove' | 'rebuild';

export function listPartActions(part: Part, isInstalled: boolean): PartAction[] {
  const actions: PartAction[] = isInstalled ? ['remove', 'move', 'rebuild'] : ['rebuild', 'install'];
  return actions.filter((action) => action !== 'rebuild' || !part.isTireSet);
}

/** The earliest date for `action` that keeps the history in chronological order. It is never after `today`. */
export function getEarliestActionDate(part: Part, action: PartAction, today: string): string | null {
  const date = {
    install: part.pastInstalls.at(-1)?.end.date,
    move: part.installDate,
    remove: part.installDate,
    rebuild: part.rebuilds.at(-1)?.date,
  }[action];
  if (!date) return null;
  return date < today ? date : today;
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
}

function calculateVehicleUsage(part: Part, periodIndex: number, { vehicle, runs, today }: VehicleRelease): Usage {
  // A difference rather than a sum, because a race day shared with another vehicle stays counted.
  const otherRuns = runs.filter((run) => run.vehicleId !== vehicle.id);
  const total = calculateServicePeriod(part, runs, today, periodIndex).fromSessions;
  const others = calculateServicePeriod(part, otherRuns, today, periodIndex).fromSessions;
  return buildUsage((measure) => total[measure] - others[measure]);
}

/** Stores what the sessions of a vehicle contribute to each service period, before they are deleted with it. */
export function releasePart(part: Part, { vehicle, runs, today }: VehicleRelease): Part {
  const addedUsage = [...part.addedUsage];
  for (let periodIndex = 0; periodIndex <= part.rebuilds.length; periodIndex += 1) {
    const usage = calculateVehicleUsage(part, periodIndex, { vehicle, runs, today });
    if (hasUsage(usage)) {
      addedUsage.push({ ...usage, date: today, periodIndex, note: '', deletedVehicle: vehicle });
    }
  }
  const releasedPart = part.vehicleId === vehicle.id ? removePart(part, { date: today, priorSessionIds: [] }) : part;
  return { ...releasedPart, addedUsage };
}

/** Subtracts what a restored vehicle's sessions count again from the usage stored for `deletedVehicleIds`. */
export function reclaimReleasedUsage(part: Part, deletedVehicleIds: readonly string[], restored: VehicleRelease): Part {
  const outstandingByPeriod = new Map<number, Usage>();
  const addedUsage = part.addedUsage.flatMap((entry) => {
    const { deletedVehicle, periodIndex } = entry;
    if (!deletedVehicle || !deletedVehicleIds.includes(deletedVehicle.id)) return [entry];
    const outstanding = outstandingByPeriod.get(periodIndex) ?? calculateVehicleUsage(part, periodIndex, restored);
    outstandingByPeriod.set(
      periodIndex,
      buildUsage((measure) => Math.max(0, outstanding[measure] - entry[measure])),
    );
    const remainder = buildUsage((measure) => Math.max(0, entry[measure] - outstanding[measure]));
    return hasUsage(remainder) ? [{ ...entry, ...remainder }] : [];
  });
  return { ...part, addedUsage };
}
