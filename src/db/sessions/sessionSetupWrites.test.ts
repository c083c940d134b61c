import { getTemplate } from '@crossweight/core/templates/templates';
import { listUndoneChanges } from '@crossweight/core/weekends/undoneChanges';
import { createRaceWeekend } from '../../../test/support/raceWeekend';
import { buildLapSet } from '../../../test/support/recordBuilders';
import { listRecords } from '../records';
import { updateSetup } from '../setups/baseSetups';
import { saveReadings, saveRunReport } from './runReportWrites';
import { saveAdjustmentNote, saveSessionSetup, saveSetupForNextSession } from './sessionSetupWrites';
import { addSession, moveSession } from './sessionWrites';

async function createFixture(sessionCount) {
  const fixture = await createRaceWeekend(sessionCount);
  const { runTransaction, sessionIds, loadTimeline } = fixture;
  const mapEntries = async (select) => (await loadTimeline()).entries.map(select);
  return {
    ...fixture,
    mapEntries,
    saveWingAngle: (index, angle) =>
      runTransaction((transaction) => saveSessionSetup(transaction, sessionIds[index], { top_wing_angle: angle })),
    saveLaps: (index) =>
      runTransaction((transaction) => transaction.saveRecords([buildLapSet({ id: sessionIds[index] }, [14_000])])),
    listWingAngles: () => mapEntries((entry) => entry.setup.values.top_wing_angle),
    listTransitions: () => mapEntries((entry) => entry.changes.map(({ from, to }) => [from, to])),
  };
}

describe('adjustments', () => {
  test('a changed value is the only adjustment of its session', async () => {
    const { saveWingAngle, listTransitions } = await createFixture(2);
    await saveWingAngle(1, 26);
    expect(await listTransitions()).toEqual([[], [[24, 26]]]);
  });

  test('the first session is compared with the base setup', async () => {
    const { saveWingAngle, listTransitions } = await createFixture(1);
    await saveWingAngle(0, 26);
    expect(await listTransitions()).toEqual([[[24, 26]]]);
  });

  test('editing the base setup creates no adjustment', async () => {
    const { runTransaction, baseSetup, listTransitions } = await createFixture(1);
    await runTransaction((transaction) => updateSetup(transaction, baseSetup.id, { top_wing_angle: 30 }));
    expect(await listTransitions()).toEqual([[]]);
  });

  test('deleting the base setup keeps the adjustments', async () => {
    const { runTransaction, baseSetup, saveWingAngle, listTransitions } = await createFixture(1);
    await saveWingAngle(0, 26);
    await runTransaction((transaction) => transaction.deleteRecord('setup', baseSetup.id));
    expect(await listTransitions()).toEqual([[[24, 26]]]);
  });

  test('a value for a blank field is first recorded, not changed', async () => {
    const { runTransaction, sessionIds, loadTimeline } = await createFixture(1);
    await runTransaction((transaction) => saveSessionSetup(transaction, sessionIds[0], { nose_wing_angle: 15 }));
    expect((await loadTimeline()).entries).toMatchObject([
      { changes: [], firstRecorded: [{ fieldKey: 'nose_wing_angle', to: 15 }] },
    ]);
  });

  test('deleting a session compares the next one with the one before', async () => {
    const { runTransaction, sessionIds, saveWingAngle, listTransitions } = await createFixture(3);
    await saveWingAngle(1, 26);
    await saveWingAngle(2, 28);
    await runTransaction((transaction) => transaction.deleteRecord('session', sessionIds[1]));
    expect(await listTransitions()).toEqual([[], [[24, 28]]]);
  });

  test('moving a session recomputes the adjustments', async () => {
    const { runTransaction, sessionIds, saveWingAngle, listTransitions } = await createFixture(2);
    await saveWingAngle(1, 26);
    await runTransaction((transaction) => moveSession(transaction, sessionIds[1], 'earlier'));
    expect(await listTransitions()).toEqual([[[24, 26]], [[26, 24]]]);
  });
});

describe('adjustment notes', () => {
  const wingNote = { fieldKey: 'top_wing_angle', fromValue: '24', toValue: '26', note: 'Track went slick' };

  test('a note outlives its difference', async () => {
    const { runTransaction, sessionIds, saveWingAngle, loadTimeline } = await createFixture(1);
    await saveWingAngle(0, 26);
    await runTransaction((transaction) => saveAdjustmentNote(transaction, { ...wingNote, sessionId: sessionIds[0] }));
    await saveWingAngle(0, 24);
    const [entry] = (await loadTimeline()).entries;
    expect(listUndoneChanges(getTemplate('sprint_car'), entry)).toMatchObject([
      { fieldKey: 'top_wing_angle', from: 24, to: 26 },
    ]);
  });

  test('clearing a note deletes its record', async () => {
    const { database, runTransaction, sessionIds } = await createFixture(1);
    await runTransaction((transaction) => saveAdjustmentNote(transaction, { ...wingNote, sessionId: sessionIds[0] }));
    await runTransaction((transaction) =>
      saveAdjustmentNote(transaction, { ...wingNote, sessionId: sessionIds[0], note: ' ' }),
    );
    expect(await listRecords(database, 'adjustment')).toEqual([]);
  });
});

describe('propagation', () => {
  test('a change reaches later sessions that have not run', async () => {
    const { saveWingAngle, listWingAngles } = await createFixture(3);
    await saveWingAngle(0, 26);
    expect(await listWingAngles()).toEqual([26, 26, 26]);
  });

  test('it stops at a session with a value of its own', async () => {
    const { saveWingAngle, listWingAngles } = await createFixture(3);
    await saveWingAngle(2, 30);
    await saveWingAngle(0, 26);
    expect(await listWingAngles()).toEqual([26, 26, 30]);
  });

  test('it stops at a session that has run', async () => {
    const { saveWingAngle, saveLaps, listWingAngles } = await createFixture(3);
    await saveLaps(1);
    await saveWingAngle(0, 26);
    expect(await listWingAngles()).toEqual([26, 24, 24]);
  });
});

describe('saveSetupForNextSession', () => {
  test.each([
    { name: 'adds a session when all have run', sessionCount: 1, runIndex: 0, expectedAngles: [24, 26] },
    { name: 'uses the session that has yet to run', sessionCount: 2, runIndex: 0, expectedAngles: [24, 26] },
    { name: 'skips to the session after the last run', sessionCount: 3, runIndex: 1, expectedAngles: [24, 24, 26] },
  ])('$name', async ({ sessionCount, runIndex, expectedAngles }) => {
    const { runTransaction, weekend, saveLaps, listWingAngles } = await createFixture(sessionCount);
    await saveLaps(runIndex);
    await runTransaction((transaction) => saveSetupForNextSession(transaction, weekend.id, { top_wing_angle: 26 }));
    expect(await listWingAngles()).toEqual(expectedAngles);
  });
});

test.each([
  [{ entry: ['loose'] }, true],
  [{ exitRating: 2 }, true],
  [{ lapsRun: 8 }, true],
  [{ bestLapMs: 13_912 }, true],
  [{ trackState: 'slick', startPosition: 4 }, false],
  [{ entry: [], text: ' ' }, false],
])('after saving %j, hasRun is %s', async (patch, expectedHasRun) => {
  const { runTransaction, sessionIds, mapEntries } = await createFixture(1);
  await runTransaction((transaction) => saveRunReport(transaction, sessionIds[0], patch));
  expect(await mapEntries((entry) => entry.hasRun)).toEqual([expectedHasRun]);
});

test('readings are not copied to the next session', async () => {
  const { runTransaction, weekend, sessionIds, mapEntries } = await createFixture(1);
  await runTransaction((transaction) => saveReadings(transaction, sessionIds[0], { hot_pressure_rr: 80 }));
  await runTransaction((transaction) => addSession(transaction, weekend.id));
  expect(await mapEntries((entry) => entry.session.readings)).toEqual([{ hot_pressure_rr: 80 }, {}]);
});
