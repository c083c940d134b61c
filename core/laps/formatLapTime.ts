import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration.js';

dayjs.extend(duration);

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export type DecimalCount = 0 | 1 | 2 | 3;

function selectPattern(timeMs: number): string {
  if (timeMs >= HOUR_MS) return 'H:mm:ss';
  return timeMs >= MINUTE_MS ? 'm:ss' : 's';
}

/** Formats as `13.912`, `1:08.052` or `1:02:08.052`. */
export function formatLapTime(timeMs: number, decimalCount: DecimalCount = 3): string {
  const resolutionMs = 10 ** (3 - decimalCount);
  const roundedMs = Math.round(timeMs / resolutionMs) * resolutionMs;
  const time = dayjs.duration(roundedMs);
  const wholePart = time.format(selectPattern(roundedMs));
  return decimalCount === 0 ? wholePart : `${wholePart}.${time.format('SSS').slice(0, decimalCount)}`;
}

/** Formats as `+0.708` or `−0.214` (U+2212, which is as wide as the plus sign). Zero has no sign. */
export function formatLapGap(gapMs: number): string {
  if (gapMs === 0) return formatLapTime(0);
  return `${gapMs > 0 ? '+' : '−'}${formatLapTime(Math.abs(gapMs))}`;
}

/** Formats as `±0.21`. */
export function formatLapSpread(spreadMs: number): string {
  return `±${formatLapTime(spreadMs, 2)}`;
}
