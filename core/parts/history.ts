import type { AddedUsage, Part, PastInstall, Rebuild } from '../records/part';
import { calculateServicePeriod } from './servicePeriods';
import type { SessionRun } from './sessionRun';
import type { Usage } from './usage';

/** `index` is the entry's index in the part's list of that kind. */
export type HistoryEntry = { date: string; index: number } & (
  | { kind: 'install'; install: PastInstall }
  | { kind: 'rebuild'; rebuild: Rebuild }
  | { kind: 'addedUsage'; addedUsage: AddedUsage }
);

/** The newest entry first. */
export function listHistoryEntries(part: Part): HistoryEntry[] {
  const entries: HistoryEntry[] = [
    ...part.pastInstalls.map((install, index) => ({
      kind: 'install' as const,
      date: install.end.date,
      index,
      install,
    })),
    ...part.addedUsage.map((addedUsage, index) => ({
      kind: 'addedUsage' as const,
      date: addedUsage.date,
      index,
      addedUsage,
    })),
    ...part.rebuilds.map((rebuild, index) => ({ kind: 'rebuild' as const, date: rebuild.date, index, rebuild })),
  ];
  return entries
    .sort((left, right) => left.date.localeCompare(right.date) || getPeriodIndex(left) - getPeriodIndex(right))
    .reverse();
}

function getPeriodIndex(entry: HistoryEntry): number {
  if (entry.kind === 'install') return 0;
  return entry.kind === 'rebuild' ? entry.index : entry.addedUsage.periodIndex;
}

/** For a rebuild, the usage of the service period that it ended. */
export function calculateEntryUsage(
  part: Part,
  entry: HistoryEntry,
  runs: readonly SessionRun[],
  today: string,
): Usage | null {
  if (entry.kind === 'install') return null;
  return entry.kind === 'rebuild' ? calculateServicePeriod(part, runs, today, entry.index).total : entry.addedUsage;
}

/** Deleting a rebuild joins the service periods on either side of it. */
export function deleteHistoryEntry(part: Part, target: HistoryEntry): Part {
  const omitTarget = <Item>(items: Item[]) => items.filter((_item, index) => index !== target.index);
  // A sync may have changed the list since `target` was read.
  const isCurrent = listHistoryEntries(part).some((entry) => JSON.stringify(entry) === JSON.stringify(target));
  if (!isCurrent) return part;
  if (target.kind === 'install') return { ...part, pastInstalls: omitTarget(part.pastInstalls) };
  if (target.kind === 'addedUsage') return { ...part, addedUsage: omitTarget(part.addedUsage) };
  const addedUsage = part.addedUsage.map((entry) =>
    entry.periodIndex > target.index ? { ...entry, periodIndex: entry.periodIndex - 1 } : entry,
  );
  return { ...part, rebuilds: omitTarget(part.rebuilds), addedUsage };
}
