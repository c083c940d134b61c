import type { Feedback } from '@crossweight/core/records/feedback';
import type { SetupValue } from '@crossweight/core/records/fields';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import { resolveValue } from '@crossweight/core/setups/calculated';
import { getFieldOrLegacy } from '@crossweight/core/setups/legacy';
import { getTemplate } from '@crossweight/core/templates/templates';
import type { Reader } from '../database';
import { getRecord, listRecords } from '../records';
import { listPastSessions, type PastSession } from './pastSessions';

export interface HistoryEntry extends Omit<PastSession, 'values'> {
  value: SetupValue;
  feedback: Feedback | null;
}

export interface FieldHistory {
  vehicle: Vehicle;
  /** The sessions in which the field has a value, newest first. */
  entries: HistoryEntry[];
  hasEarlierSessions: boolean;
}

const LATEST_SESSION_IDS = `
  SELECT sessions.id FROM weekends CROSS JOIN sessions ON sessions.weekend_id = weekends.id
  WHERE vehicle_id = ? ORDER BY start_date DESC, weekends.id DESC, "order" DESC, sessions.id DESC LIMIT ?`;

/** A setup field, calculated number or reading over the vehicle's latest `limit` sessions. */
export async function loadFieldHistory(
  reader: Reader,
  vehicleId: string,
  fieldKey: string,
  limit: number,
): Promise<FieldHistory | null> {
  const parameters = [vehicleId, limit + 1];
  const [vehicle, sessions, feedbacks] = await Promise.all([
    getRecord(reader, 'vehicle', vehicleId),
    listPastSessions(reader, LATEST_SESSION_IDS, parameters),
    listRecords(reader, 'feedback', { where: `session_id IN (${LATEST_SESSION_IDS})`, parameters }),
  ]);
  if (!vehicle) return null;

  const template = getTemplate(vehicle.templateId);
  const field = getFieldOrLegacy(template, fieldKey);
  const entries = sessions
    .slice(-limit)
    .reverse()
    .flatMap(({ values, ...entry }) => {
      const value = resolveValue(template, field, { ...values, ...entry.session.readings });
      const feedback = feedbacks.find(({ sessionId }) => sessionId === entry.session.id) ?? null;
      return value === undefined ? [] : { ...entry, value, feedback };
    });
  return { vehicle, entries, hasEarlierSessions: sessions.length > limit };
}
