import type { Page } from '@playwright/test';
import {
  buildFeedback,
  buildFrozenSetup,
  buildSession,
  buildSessionSetup,
  buildVehicle,
  buildWeekend,
} from '../support/recordBuilders';
import { generateEmail } from '../support/users';
import { getField, submitRegistration } from './support/accountFlows';
import {
  test as base,
  expect,
  getScreen,
  pressButton,
  pressDialogButton,
  seedAccount,
  selectTab,
} from './support/fixtures';
import {
  addOfferedSession,
  addVehicle,
  expectHeading,
  getAdjustments,
  ratePhase,
  selectRadio,
  startRacing,
} from './support/raceFlows';
import { getCell, typeIntoCell } from './support/sheetFlows';
import { convertToStored } from '@crossweight/core/units/units';

const values = { cold_pressure_rr: convertToStored(13, 'psi'), spring_rate_rr: convertToStored(200, 'lb/in') };

/** `app` is on the Garage, with a running weekend whose hot laps have feedback. */
const test = base.extend({
  async app({ account, openDevice }, provide) {
    const vehicle = buildVehicle({ templateId: 'dirt_modified' });
    const weekend = buildWeekend(vehicle, { status: 'active' });
    const session = buildSession(weekend, { label: 'Hot laps', date: weekend.data.startDate });
    await seedAccount(account, [
      vehicle,
      weekend,
      session,
      buildFrozenSetup(vehicle, weekend, values),
      buildSessionSetup(vehicle, session, values),
      buildFeedback(session, { entry: ['loose'] }),
    ]);
    await provide(await openDevice(account));
  },
});

/** Returns a function that reads how many taps the page has received since. */
async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

async function lowerRightRearPressure(page: Page) {
  await getCell(page, 'RR cold pressure').click();
  await pressButton(page, /^Decrease/);
  await pressButton(page, 'Save 1 change');
}

test('acceptance 4: automatic adjustments', async ({ app }) => {
  await addOfferedSession(app, 'Qualifying');
  await selectTab(app, 'Springs');
  await typeIntoCell(app, 'RR spring rate', '225');
  await pressButton(app, 'Save 1 change');
  await expect(getAdjustments(app)).toHaveText([/RR spring rate200 → 225 lb\/in/]);
});

test('a run is logged in 5 taps and its feedback in 8 more', async ({ app }) => {
  const readTapCount = await startTapCounter(app);
  await addOfferedSession(app, 'Qualifying');
  await lowerRightRearPressure(app);
  await expect(getAdjustments(app)).toHaveCount(1);
  expect(await readTapCount()).toBe(5);

  await selectTab(app, 'Feedback');
  await ratePhase(app, 'Entry', 'Good', 4);
  await ratePhase(app, 'Middle', 'Tight', 3);
  await ratePhase(app, 'Exit', 'Loose', 2);
  await pressButton(app, 'Save');
  expect(await readTapCount()).toBe(5 + 8);

  await pressButton(app, 'More actions');
  await pressDialogButton(app, 'Open weekend');
  await expect(getScreen(app).getByText('good on entry · tight in the middle · loose on exit')).toBeVisible();
});

test('a new account saves its first session value within 14 taps', async ({ page }) => {
  // `fill` focuses the e-mail and password fields without a tap.
  const uncountedTapCount = 2;
  await page.goto('/app/');
  const readTapCount = await startTapCounter(page);
  await submitRegistration(page, generateEmail());
  await addVehicle(page, 'Blue 360', 'Dirt oval', 'Winged sprint car');
  await startRacing(page, 'Cedar Ridge');
  await getCell(page, 'RR cold pressure').click();
  await getField(page, 'RR cold pressure').click();
  await page.keyboard.type('9.5');
  await pressButton(page, 'Save 1 change');
  expect((await readTapCount()) + uncountedTapCount).toBeLessThanOrEqual(14);
  await selectTab(page, /^Changed/);
  await expect(page.getByRole('list', { name: 'First recorded' })).toContainText('RR cold pressure9.5 psi');
});

test('"Save for next session" adds a session with the change', async ({ app }) => {
  await pressButton(app, /Last run/);
  await lowerRightRearPressure(app);
  await pressDialogButton(app, 'Save for next session');
  await expectHeading(app, 'Qualifying');
  await expect(getAdjustments(app)).toHaveText([/13 → 12.5 psi/]);
});

test('"Correct this run" changes the session itself', async ({ app }) => {
  await pressButton(app, /Last run/);
  await lowerRightRearPressure(app);
  await pressDialogButton(app, 'Correct this run');
  await expect(getAdjustments(app)).toHaveText([/13 → 12.5 psi/]);
  await expectHeading(app, 'Hot laps');
});

test('an adjustment takes a note', async ({ app }) => {
  await addOfferedSession(app, 'Qualifying');
  await lowerRightRearPressure(app);
  await pressButton(app, /Add note/);
  await getField(app, 'Note').fill('More side bite');
  await pressDialogButton(app, 'Save note');
  await expect(getAdjustments(app)).toHaveText([/More side bite/]);
});

test('unsaved feedback survives leaving the session and a reload', async ({ app }) => {
  await pressButton(app, /Last run/);
  await selectTab(app, 'Feedback');
  await selectRadio(app, 'Slick');
  await getField(app, 'Driver notes').fill('Had to wait on it');
  await selectTab(app, 'Timing');
  await expect(app.getByRole('button', { name: 'Upload timing' })).toBeVisible();
  await selectTab(app, 'Feedback Not saved');
  await expect(getField(app, 'Driver notes')).toHaveValue('Had to wait on it');
  await app.reload();
  await expect(getField(app, 'Driver notes')).toHaveValue('Had to wait on it');
  await expect(app.getByRole('radio', { name: 'Slick' })).toBeChecked();
});

test('an invalid temperature shows its error beside the field', async ({ app }) => {
  await pressButton(app, /Last run/);
  await selectTab(app, 'Feedback');
  await getField(app, 'Air temp').fill('720');
  await pressButton(app, 'Save');
  await expect(app.getByRole('alert')).toHaveText(/58 to 212 °F/);
  await expect(getField(app, 'Air temp')).toBeFocused();
});

test('a hot pressure reading gives the pressure gain', async ({ app }) => {
  await pressButton(app, /Last run/);
  await selectTab(app, 'Feedback');
  await pressButton(app, /^Readings/);
  await typeIntoCell(app, 'RR hot pressure', '16');
  await pressButton(app, 'Save 1 change');
  await expect(getScreen(app).getByLabel(/^RR pressure gain, 3 psi/)).toBeVisible();
  await pressButton(app, 'Back');
  await expect(app.getByRole('button', { name: /^Readings/ })).toContainText('1 recorded');
});

test('an unsaved setup change is marked on its tab, on the Garage and when adding a session', async ({ app }) => {
  await pressButton(app, /Last run/);
  await typeIntoCell(app, 'RR cold pressure', '11');
  await selectTab(app, 'Feedback');
  await expect(app.getByRole('tab', { name: 'Setup Not saved' })).toBeVisible();
  await pressButton(app, 'Back');
  await expect(getScreen(app)).toContainText('Not saved: Setup');
  await pressButton(app, 'Add session');
  await expect(app.getByRole('dialog')).toContainText('Hot laps has setup changes that aren’t saved');
});
