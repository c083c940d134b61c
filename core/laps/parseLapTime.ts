import { MAX_LAP_TIME_MS } from '../records/lapSet';

/** Each pattern captures hours, minutes, seconds and the fraction, in that order. */
const DURATION_PATTERNS = [
  // 1:08:052, 48:320: three digits after the last colon can only be milliseconds
  /^(?:(?:(\d{1,2}):)?(\d{1,2}):)?(\d{1,2}):(\d{3})$/,
  // 13.912, 13,912, 1:8.052, 0:01:08.052, 0 days 00:01:08.052000
  /^(?:0 days? )?(?:(?:(\d{1,2}):)?(\d{1,3}):)?(\d{1,5})(?:[.,](\d+))?(?: ?s(?:ec)?)?$/i,
  // 1'08.052, 1'08"052, 1h02'08''052
  /^(?:(\d{1,2})[h:] ?)?(?:(\d{1,3})['’′] ?)?(\d{1,3})(?:(?:[.,"”″]|['′]{1,2})(\d+))?["”″]?$/,
  // 1m08.052s, 1m 8s, PT1M8.052S
  /^(?:PT)?(?:(\d{1,2})h ?)?(?:(\d{1,3})m(?:in)? ?)?(\d{1,2})(?:[.,s](\d+))?s?$/i,
  // 1.08.052
  /^()(\d{1,2})\.(\d{2})[.,](\d{1,3})$/,
];

/** Returns whole milliseconds, zero included, or `null` if `text` is not a duration. A bare number is seconds. */
export function parseDuration(text: string): number | null {
  for (const pattern of DURATION_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [, hours = '', minutes = '', seconds = '', fraction = '0'] = match;
    if ((minutes && Number(seconds) >= 60) || (hours && Number(minutes) >= 60)) return null;
    const wholeSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
    return wholeSeconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000);
  }
  return null;
}

/** Parses a typed time. Returns milliseconds within the range that a lap record accepts, or `null`. */
export function parseLapTime(text: string): number | null {
  // A decimal keypad has one separator and no colon, so 1:08.052 is typed as 1.08.052 or 1,08,052.
  const timeMs = parseDuration(text.trim().replaceAll(',', '.'));
  return timeMs && timeMs <= MAX_LAP_TIME_MS ? timeMs : null;
}
