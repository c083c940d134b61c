import { sortLaps } from '../../laps/combineLaps';
import type { DoubtCode, Run, RunLap } from '../reading';
import { calculateShare, isPresent, listSteps, sumValues } from '../sequences';

/** One row of a run as it was read. Either value may be missing. */
export interface RawLap {
  lapNumber: number | null;
  timeMs: number | null;
  doubt?: DoubtCode;
}

const SUMMARY_TOLERANCE_MS = 10;
const MAX_UNREAD_LAPS = 50;
const MAX_UNREAD_TEXT_LENGTH = 14;

export function createLap(lapNumber: number, timeMs: number, doubt?: DoubtCode): RunLap {
  return doubt ? { lapNumber, timeMs, doubt } : { lapNumber, timeMs };
}

/** Discards a number that contradicts two neighbours which agree with each other, such as the 3 in 7, 3, 9. */
function discardMisreadNumbers(laps: readonly RawLap[]): RawLap[] {
  const getNumber = (index: number) => laps[index]?.lapNumber ?? NaN;
  return laps.map((lap, index) => {
    const previous = getNumber(index - 1);
    const next = getNumber(index + 1);
    const isMisread =
      (next - previous === 2 && lap.lapNumber !== previous + 1) ||
      (index === 0 && getNumber(2) === next + 1 && next > 1 && getNumber(0) > next);
    return isMisread ? { ...lap, lapNumber: null } : lap;
  });
}

/** True if `timeMs` is the best, mean or total of the numbered laps, as on a summary row without a caption. */
function isSummaryTime(timeMs: number | null, laps: readonly RawLap[]): boolean {
  const times = laps.flatMap((lap) => (lap.lapNumber !== null && lap.timeMs ? [lap.timeMs] : []));
  const totalMs = sumValues(times);
  const summaries = [times.reduce((best, time) => Math.min(best, time), Infinity), totalMs / times.length, totalMs];
  return summaries.some((summaryMs) => Math.abs(summaryMs - (timeMs ?? 0)) <= SUMMARY_TOLERANCE_MS);
}

/** Numbers the unnumbered rows that fit between their neighbours, or directly follow the last numbered row. */
function fillMissingNumbers(laps: readonly RawLap[]): RawLap[] {
  const anchors = laps.flatMap(({ lapNumber }, index) => (lapNumber === null ? [] : [{ index, lapNumber }]));
  let anchorIndex = 0;
  return laps.map((lap, index) => {
    if (lap.lapNumber !== null) {
      anchorIndex += 1;
      return lap;
    }
    const previous = anchors[anchorIndex - 1];
    const next = anchors[anchorIndex];
    if (!previous) return { ...lap, lapNumber: next ? next.lapNumber - (next.index - index) : index + 1 };

    const lapNumber = previous.lapNumber + index - previous.index;
    if (next && lapNumber === next.lapNumber - (next.index - index)) return { ...lap, lapNumber };
    const isPlausible = next
      ? lapNumber < next.lapNumber
      : index - previous.index <= 2 && !isSummaryTime(lap.timeMs, laps);
    return isPlausible ? { ...lap, lapNumber, doubt: lap.doubt ?? 'lap_number' } : lap;
  });
}

/** Drops exact duplicates. A repeated number with another time is kept, doubted and renumbered. */
function resolveRepeatedNumbers(laps: readonly RunLap[]): RunLap[] {
  const uniqueLaps = [...new Map(laps.map((lap) => [`${lap.lapNumber}:${lap.timeMs}`, lap])).values()];
  let lastNumber = 0;
  return uniqueLaps.map((lap, index) => {
    const isRepeated = lap.lapNumber <= (uniqueLaps[index - 1]?.lapNumber ?? 0);
    lastNumber = Math.max(lap.lapNumber, lastNumber + 1);
    return createLap(lastNumber, lap.timeMs, lap.doubt ?? (isRepeated ? 'lap_number' : undefined));
  });
}

/** Returns laps with strictly increasing numbers. Lap 0 and rows with a blank or zero time are not laps. */
export function numberLaps(rawLaps: readonly RawLap[]): RunLap[] {
  const numbers = rawLaps.map((lap) => lap.lapNumber).filter(isPresent);
  const isPermutation = listSteps([...numbers].sort((first, second) => first - second)).every((step) => step === 1);
  const isInLapOrder = !isPermutation && calculateShare(listSteps(numbers), (step) => step >= 0) >= 0.7;
  const laps = fillMissingNumbers(isInLapOrder ? discardMisreadNumbers(rawLaps) : rawLaps).flatMap(
    ({ lapNumber, timeMs, doubt }) =>
      lapNumber !== null && lapNumber > 0 && timeMs !== null && timeMs > 0 ? [createLap(lapNumber, timeMs, doubt)] : [],
  );
  return resolveRepeatedNumbers(isInLapOrder ? laps : sortLaps(laps));
}

export function buildRun(label: string, rawLaps: readonly (RawLap & { text: string })[]): Run {
  const laps = numberLaps(rawLaps);
  const readNumbers = new Set(laps.map((lap) => lap.lapNumber));
  const unreadLaps = rawLaps.flatMap(({ lapNumber, timeMs, text, doubt }) =>
    lapNumber && timeMs === null && (doubt || /[1-9]/.test(text)) && !readNumbers.has(lapNumber)
      ? [{ lapNumber, text: text.slice(0, MAX_UNREAD_TEXT_LENGTH) }]
      : [],
  );
  return unreadLaps.length > 0 ? { label, laps, unreadLaps: unreadLaps.slice(0, MAX_UNREAD_LAPS) } : { label, laps };
}
