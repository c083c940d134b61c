import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { calculateLapStatistics, isSlowLap } from '@crossweight/core/laps/statistics';
import type { LapTime } from '@crossweight/core/records/lapSet';
import { splitSegments } from '@crossweight/core/timing/sequences';

export const CHART_HEIGHT = 184;
const PLOT_TOP = 16;
const PLOT_BOTTOM = CHART_HEIGHT - 28;
const PLOT_INSET = 12;
const LABEL_CHARACTER_WIDTH = 7;
const TIME_INTERVAL_COUNT = 3;
const MIN_TIME_RANGE_MS = 150;
const ON_SCALE_SHARE = 0.96;
/** Dots closer together than this would merge into a thick line. */
const MIN_DOT_SPACING = 9;
const TIME_STEPS_MS = [50, 100, 200, 300, 500, 1e3, 2e3, 3e3, 5e3, 10e3, 20e3, 30e3, 60e3, 120e3, 300e3];
const LAP_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500, 1000];

export interface Point {
  x: number;
  y: number;
}

export interface Tick {
  position: number;
  label: string;
}

/** SVG path data. A run is three paths, whatever its lap count. */
export interface SeriesLayout {
  linePath: string;
  dotPath: string;
  /** Triangles above the plot, for laps over 150% of the best. */
  slowLapPath: string;
  isDense: boolean;
  bestPoint: Point;
  averageY: number;
}

export interface LapChartLayout {
  plotLeft: number;
  timeTicks: Tick[];
  lapTicks: Tick[];
  /** Parallel to the runs; `null` for a run without laps. */
  series: (SeriesLayout | null)[];
}

function selectStep(steps: number[], minStep: number): number {
  return steps.find((step) => step >= minStep) ?? Math.ceil(minStep / 1000) * 1000;
}

function listMultiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** In a long run, a few in and out laps would flatten all the others, so they may run off the top. */
function findSlowestOnScale(laps: readonly LapTime[]): number {
  const times = Float64Array.from(laps, (lap) => lap.timeMs).sort();
  const [fastestMs = 0] = times;
  const typicalMs = times[Math.floor(times.length * ON_SCALE_SHARE)] ?? 0;
  return Math.min(times[times.length - 1] ?? 0, typicalMs + (typicalMs - fastestMs) / 2);
}

function buildTimeAxis(fastestMs: number, slowestMs: number) {
  const stepMs = selectStep(TIME_STEPS_MS, Math.max(slowestMs - fastestMs, MIN_TIME_RANGE_MS) / TIME_INTERVAL_COUNT);
  const minMs = Math.floor(fastestMs / stepMs) * stepMs;
  const maxMs = Math.max(Math.ceil(slowestMs / stepMs) * stepMs, minMs + stepMs);
  const getY = (timeMs: number) =>
    Math.max(PLOT_TOP / 2, PLOT_BOTTOM - ((timeMs - minMs) / (maxMs - minMs)) * (PLOT_BOTTOM - PLOT_TOP));
  const decimalCount = ([0, 1] as const).find((count) => stepMs % 10 ** (3 - count) === 0) ?? 2;
  const ticks = listMultiples(stepMs, minMs, maxMs).map((timeMs) => ({
    position: getY(timeMs),
    label: formatLapTime(timeMs, decimalCount),
  }));
  return { getY, ticks };
}

function buildLapAxis(lapNumbers: number[], left: number, right: number) {
  const [first, last] = [Math.min(...lapNumbers), Math.max(...lapNumbers)];
  const spacing = (right - left) / Math.max(last - first, 1);
  const getX = (lapNumber: number) => (first === last ? (left + right) / 2 : left + (lapNumber - first) * spacing);
  const step = selectStep(LAP_STEPS, ((String(last).length + 1.5) * LABEL_CHARACTER_WIDTH) / spacing);
  const ticks = listMultiples(step, first, last).map((lapNumber) => ({
    position: getX(lapNumber),
    label: String(lapNumber),
  }));
  return { getX, ticks, isDense: spacing < MIN_DOT_SPACING };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Slow laps stay off the scale, so that one caution does not flatten the racing laps. `null` without laps. */
export function layOutLapChart(runs: readonly (readonly LapTime[])[], width: number): LapChartLayout | null {
  const statistics = runs.map(calculateLapStatistics);
  const plottedRuns = runs.map((laps, index) =>
    laps.filter((lap) => !isSlowLap(lap.timeMs, statistics[index]?.bestLap.timeMs ?? 0)),
  );
  const plottedTimes = plottedRuns.flat().map((lap) => lap.timeMs);
  if (plottedTimes.length === 0) return null;

  const averages = statistics.map((runStatistics) => runStatistics?.averageMs ?? 0);
  const timeAxis = buildTimeAxis(
    Math.min(...plottedTimes),
    Math.max(...plottedRuns.map(findSlowestOnScale), ...averages),
  );
  const plotLeft = (Math.max(...timeAxis.ticks.map((tick) => tick.label.length)) + 0.5) * LABEL_CHARACTER_WIDTH;
  const lapAxis = buildLapAxis(
    runs.flat().map((lap) => lap.lapNumber),
    plotLeft + PLOT_INSET,
    width - PLOT_INSET,
  );
  const getPoint = (lap: LapTime) => ({ x: lapAxis.getX(lap.lapNumber), y: timeAxis.getY(lap.timeMs) });

  const series = statistics.map((runStatistics, index) => {
    if (!runStatistics) return null;
    const stints = splitSegments(plottedRuns[index] ?? [], (previous, lap) => lap.lapNumber !== previous.lapNumber + 1);
    const dottedLaps = (lapAxis.isDense ? stints.filter((stint) => stint.length === 1) : stints).flat();
    return {
      linePath: stints.map((stint) => `M${stint.map(getPoint).map(formatPoint).join('L')}`).join(''),
      // A round line cap draws a zero-length segment as a dot.
      dotPath: dottedLaps.map((lap) => `M${formatPoint(getPoint(lap))}h0.01`).join(''),
      slowLapPath: runStatistics.excludedLaps
        .map((lap) => `M${formatPoint({ x: lapAxis.getX(lap.lapNumber), y: 2 })}l5.5 10h-11z`)
        .join(''),
      isDense: lapAxis.isDense,
      bestPoint: getPoint(runStatistics.bestLap),
      averageY: timeAxis.getY(runStatistics.averageMs),
    };
  });
  return { plotLeft, timeTicks: timeAxis.ticks, lapTicks: lapAxis.ticks, series };
}
