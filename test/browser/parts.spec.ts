import type { RecordInput } from '@crossweight/core/records/recordTypes';
import type { Page } from '@playwright/test';
import { buildRecord, buildSession, buildSessionSetup, buildVehicle, buildWeekend } from '../support/recordBuilders';
import { getField } from './support/accountFlows';
import { expect, getScreen, pressButton, pressDialogButton, seedAccount, selectTab, test } from './support/fixtures';
import { addOfferedSession, expectHeading, selectRadio } from './support/raceFlows';

/** A weekend running today, with 5 laps run in hot laps and one installed part. */
function buildRaceNight(partFields: Partial<RecordInput<'part'>> = {}) {
  const vehicle = buildVehicle();
  const weekend = buildWeekend(vehicle, { status: 'active' });
  const session = buildSession(weekend, { label: 'Hot laps', lapsRun: 5 });
  const part = buildRecord('part', { name: 'RR torsion bar', vehicleId: vehicle.id, lifeLaps: 100, ...partFields });
  return [vehicle, weekend, session, buildSessionSetup(vehicle, session), part];
}

const getVehicleRow = (page: Page) => page.getByRole('button', { name: /Blue 360 Last session/ });
const getLife = (page: Page) => page.getByRole('group', { name: 'Life used' });

async function disconnectAfterFirstSync(page: Page): Promise<Page> {
  await expect(getVehicleRow(page)).toBeVisible();
  await page.context().setOffline(true);
  return page;
}

/** Starts and ends on the Garage. */
async function logSession(page: Page, label: string, lapsRun: number, tireSetName?: string) {
  await addOfferedSession(page, label);
  await selectTab(page, 'Feedback');
  await getField(page, 'Laps run').fill(String(lapsRun));
  if (tireSetName) await selectRadio(page, tireSetName);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function openPart(page: Page, name: RegExp) {
  await pressButton(page, 'Parts and spares');
  await expectHeading(page, 'Parts');
  await pressButton(page, name);
}

test('offline, a part warns at exactly 90% and expires at exactly 100%', async ({ account, openDevice }) => {
  await seedAccount(account, buildRaceNight({ usedLaps: 80 }));
  const page = await disconnectAfterFirstSync(await openDevice(account));

  await test.step('89 laps are fine', async () => {
    await logSession(page, 'Qualifying', 4);
    await getVehicleRow(page).click();
    await expect(page.getByRole('button', { name: 'RR torsion bar 89% 89 of 100 laps', exact: true })).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getVehicleRow(page)).not.toContainText('RR torsion bar');
  });

  await test.step('90 laps warn', async () => {
    await logSession(page, 'Heat', 1);
    await expect(getVehicleRow(page)).toContainText('RR torsion bar at 90% of life');
  });

  await test.step('100 laps expire, on Weekend detail too', async () => {
    await logSession(page, 'Feature', 10);
    await expect(getVehicleRow(page)).toContainText('RR torsion bar expired at 100% of life');
    await pressButton(page, /Cedar Ridge Speedway/);
    await pressButton(page, 'RR torsion bar expired at 100% of life');
    await expect(getLife(page)).toContainText(/Expired.*100 of 100 laps/);
  });

  await test.step('one tap schedules maintenance', async () => {
    await pressButton(page, 'Schedule maintenance');
    await pressButton(page, /^Maintenance scheduled/);
    await expectHeading(page, 'Service RR torsion bar on Blue 360');
  });
});

test('two devices that log offline agree on the usage of a part', async ({ account, openDevice }) => {
  await seedAccount(account, buildRaceNight({ usedLaps: 55 }));
  const phone = await disconnectAfterFirstSync(await openDevice(account));
  const tablet = await disconnectAfterFirstSync(await openDevice(account));
  await Promise.all([logSession(phone, 'Qualifying', 8), logSession(tablet, 'Qualifying', 25)]);

  await phone.context().setOffline(false);
  await selectTab(phone, 'Account');
  await expect(getScreen(phone)).toContainText('Up to date');
  await tablet.context().setOffline(false);
  await expect(getVehicleRow(tablet)).toContainText('RR torsion bar at 93% of life');
  await pressButton(phone, 'Sync now');
  await selectTab(phone, 'Garage');
  await expect(getVehicleRow(phone)).toContainText('RR torsion bar at 93% of life');
});

test('offline, a new tire set counts the session that picks it', async ({ account, openDevice }) => {
  await seedAccount(account, buildRaceNight());
  const page = await disconnectAfterFirstSync(await openDevice(account));
  await getVehicleRow(page).click();
  await pressButton(page, 'Add part');
  await selectTab(page, 'Tire set');
  await getField(page, 'Part name').fill('Set A');
  await getField(page, 'Life in heat cycles').fill('8');
  await pressButton(page, 'Save');
  await selectTab(page, 'Garage');

  await logSession(page, 'Qualifying', 3, 'Set A');
  await openPart(page, /Set A/);
  await expect(getLife(page)).toContainText('1 of 8 heat cycles');
  await expect(page.getByRole('group', { name: 'Laps' })).toHaveText('Laps3');
});

test('offline, a part keeps its usage through a move and a vehicle delete, until it is rebuilt', async ({
  account,
  openDevice,
}) => {
  await seedAccount(account, [...buildRaceNight(), buildVehicle({ name: 'Backup car' })]);
  const page = await disconnectAfterFirstSync(await openDevice(account));
  await getVehicleRow(page).click();
  await pressButton(page, /^RR torsion bar/);
  await pressButton(page, 'Add usage');
  await getField(page, 'Laps').fill('20');
  await pressButton(page, 'Save');
  await pressButton(page, 'Move');
  await expect(page.getByRole('radio', { name: 'After Hot laps' })).toBeChecked();
  await pressButton(page, 'Move part');
  await expect(getLife(page)).toContainText('25 of 100 laps');

  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressDialogButton(page, 'Delete vehicle');
  await pressDialogButton(page, 'Delete vehicle');
  await openPart(page, /Backup car RR torsion bar/);
  await expect(getLife(page)).toContainText('25 of 100 laps');

  await pressButton(page, 'Rebuilt');
  await pressButton(page, 'Mark as rebuilt');
  await expect(getLife(page).getByText('0 of 100 laps', { exact: true })).toBeVisible();
  await expect(getScreen(page)).toContainText(/HistoryRebuilt[^·]*· 25 laps/);
});
