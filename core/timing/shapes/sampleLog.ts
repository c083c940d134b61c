import { calculateMedian } from '../../laps/statistics';
import { parseLapNumber } from '../cells';
import { getText, type Grid } from '../grid';
import type { RunLap } from '../reading';
import { calculateShare, isPresent, listSteps, splitSegments } from '../sequences';
import { numberLaps, type RawLap } from '../tables/numberLaps';
import { parseTimeValues, unwrapMidnight } from '../tables/timeValues';
import { findSampleLayout, parseSampleClock, type SampleLayout } from './sampleLayout';

interface Sample {
  /** 0 outside a lap. */
  lapNumber: number;
  clockMs: number;
  statedMs: number | null;
}

/** Consecutive samples with one lap number. */
interface Segment {
  lapNumber: number;
  measuredMs: number;
  /** False if the log starts, ends or pauses there, so that the lap may be cut short. */
  hasStart: boolean;
  hasEnd: boolean;
  statedTimes: number[];
}

const CLOCK_TOLERANCE_MS = 2_000;
/** An unbounded segment under this fraction of the best complete lap is a stub of a neighbouring lap. */
const MIN_COMPLETE_RATIO = 0.95;

function listSamples(grid: Grid, layout: SampleLayout): Sample[] {
  const rows = grid.slice(layout.headerIndex + 1);
  const clock = parseSampleClock(rows, layout.clockColumn);
  const statedTimes = parseTimeValues(rows.map((row) => getText(row, layout.lapTimeColumn)));
  const lapNumbers = rows.map((row) => parseLapNumber(getText(row, layout.lapColumn)));
  // Some loggers write the number on a lap's first sample only. For the others a blank is outside any lap.
  const isSparse = lapNumbers.every((lapNumber, index) => lapNumber === null || lapNumber !== lapNumbers[index - 1]);
  let lapNumber = 0;
  return clock.flatMap((clockMs, index) => {
    if (clockMs === null) return [];
    lapNumber = lapNumbers[index] ?? (isSparse ? lapNumber : 0);
    return [{ lapNumber, clockMs, statedMs: statedTimes[index] ?? null }];
  });
}

function listSegments(samples: Sample[]): Segment[] {
  const maxGapMs = Math.max(
    CLOCK_TOLERANCE_MS,
    2 * calculateMedian(listSteps(samples.map((sample) => sample.clockMs))),
  );
  const measureInterval = (start?: Sample, end?: Sample) =>
    start && end ? unwrapMidnight(end.clockMs - start.clockMs) : NaN;
  const isContinuous = (start?: Sample, end?: Sample) =>
    measureInterval(start, end) >= 0 && measureInterval(start, end) <= maxGapMs;

  const groups = splitSegments(samples, (previous, current) => previous.lapNumber !== current.lapNumber);
  return groups.map((group, index) => {
    const nextSample = groups[index + 1]?.[0];
    const hasEnd = isContinuous(group.at(-1), nextSample);
    return {
      lapNumber: group[0]?.lapNumber ?? 0,
      measuredMs: measureInterval(group[0], hasEnd ? nextSample : group.at(-1)),
      hasStart: isContinuous(groups[index - 1]?.at(-1), group[0]),
      hasEnd,
      statedTimes: group.map((sample) => sample.statedMs).filter(isPresent),
    };
  });
}

/** Reads a lap timer that counts up from zero. The clock adds the interval after the lap's last sample. */
function readTimerLaps(segments: Segment[]): RawLap[] | null {
  const isRunning = ({ statedTimes }: Segment) => (statedTimes.at(-1) ?? 0) > (statedTimes[0] ?? 0) * 2;
  if (calculateShare(segments, isRunning) < 0.5) return null;
  return segments.map(({ lapNumber, measuredMs, hasEnd, statedTimes }, index) => {
    const lastMs = statedTimes.at(-1) ?? 0;
    const nextSegment = segments[index + 1];
    const crossingMs = measuredMs + (statedTimes[0] ?? 0) - (nextSegment?.statedTimes[0] ?? 0);
    const isExact = hasEnd && Math.abs(crossingMs - lastMs) <= CLOCK_TOLERANCE_MS;
    return { lapNumber, timeMs: isExact ? crossingMs : lastMs, doubt: nextSegment ? undefined : 'partial_lap' };
  });
}

/** Reads times that are stated in their own lap or, as "last lap", in the next: whichever the clock confirms. */
function readStatedLaps(segments: Segment[]): RawLap[] | null {
  const [best] = [0, 1]
    .map((offset) => {
      const laps = segments.map(({ lapNumber }, index) => ({
        lapNumber,
        timeMs: segments[index + offset]?.statedTimes.at(-1) ?? null,
      }));
      const errors = segments.flatMap(({ lapNumber, measuredMs, hasEnd }, index) =>
        lapNumber > 0 && hasEnd ? [Math.abs((laps[index]?.timeMs ?? Infinity) - measuredMs)] : [],
      );
      return { laps, errorMs: calculateMedian(errors) };
    })
    .filter(({ laps, errorMs }) => errorMs <= CLOCK_TOLERANCE_MS && laps.some((lap) => lap.timeMs))
    .sort((first, second) => first.errorMs - second.errorMs);
  return best?.laps ?? null;
}

function readMeasuredLaps(segments: Segment[]): RawLap[] {
  // A log that opens with an out lap is a whole session, so a lap still open at its end is the in lap.
  const laps = (segments[0]?.lapNumber === 0 ? segments.slice(0, -1) : segments).filter(
    (segment) => segment.lapNumber > 0,
  );
  const isComplete = (segment: Segment) => segment.hasStart && segment.hasEnd;
  const shortestFirst = [...laps].sort((first, second) => first.measuredMs - second.measuredMs);
  const referenceMs = (shortestFirst.find(isComplete) ?? shortestFirst.at(-1))?.measuredMs ?? 0;
  return laps
    .filter((segment) => segment.measuredMs >= referenceMs * MIN_COMPLETE_RATIO)
    .map((segment) => ({
      lapNumber: segment.lapNumber,
      timeMs: segment.measuredMs,
      doubt: isComplete(segment) ? undefined : 'partial_lap',
    }));
}

/** Reads a logger export with a row a sample and a lap column. Returns `null` if the grid has another shape. */
export function readSampleLaps(grid: Grid): RunLap[] | null {
  const layout = findSampleLayout(grid);
  if (!layout) return null;
  const segments = listSegments(listSamples(grid, layout));
  return numberLaps(readTimerLaps(segments) ?? readStatedLaps(segments) ?? readMeasuredLaps(segments));
}
