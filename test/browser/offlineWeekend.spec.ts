import { generateEmail } from '../support/users';
import { getField, submitRegistration, submitSignIn } from './support/accountFlows';
import { expect, getScreen, pressButton, selectTab, test } from './support/fixtures';
import { addOfferedSession, addVehicle, expectHeading, getAdjustments, ratePhase } from './support/raceFlows';
import { typeIntoCell } from './support/sheetFlows';
import { getTimingFixture, uploadFile } from './support/timingFlows';

test.use({ serviceWorkers: 'allow' });

test('a weekend logged offline survives a reload and reaches a second device', async ({
  page,
  context,
  openDevice,
}) => {
  const expectedSummary = /Qualifying13.900RR cold pressure 9.5 → 8.5 psiloose on exit/;
  await page.goto('/');
  const email = generateEmail();
  await submitRegistration(page, email);
  await expectHeading(page, 'Garage');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);

  await test.step('add a sprint car and its base setup', async () => {
    await addVehicle(page, 'Blue 360', 'Dirt oval', 'Winged sprint car');
    await pressButton(page, 'New base setup');
    await typeIntoCell(page, 'RR cold pressure', '9 1/2');
    await pressButton(page, /^Save/);
    await expect(page.getByText('Setup saved')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('plan a weekend and add two sessions', async () => {
    await pressButton(page, 'Plan weekend');
    await getField(page, 'Track').fill('Cedar Ridge');
    await pressButton(page, 'Save');
    await addOfferedSession(page, 'Hot laps');
    await pressButton(page, 'Back');
    await addOfferedSession(page, 'Qualifying');
  });

  await test.step('log a change, feedback and laps', async () => {
    await typeIntoCell(page, 'RR cold pressure', '8.5');
    await pressButton(page, 'Save 1 change');
    await expect(getAdjustments(page)).toHaveCount(1);
    await selectTab(page, 'Feedback');
    await ratePhase(page, 'Exit', 'Loose', 2);
    await pressButton(page, 'Save');
    await selectTab(page, 'Timing');
    await uploadFile(page, /^Import file/, getTimingFixture('samples/plain.csv'));
    await pressButton(page, 'Save 10 laps');
    await expect(page.getByRole('img', { name: /^Lap chart/ })).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page).toHaveURL(/\/weekend\//);
  });

  await page.reload();
  await expect(getScreen(page)).toContainText(expectedSummary);

  await context.setOffline(false);
  const laptop = await openDevice(null);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await selectTab(page, 'Account');
  await expect(getScreen(page)).toContainText('Up to date');
  await submitSignIn(laptop, email);
  await pressButton(laptop, /^Racing now/);
  await expect(getScreen(laptop)).toContainText(expectedSummary);
});
