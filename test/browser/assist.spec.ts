import type { SetupValues } from '@crossweight/core/records/fields';
import { convertToStored } from '@crossweight/core/units/units';
import type { Page } from '@playwright/test';
import {
  buildBaseSetup,
  buildFeedback,
  buildFrozenSetup,
  buildSession,
  buildSessionSetup,
  buildVehicle,
  buildWeekend,
} from '../support/recordBuilders';
import { pullChanges } from '../support/syncApi';
import type { TestUser } from '../support/users';
import { getField } from './support/accountFlows';
import { expect, getScreen, pressButton, pressDialogButton, seedAccount, selectTab, test } from './support/fixtures';
import { expectHeading, getAdjustments } from './support/raceFlows';
import { getCell } from './support/sheetFlows';

const VALUES = { top_wing_setback: convertToStored(4, 'in'), wheel_spacing_rr: convertToStored(16, 'in') };
const UNAVAILABLE_MESSAGE = 'Assistant unavailable; your data is saved';

const vehicle = buildVehicle();
const baseSetup = buildBaseSetup(vehicle, { values: VALUES });
const weekend = buildWeekend(vehicle);
const session = buildSession(weekend, { type: 'heat', label: 'Heat' });

function seedRaceNight(account: TestUser, values: SetupValues = VALUES, entryChips = ['loose']) {
  return seedAccount(account, [
    vehicle,
    baseSetup,
    weekend,
    buildFrozenSetup(vehicle, weekend, values),
    session,
    buildSessionSetup(vehicle, session, values),
    buildFeedback(session, { entry: entryChips }),
  ]);
}

async function openAssist(page: Page, path = `session/${session.id}?tab=feedback`) {
  await expect(getScreen(page).getByText('Blue 360').first()).toBeVisible();
  await page.goto(`/app/${path}`);
  await pressButton(page, 'Ask Setup Assist');
  await expectHeading(page, 'Setup Assist');
}

function getCards(page: Page) {
  return page.getByRole('article');
}

async function fetchStoredRecords(account: TestUser, type: string) {
  const { changes } = await pullChanges(account);
  return changes.flatMap((change) => (change.type === type && 'data' in change ? [change.data] : []));
}

test('acceptance 7: assist suggestions', async ({ account, openDevice }) => {
  await seedRaceNight(account);
  const app = await openDevice(account);
  await openAssist(app);
  await expect(getScreen(app).getByText('Winged sprint car · 2 setup values · loose on entry')).toBeVisible();

  await pressButton(app, 'Get suggestions');

  await expect(getCards(app).first()).toContainText(/Move the top wing back.*4 → 6 in.*Why .+Expect .+/);
  await expect(getScreen(app).getByText('19 requests left today')).toBeVisible();
  await expect.poll(() => fetchStoredRecords(account, 'assistRequest')).toMatchObject([{ status: 'done' }]);
  expect((await fetchStoredRecords(account, 'setup')).map(({ values }) => values)).toEqual([VALUES, VALUES, VALUES]);
  await pressButton(app, 'Back');
  await selectTab(app, 'Setup');
  await expect(getCell(app, 'Top wing setback')).toHaveAccessibleName('Top wing setback, 4 in');
});

test('acceptance 8: assist offline', async ({ account, openDevice }) => {
  await seedRaceNight(account);
  const app = await openDevice(account);
  await openAssist(app);
  await app.context().setOffline(true);

  await pressButton(app, 'Get suggestions');

  await expect(getScreen(app).getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  await app.context().setOffline(false);
  await expect.poll(() => fetchStoredRecords(account, 'assistRequest')).toMatchObject([{ status: 'failed' }]);
  await pressButton(app, 'Retry');
  await expect(getCards(app).first()).toBeVisible();
  await expect(app.getByRole('button', { name: /^Heat · loose on entry.*Failed/ })).toBeVisible();
});

test('Apply fills a draft that is saved for the next session', async ({ account, openDevice }) => {
  await seedRaceNight(account);
  const app = await openDevice(account);
  await openAssist(app);
  await pressButton(app, 'Get suggestions');

  await getCards(app).first().getByRole('button', { name: 'Apply' }).click();

  await expect(getCell(app, 'Top wing setback')).toHaveAccessibleName('Top wing setback, 6 in, was 4');
  await pressButton(app, 'Save 1 change');
  await pressDialogButton(app, 'Save for next session');
  await expect(getAdjustments(app)).toHaveText([/4 → 6 in/]);
});

test('the tuning guide works offline', async ({ account, openDevice }) => {
  await seedRaceNight(account);
  const app = await openDevice(account);
  await openAssist(app);
  await app.context().setOffline(true);

  await pressButton(app, /^Tuning guide/);
  await pressButton(app, 'No side bite');

  await expect(getCards(app).first()).toContainText(/Move the RR in.*16 → 15 ½ in/);
});

test('a question from a setup sheet is narrowed by a follow-up chip', async ({ account, openDevice }) => {
  await seedRaceNight(account);
  const app = await openDevice(account);
  await openAssist(app, `setup/${vehicle.id}/${baseSetup.id}`);
  await getField(app, 'Your question').fill('It just feels wrong');
  await pressButton(app, 'Get suggestions');
  await expectHeading(app, 'What would you most like to improve?');
  await expect(getCards(app)).toHaveCount(0);

  await pressButton(app, 'Tight on entry');

  await expect(getCards(app).first()).toContainText('Move the top wing forward');
});

test('says what is missing and cannot send', async ({ account, openDevice }) => {
  await seedRaceNight(account, {}, []);
  const app = await openDevice(account);
  await openAssist(app);

  await expect(getScreen(app).getByText('Enter at least one setup value first.')).toBeVisible();
  await expect(getScreen(app).getByText('Record feedback for this session, or type a question.')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Get suggestions' })).toBeDisabled();
});

test('a request over the daily limit fails and says when more come', async ({ account, openDevice }) => {
  const context = { templateId: 'sprint_car', values: {}, units: 'metric', question: 'Loose' };
  await Promise.all(Array.from({ length: 20 }, () => account.api.post('/assist').send(context).expect(200)));
  await seedRaceNight(account);
  const app = await openDevice(account);
  await openAssist(app);

  await pressButton(app, 'Get suggestions');

  await expect(getScreen(app).getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  await expect(getScreen(app).getByText(/^No requests left today\. You get 20 more/)).toBeVisible();
});
