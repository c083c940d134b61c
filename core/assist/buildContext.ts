import type { AssistRequest } from '../records/assistRequest';
import type { Setup } from '../records/setup';
import type { Vehicle } from '../records/vehicle';
import { serializeValue } from '../setups/serialize';
import { isJsonEqual } from '../sync/json';
import type { UnitPreferences } from '../units/preferences';
import type { TimelineEntry } from '../weekends/timeline';
import { assistContextSchema, RECENT_ADJUSTMENT_COUNT, type AssistContext } from './context';

export interface AssistSubject {
  vehicle: Vehicle;
  setup: Setup;
  /** The weekend's sessions up to and including the one that ran `setup`. Empty for a base setup. */
  entries: TimelineEntry[];
}

/** The context to send, with an empty question. */
export function buildAssistContext(
  { vehicle, setup, entries }: AssistSubject,
  preferences: UnitPreferences,
): AssistContext {
  const { session, feedback } = entries.at(-1) ?? {};
  const adjustments = entries
    .flatMap(({ changes }) => changes)
    .slice(-RECENT_ADJUSTMENT_COUNT)
    .map(({ fieldKey, from, to }) => ({ fieldKey, fromValue: serializeValue(from), toValue: serializeValue(to) }));
  // The schema keeps the session's conditions and readings, and strips its other fields.
  return assistContextSchema.parse({
    ...session,
    ...preferences,
    templateId: vehicle.templateId,
    vehicleId: vehicle.id,
    values: setup.values,
    adjustments,
    feedback: feedback ?? undefined,
  });
}

/** True while nothing but the question differs from what was sent, so the stored answer still fits the sheet. */
export function isRequestCurrent(request: AssistRequest, setup: Setup, context: AssistContext): boolean {
  return request.setupId === setup.id && isJsonEqual({ ...request.prompt, question: context.question }, context);
}
