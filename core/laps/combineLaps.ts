import type { Lap, LapTime } from '../records/lapSet';

export type CombineMode = 'merge' | 'append' | 'replace';

export function sortLaps<Entry extends LapTime>(laps: readonly Entry[]): Entry[] {
  return [...laps].sort((first, second) => first.lapNumber - second.lapNumber);
}

/** On equal lap numbers the incoming lap wins, because the racer has just reviewed it. */
function mergeLaps(storedLaps: readonly Lap[], incomingLaps: readonly Lap[]): Lap[] {
  return [...new Map([...storedLaps, ...incomingLaps].map((lap) => [lap.lapNumber, lap])).values()];
}

/** Renumbers the incoming laps to follow the stored ones, and preserves their gaps. */
function appendLaps(storedLaps: readonly Lap[], incomingLaps: readonly Lap[]): Lap[] {
  const lastStoredNumber = sortLaps(storedLaps).at(-1)?.lapNumber ?? 0;
  const offset = lastStoredNumber + 1 - (sortLaps(incomingLaps)[0]?.lapNumber ?? 1);
  return [...storedLaps, ...incomingLaps.map((lap) => ({ ...lap, lapNumber: lap.lapNumber + offset }))];
}

export function combineLaps(storedLaps: readonly Lap[], incomingLaps: readonly Lap[], mode: CombineMode): Lap[] {
  if (mode === 'replace') return sortLaps(incomingLaps);
  return sortLaps(mode === 'merge' ? mergeLaps(storedLaps, incomingLaps) : appendLaps(storedLaps, incomingLaps));
}

/**
 * Suggests `merge` for parts of one list: most shared lap numbers have equal times, or none is shared.
 * Otherwise suggests `append`, which loses nothing.
 */
export function suggestCombineMode(storedLaps: readonly LapTime[], incomingLaps: readonly LapTime[]): CombineMode {
  const storedTimes = new Map(storedLaps.map((lap) => [lap.lapNumber, lap.timeMs]));
  const sharedLaps = incomingLaps.filter((lap) => storedTimes.has(lap.lapNumber));
  const equalCount = sharedLaps.filter((lap) => storedTimes.get(lap.lapNumber) === lap.timeMs).length;
  return equalCount * 2 >= sharedLaps.length ? 'merge' : 'append';
}
