import type { Lap } from '../records/lapSet';
import type { RecordType, StoredRecord } from '../records/recordTypes';
import type { Vehicle } from '../records/vehicle';
import type { Weekend } from '../records/weekend';
import { getTemplate } from '../templates/templates';
import { buildTimeline, type TimelineEntry } from '../weekends/timeline';
import { groupBy } from '../collections/groupBy';

/** Every live record, by type. Weekends are in date order and sessions in `(order, id)` order. */
export type Notebook = { [Type in RecordType]: StoredRecord<Type>[] };

export interface NotebookWeekend {
  vehicle: Vehicle;
  weekend: Weekend;
  entries: (TimelineEntry & { laps: Lap[] })[];
}

/** Joins the records, and derives each session's adjustments. */
export function listNotebookWeekends(notebook: Notebook): NotebookWeekend[] {
  const setupsById = new Map(notebook.setup.map((setup) => [setup.id, setup]));
  const setupsByWeekendId = new Map(notebook.setup.map((setup) => [setup.weekendId, setup]));
  const lapsBySessionId = new Map(notebook.lapSet.map((lapSet) => [lapSet.sessionId, lapSet.laps]));
  const notesBySessionId = groupBy(notebook.adjustment, (adjustment) => adjustment.sessionId);
  const sessionsByWeekendId = groupBy(notebook.session, (session) => session.weekendId);

  return notebook.weekend.flatMap((weekend) => {
    const vehicle = notebook.vehicle.find(({ id }) => id === weekend.vehicleId);
    if (!vehicle) return [];
    const frozenSetup = setupsByWeekendId.get(weekend.id);
    const sessions = (sessionsByWeekendId.get(weekend.id) ?? []).map((session) => ({
      session,
      setup: setupsById.get(session.setupId) ?? null,
      adjustmentNotes: notesBySessionId.get(session.id) ?? [],
      // These decide only hasRun, which no export contains.
      feedback: null,
      bestLapMs: null,
      timedLapCount: 0,
    }));
    const entries = buildTimeline(getTemplate(vehicle.templateId), frozenSetup?.values ?? {}, sessions).map(
      (entry) => ({
        ...entry,
        laps: lapsBySessionId.get(entry.session.id) ?? [],
      }),
    );
    return [{ vehicle, weekend, entries }];
  });
}
