import type { Adjustment } from '../records/adjustment';
import type { Feedback } from '../records/feedback';
import type { SetupValues } from '../records/fields';
import type { Session } from '../records/session';
import type { Setup } from '../records/setup';
import { diffSetups, type SetupDifference } from '../setups/diff';
import type { ClassTemplate } from '../templates/types';
import { hasFeedbackContent } from './feedback';

export interface SessionRecords {
  session: Session;
  /** `null` until a sync has brought it. */
  setup: Setup | null;
  feedback: Feedback | null;
  /** The stored adjustment notes. One may name a field that no longer differs. */
  adjustmentNotes: Adjustment[];
  /** The best timed lap, or else the typed one. */
  bestLapMs: number | null;
  timedLapCount: number;
}

export interface TimelineEntry extends SessionRecords {
  /** The values of the previous session, or of the frozen base setup. */
  previousValues: SetupValues;
  /** The differences from `previousValues`, except `firstRecorded`. */
  changes: SetupDifference[];
  /** Values of fields that were blank before. */
  firstRecorded: SetupDifference[];
  /** Once true, the setup is a record of what the vehicle ran. */
  hasRun: boolean;
}

function hasSessionRun({ session, feedback, bestLapMs }: SessionRecords): boolean {
  return (
    bestLapMs !== null ||
    (feedback !== null && hasFeedbackContent(feedback)) ||
    Boolean(session.lapsRun) ||
    session.finishPosition !== null ||
    Object.keys(session.readings).length > 0
  );
}

/** Derives the adjustments of a weekend's sessions, which must be in `(order, id)` order. */
export function buildTimeline(
  template: ClassTemplate,
  baseValues: SetupValues,
  sessions: SessionRecords[],
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let previousValues = baseValues;
  for (const records of sessions) {
    const values = records.setup?.values ?? previousValues;
    const differences = diffSetups(template, previousValues, values);
    entries.push({
      ...records,
      previousValues,
      changes: differences.filter(({ from }) => from !== undefined),
      firstRecorded: differences.filter(({ from }) => from === undefined),
      hasRun: hasSessionRun(records),
    });
    previousValues = values;
  }
  return entries;
}

/** The session after the last one that has run: the target of "Save for next session". */
export function findUpcomingEntry(entries: TimelineEntry[]): TimelineEntry | undefined {
  return entries[entries.findLastIndex((entry) => entry.hasRun) + 1];
}

export function findBestLapMs(entries: TimelineEntry[]): number | null {
  const bestLapTimes = entries.map((entry) => entry.bestLapMs).filter((timeMs) => timeMs !== null);
  return bestLapTimes.length > 0 ? Math.min(...bestLapTimes) : null;
}
