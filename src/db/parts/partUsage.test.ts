import type { PartAction } from '@crossweight/core/parts/partChanges';
import type { PartActionInput } from '@crossweight/core/parts/partForms';
import { TODAY } from '../../../test/fixtures/parts/builders';
import { createGarage } from '../../../test/fixtures/parts/garage';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import type { Database } from '../database';
import { loadPartDetail } from './partDetail';
import { listPartWarnings, listVehicleParts } from './partSummaries';
import { applyPartAction } from './partWrites';
import { releaseVehicleParts } from './releaseVehicleParts';
import { listSessionRuns } from './sessionRuns';

let database: Database;
let garage: ReturnType<typeof createGarage>;
let vehicleId: string;
let weekendId: string;
let partId: string;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
  garage = createGarage(database);
  vehicleId = await garage.addVehicle();
  weekendId = await garage.addWeekend(vehicleId, TODAY);
  partId = await garage.addPart({ vehicleId, installDate: '2026-06-01', lifeLaps: 100 });
});

const loadDetail = async (id = partId) => (await loadPartDetail(database, id, TODAY, 10))!;
const countLaps = async (id = partId) => (await loadDetail(id)).period.total.laps;

function applyAction(action: PartAction, input: Partial<PartActionInput> = {}, id = partId): Promise<void> {
  const defaults = { date: TODAY, vehicleId: null, sourcePriorCount: null, targetPriorCount: null, note: '' };
  return database.runTransaction((transaction) =>
    applyPartAction(transaction, id, { ...defaults, ...input, action, today: TODAY }),
  );
}

function deleteVehicle(): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await releaseVehicleParts(transaction, vehicleId, TODAY);
    await transaction.deleteRecord('vehicle', vehicleId);
  });
}

describe('derived usage', () => {
  it('is not doubled by a second import', async () => {
    const sessionId = await garage.addSession(weekendId);
    await garage.importLaps(sessionId, 10);
    await garage.importLaps(sessionId, 10);
    expect(await countLaps()).toBe(10);
  });

  it('counts a session once for a part and once for its tire set', async () => {
    const tireSetId = await garage.addPart({ vehicleId, isTireSet: true });
    await garage.addSession(weekendId, { lapsRun: 25, tireSetId });
    expect((await listVehicleParts(database, vehicleId, TODAY)).map(({ usage }) => usage.laps)).toEqual([25, 25]);
  });

  it('drops the laps of a deleted session', async () => {
    await garage.addSession(weekendId, { lapsRun: 8 });
    const sessionId = await garage.addSession(weekendId, { lapsRun: 25 });
    await database.runTransaction((transaction) => transaction.deleteRecord('session', sessionId));
    expect(await countLaps()).toBe(8);
  });

  it('dates a session by its own date, else by the start of its weekend', async () => {
    const longWeekendId = await garage.addWeekend(vehicleId, '2026-05-30', '2026-06-01');
    await garage.addSession(longWeekendId, { lapsRun: 8 });
    await garage.addSession(longWeekendId, { lapsRun: 25, date: '2026-06-01' });
    expect(await countLaps()).toBe(25);
  });

  it('names the sessions that have no lap count', async () => {
    const id = await garage.addSession(weekendId, { label: 'Hot laps' });
    expect((await loadDetail()).uncountedSessions).toMatchObject([{ id, label: 'Hot laps', date: TODAY }]);
  });

  it('reads no session from before the last rebuild', async () => {
    await garage.addSession(await garage.addWeekend(vehicleId, '2026-06-06'), { lapsRun: 8 });
    const id = await garage.addSession(weekendId, { lapsRun: 25 });
    await applyAction('rebuild', { date: '2026-06-10' });
    expect(await listSessionRuns(database, [(await loadDetail()).part])).toMatchObject([{ id }]);
  });
});

describe('a change on race day', () => {
  it('defaults to after the last session that has run', async () => {
    await garage.addSession(weekendId, { order: 0, lapsRun: 8 });
    const featureId = await garage.addSession(weekendId, { order: 1 });
    const spareId = await garage.addPart({});
    await applyAction('remove');
    await applyAction('install', { vehicleId }, spareId);
    await garage.importLaps(featureId, 25);
    expect([await countLaps(), await countLaps(spareId)]).toEqual([8, 25]);
  });

  it('splits the day of each vehicle where the racer says a move happened', async () => {
    const backupId = await garage.addVehicle('Backup');
    const backupWeekendId = await garage.addWeekend(backupId, TODAY);
    await garage.addSession(weekendId, { order: 0, lapsRun: 1 });
    await garage.addSession(weekendId, { order: 1, lapsRun: 20 });
    await garage.addSession(backupWeekendId, { order: 0, lapsRun: 300 });
    await garage.addSession(backupWeekendId, { order: 1, lapsRun: 4_000 });
    await applyAction('move', { vehicleId: backupId, sourcePriorCount: 1, targetPriorCount: 1 });
    expect(await countLaps()).toBe(4_001);
  });

  it('counts the whole day of a backdated install', async () => {
    await garage.addSession(await garage.addWeekend(vehicleId, '2026-06-06'), { lapsRun: 8 });
    const spareId = await garage.addPart({});
    await applyAction('install', { vehicleId, date: '2026-06-06' }, spareId);
    expect(await countLaps(spareId)).toBe(8);
  });
});

describe('listPartWarnings', () => {
  it('lists only the worn parts of the vehicle, the most worn first', async () => {
    await garage.addSession(weekendId, { lapsRun: 90 });
    await garage.addPart({ vehicleId, name: 'Window net', expiryDate: '2026-01-01' });
    await garage.addPart({ vehicleId, name: 'Engine', lifeLaps: 1_000 });
    await garage.addPart({ name: 'Worn spare', usedLaps: 10, lifeLaps: 10 });
    const warnings = await listPartWarnings(database, vehicleId, TODAY);
    expect(warnings.map(({ part, gauge }) => [part.name, gauge.status])).toEqual([
      ['Window net', 'expired'],
      ['RR torsion bar', 'warning'],
    ]);
  });
});

describe('releaseVehicleParts', () => {
  it('turns an installed part into a spare with the same usage', async () => {
    await garage.importLaps(await garage.addSession(weekendId), 25);
    const { total } = (await loadDetail()).period;
    await deleteVehicle();
    expect(await loadDetail()).toMatchObject({ part: { vehicleId: null }, period: { total: { ...total, laps: 25 } } });
  });

  it('keeps the usage of a part that was removed earlier', async () => {
    await garage.addSession(weekendId, { lapsRun: 25 });
    await applyAction('remove');
    await deleteVehicle();
    expect(await countLaps()).toBe(25);
  });

  it('keeps the laps and heat cycles of a tire set', async () => {
    const tireSetId = await garage.addPart({ isTireSet: true });
    await garage.addSession(weekendId, { lapsRun: 25, tireSetId });
    await deleteVehicle();
    expect((await loadDetail(tireSetId)).period.total).toMatchObject({ laps: 25, heatCycles: 1 });
  });
});
