import { randomUUID } from 'node:crypto';
import {
  deriveAdjustmentId,
  deriveFeedbackId,
  deriveFrozenSetupId,
  deriveLapSetId,
  deriveSessionSetupId,
} from '@crossweight/core/records/derivedIds';
import type { RecordInput, RecordType } from '@crossweight/core/records/recordTypes';

const CREATED_AT = '2026-05-01T17:30:00.000Z';

function defineRecord<Type extends RecordType>(type: Type, id: string, data: RecordInput<Type>) {
  return { type, id, data };
}

/** A small notebook with fresh ids and a record of every type that a device writes, parents first. */
export function createSampleRecords(userId: string = randomUUID()) {
  const [vehicleId, baseSetupId, weekendId, sessionId] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const setupId = deriveSessionSetupId(sessionId);
  const setupFields = { vehicleId, templateVersion: 1, updatedAt: CREATED_AT };
  const baseValues = { cold_pressure_rr: 65.5, cold_pressure_lr: 41.368543759008 };

  return {
    user: defineRecord('user', userId, { email: 'racer@example.com', units: 'metric', createdAt: CREATED_AT }),
    vehicle: defineRecord('vehicle', vehicleId, { name: 'Maxim 21', templateId: 'sprint_car', createdAt: CREATED_AT }),
    baseSetup: defineRecord('setup', baseSetupId, { ...setupFields, kind: 'base', name: 'Tacky', values: baseValues }),
    weekend: defineRecord('weekend', weekendId, {
      vehicleId,
      baseSetupId,
      track: 'Knoxville',
      startDate: '2026-05-01',
      endDate: '2026-05-02',
    }),
    frozenSetup: defineRecord('setup', deriveFrozenSetupId(weekendId), {
      ...setupFields,
      kind: 'session',
      weekendId,
      values: baseValues,
    }),
    session: defineRecord('session', sessionId, {
      weekendId,
      type: 'heat',
      order: 1,
      setupId,
      airTempC: 21.11111111111111,
    }),
    setup: defineRecord('setup', setupId, {
      ...setupFields,
      kind: 'session',
      sessionId,
      values: { cold_pressure_rr: 58.6, cold_pressure_lr: 38 },
    }),
    adjustment: defineRecord('adjustment', deriveAdjustmentId(sessionId, 'cold_pressure_rr'), {
      sessionId,
      fieldKey: 'cold_pressure_rr',
      fromValue: '65.5',
      toValue: '58.6',
      note: 'Track went slick',
    }),
    feedback: defineRecord('feedback', deriveFeedbackId(sessionId), {
      sessionId,
      entry: ['loose'],
      entryRating: 2,
      text: 'Loose in 🏁 "turn 3"',
    }),
    lapSet: defineRecord('lapSet', deriveLapSetId(sessionId), {
      sessionId,
      laps: [
        { lapNumber: 1, timeMs: 15_576, source: 'csv' },
        { lapNumber: 2, timeMs: 15_421, source: 'csv' },
      ],
    }),
    timingUpload: defineRecord('timingUpload', randomUUID(), { sessionId, kind: 'csv', status: 'saved' }),
    assistRequest: defineRecord('assistRequest', randomUUID(), {
      sessionId,
      setupId,
      prompt: { question: 'Loose on entry?' },
      status: 'failed',
      createdAt: CREATED_AT,
    }),
    part: defineRecord('part', randomUUID(), { vehicleId, name: 'RR torsion bar', lifeLaps: 600 }),
    scheduleEvent: defineRecord('scheduleEvent', randomUUID(), {
      title: 'Season opener',
      type: 'race',
      date: CREATED_AT,
      weekendId,
    }),
    // A new record type fails to compile until it has a sample here.
  } satisfies Record<Exclude<RecordType, 'share'> | 'baseSetup' | 'frozenSetup', unknown>;
}

export type SampleRecords = ReturnType<typeof createSampleRecords>;
