import type { Cutoff, Part } from '../records/part';
import { isAfterCutoff } from './cutoff';
import type { SessionRun } from './sessionRun';

/** A `null` bound is open. */
export interface Install {
  vehicleId: string;
  start: Cutoff | null;
  end: Cutoff | null;
}

export function getCurrentInstall(part: Part): Install | null {
  if (part.vehicleId === null) return null;
  const start = part.installDate ? { date: part.installDate, priorSessionIds: part.installPriorSessionIds } : null;
  return { vehicleId: part.vehicleId, start, end: null };
}

export function listInstalls(part: Part): Install[] {
  const currentInstall = getCurrentInstall(part);
  return currentInstall ? [...part.pastInstalls, currentInstall] : part.pastInstalls;
}

function isDuringInstall(run: SessionRun, { vehicleId, start, end }: Install): boolean {
  return run.vehicleId === vehicleId && (!start || isAfterCutoff(run, start)) && !(end && isAfterCutoff(run, end));
}

/** The sessions that `part` ran in. Each appears once, even where installs overlap. */
export function filterRunsOfPart(part: Part, runs: readonly SessionRun[]): SessionRun[] {
  const installs = listInstalls(part);
  const carriedEntries = part.addedUsage.filter((entry) => entry.deletedVehicle !== null);
  const isOnPart = (run: SessionRun) =>
    part.isTireSet ? run.tireSetId === part.id : installs.some((install) => isDuringInstall(run, install));
  // A pull can deliver the carried-over usage before the deletion of the sessions that it replaces.
  const isCarriedOver = (run: SessionRun) =>
    carriedEntries.some((entry) => entry.deletedVehicle?.id === run.vehicleId && run.date <= entry.date);
  return runs.filter((run) => isOnPart(run) && !isCarriedOver(run));
}
