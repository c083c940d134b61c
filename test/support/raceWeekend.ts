import type { RecordInput } from '@crossweight/core/records/recordTypes';
import { loadSessionTimeline } from '../../src/db/sessions/sessionTimeline';
import { addSession } from '../../src/db/sessions/sessionWrites';
import { createTestDeviceDatabase } from './deviceDatabase';
import { buildBaseSetup, buildVehicle, buildWeekend } from './recordBuilders';

export const BASE_VALUES = { cold_pressure_rr: 65, top_wing_angle: 24 };

/** A device database with a sprint car, its base setup, and a weekend of `sessionCount` sessions that have not run. */
export async function createRaceWeekend(sessionCount: number, overrides: Partial<RecordInput<'weekend'>> = {}) {
  const database = await createTestDeviceDatabase();
  const vehicle = buildVehicle();
  const baseSetup = buildBaseSetup(vehicle, { values: BASE_VALUES });
  const weekend = buildWeekend(vehicle, { baseSetupId: baseSetup.id, ...overrides });
  const sessionIds: string[] = [];
  await database.runTransaction(async (transaction) => {
    await transaction.saveRecords([vehicle, baseSetup, weekend]);
    while (sessionIds.length < sessionCount) sessionIds.push(await addSession(transaction, weekend.id));
  });
  return {
    database,
    vehicle,
    baseSetup,
    weekend,
    sessionIds,
    runTransaction: database.runTransaction,
    loadTimeline: async () => (await loadSessionTimeline(database, weekend.id))!,
  };
}

/** Fixes `Date` at a local time, and leaves timers real. */
export function setLocalTime(localDateTime: string): void {
  jest.useFakeTimers({
    now: new Date(localDateTime),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'],
  });
}
