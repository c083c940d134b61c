import { randomUUID } from 'node:crypto';
import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import {
  deriveFeedbackId,
  deriveFrozenSetupId,
  deriveLapSetId,
  deriveSessionSetupId,
} from '@crossweight/core/records/derivedIds';
import type { SetupValues } from '@crossweight/core/records/fields';
import type { RecordInput, RecordType } from '@crossweight/core/records/recordTypes';

// Each builder returns `{ type, id, data }`, which both `transaction.saveRecords` and `seedAccount` accept.

const CREATED_AT = '2026-05-01T17:30:00.000Z';

type Overrides<Type extends RecordType> = Partial<RecordInput<Type>>;
type Parent = { id: string };

export function buildRecord<Type extends RecordType>(type: Type, data: RecordInput<Type>, id: string = randomUUID()) {
  return { type, id, data };
}

export function buildVehicle(overrides: Overrides<'vehicle'> = {}) {
  return buildRecord('vehicle', {
    name: 'Blue 360',
    templateId: 'sprint_car',
    number: '27',
    createdAt: CREATED_AT,
    ...overrides,
  });
}

function buildSetup(vehicle: Parent, overrides: Overrides<'setup'>, id?: string) {
  const defaults = { kind: 'session', values: {}, templateVersion: 1, updatedAt: CREATED_AT } as const;
  return buildRecord('setup', { ...defaults, vehicleId: vehicle.id, ...overrides }, id);
}

export function buildBaseSetup(vehicle: Parent, overrides: Overrides<'setup'> = {}) {
  return buildSetup(vehicle, { kind: 'base', name: 'Tacky 3/8 mile', ...overrides });
}

/** By default a one-day weekend today. */
export function buildWeekend(vehicle: Parent, overrides: Overrides<'weekend'> = {}) {
  const startDate = overrides.startDate ?? toCalendarDate(Date.now());
  return buildRecord('weekend', {
    vehicleId: vehicle.id,
    track: 'Cedar Ridge Speedway',
    startDate,
    endDate: startDate,
    ...overrides,
  });
}

export function buildFrozenSetup(vehicle: Parent, weekend: Parent, values: SetupValues) {
  return buildSetup(
    vehicle,
    { weekendId: weekend.id, name: 'Tacky 3/8 mile', values },
    deriveFrozenSetupId(weekend.id),
  );
}

export function buildSession(weekend: Parent, overrides: Overrides<'session'> = {}) {
  const id = randomUUID();
  return buildRecord(
    'session',
    { weekendId: weekend.id, type: 'practice', order: 1, setupId: deriveSessionSetupId(id), ...overrides },
    id,
  );
}

export function buildSessionSetup(vehicle: Parent, session: Parent, values: SetupValues = {}) {
  return buildSetup(vehicle, { sessionId: session.id, values }, deriveSessionSetupId(session.id));
}

export function buildFeedback(session: Parent, overrides: Overrides<'feedback'>) {
  return buildRecord('feedback', { sessionId: session.id, ...overrides }, deriveFeedbackId(session.id));
}

export function buildLapSet(session: Parent, lapTimesMs: number[]) {
  const laps = lapTimesMs.map((timeMs, index) => ({ lapNumber: index + 1, timeMs, source: 'csv' as const }));
  return buildRecord('lapSet', { sessionId: session.id, laps }, deriveLapSetId(session.id));
}
