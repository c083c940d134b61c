import type { Adjustment } from '../records/adjustment';
import { deriveAdjustmentId } from '../records/derivedIds';
import { serializeValue } from '../setups/serialize';
import type { ReplacedVersion } from '../sync/protocol';
import type { TimelineEntry } from '../weekends/timeline';
import { listNotebookWeekends, type Notebook } from './notebook';

export const EXPORT_FORMAT = 'crossweight-notebook';
export const EXPORT_VERSION = 1;

/** Every difference with its note, followed by the notes that outlived their difference. */
function listAdjustments({ session, changes, firstRecorded, adjustmentNotes }: TimelineEntry): Adjustment[] {
  const adjustments = [...changes, ...firstRecorded].map(({ fieldKey, from, to }) => {
    const stored = adjustmentNotes.find((adjustment) => adjustment.fieldKey === fieldKey);
    return {
      id: stored?.id ?? deriveAdjustmentId(session.id, fieldKey),
      sessionId: session.id,
      fieldKey,
      fromValue: serializeValue(from),
      toValue: serializeValue(to),
      note: stored?.note ?? '',
    };
  });
  return [...adjustments, ...adjustmentNotes.filter((stored) => !adjustments.some(({ id }) => id === stored.id))];
}

/** An import reads only `records`. */
export function serializeExportFile(notebook: Notebook, replacedVersions: ReplacedVersion[], exportedAt: Date): string {
  return JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt,
    records: notebook,
    adjustments: listNotebookWeekends(notebook).flatMap(({ entries }) => entries.flatMap(listAdjustments)),
    replacedVersions,
  });
}
