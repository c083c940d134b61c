import { MAX_LAPS_PER_SESSION, type Lap } from '../records/lapSet';
import { markImplausibleLaps } from '../timing/doubts';
import type { DoubtCode, Run, RunLap } from '../timing/reading';
import { sortLaps } from './combineLaps';
import { formatLapTime } from './formatLapTime';
import { parseLapTime } from './parseLapTime';

/** One editable row of the preview or the lap editor. */
export interface LapDraft {
  /** The row's index. Rows are excluded, never removed, so it is stable. */
  id: number;
  numberText: string;
  timeText: string;
  isIncluded: boolean;
  /** True once the racer has typed the time. */
  isTyped: boolean;
  source: Lap['source'];
  doubt?: DoubtCode | 'unreadable';
}

export type LapDraftError = 'invalid_time' | 'invalid_number' | 'duplicate_number';

/** An implausibly short lap starts excluded, because it would become the best lap. */
export function createLapDrafts(laps: readonly (RunLap & Pick<Lap, 'source'>)[]): LapDraft[] {
  return laps.map(({ lapNumber, timeMs, source, doubt }, id) => ({
    id,
    numberText: String(lapNumber),
    timeText: formatLapTime(timeMs),
    isIncluded: doubt !== 'short_lap',
    isTyped: false,
    source,
    doubt,
  }));
}

/** A row whose time could not be read starts excluded, with its text as it stood. */
export function createRunDrafts({ laps, unreadLaps = [] }: Run, source: Lap['source']): LapDraft[] {
  const unreadDrafts = unreadLaps.map(({ lapNumber, text }) => ({
    numberText: String(lapNumber),
    timeText: text,
    isIncluded: false,
    isTyped: false,
    source,
    doubt: 'unreadable' as const,
  }));
  return [...createLapDrafts(laps.map((lap) => ({ ...lap, source }))), ...unreadDrafts]
    .sort((first, second) => Number(first.numberText) - Number(second.numberText))
    .map((draft, id) => ({ ...draft, id }));
}

export function appendLapDraft(drafts: readonly LapDraft[]): LapDraft[] {
  const lastNumber = drafts.reduce((last, draft) => Math.max(last, Number(draft.numberText) || 0), 0);
  const draft: LapDraft = {
    id: drafts.length,
    numberText: String(lastNumber + 1),
    timeText: '',
    isIncluded: true,
    isTyped: true,
    source: 'manual',
  };
  return [...drafts, draft].slice(0, MAX_LAPS_PER_SESSION);
}

/** A retyped time is the racer's own: it is included and no longer doubted. */
export function retypeLapDraft(draft: LapDraft, timeText: string): LapDraft {
  return { ...draft, timeText, isIncluded: true, isTyped: true, source: 'manual', doubt: undefined };
}

/** Excluded and blank rows are not saved. */
export function isSavedDraft(draft: LapDraft): boolean {
  return draft.isIncluded && draft.timeText.trim() !== '';
}

export interface ParsedLapDrafts {
  laps: Lap[];
  /** Keyed by draft id, in row order. */
  errors: Map<number, LapDraftError>;
  /** Typed laps that are far from the others, and so are probably mistyped. */
  suspectLaps: RunLap[];
}

export function parseLapDrafts(drafts: readonly LapDraft[]): ParsedLapDrafts {
  const lapsByNumber = new Map<number, Lap>();
  const typedNumbers = new Set<number>();
  const errors = new Map<number, LapDraftError>();
  for (const { id, numberText, timeText, source, isTyped } of drafts.filter(isSavedDraft)) {
    const lapNumber = /^\d{1,6}$/.test(numberText.trim()) ? Number(numberText) : 0;
    const timeMs = parseLapTime(timeText);
    if (timeMs === null) errors.set(id, 'invalid_time');
    else if (lapNumber === 0) errors.set(id, 'invalid_number');
    else if (lapsByNumber.has(lapNumber)) errors.set(id, 'duplicate_number');
    else lapsByNumber.set(lapNumber, { lapNumber, timeMs, source });
    if (isTyped) typedNumbers.add(lapNumber);
  }
  const laps = sortLaps([...lapsByNumber.values()]);
  const suspectLaps = markImplausibleLaps(laps).filter((lap) => lap.doubt && typedNumbers.has(lap.lapNumber));
  return { laps, errors, suspectLaps };
}

/** Counts the lap numbers that no row has, between the lowest and the highest. */
export function countMissingLaps(drafts: readonly LapDraft[]): number {
  const numbers = [...new Set(drafts.map((draft) => Number.parseInt(draft.numberText, 10)).filter(Boolean))];
  return numbers.length === 0 ? 0 : Math.max(...numbers) - Math.min(...numbers) + 1 - numbers.length;
}
