import { addDays } from '@crossweight/core/dates/calendarDates';
import type { Page } from '@playwright/test';
import { buildLapSet, buildSession, buildSessionSetup, buildVehicle, buildWeekend } from '../support/recordBuilders';
import { getField } from './support/accountFlows';
import { expect, getScreen, pressButton, pressDialogButton, seedAccount, selectTab, test } from './support/fixtures';
import { addOfferedSession, expectHeading, selectRadio } from './support/raceFlows';

function buildRaceNight() {
  const vehicle = buildVehicle();
  const weekend = buildWeekend(vehicle, { status: 'active' });
  const sessions = ['Hot laps', 'Heat'].map((label, index) => buildSession(weekend, { label, order: index + 1 }));
  return [
    vehicle,
    weekend,
    ...sessions,
    ...sessions.map((session) => buildSessionSetup(vehicle, session)),
    buildLapSet(sessions[0], [14_100, 13_912]),
  ];
}

function getSessionMenus(page: Page) {
  return page.getByRole('button', { name: /^Actions for/ });
}

function getRacingNowCard(page: Page) {
  return page.getByRole('group', { name: /^Racing now/ });
}

for (const { timezoneId, offset } of [
  { timezoneId: 'Pacific/Honolulu', offset: '-10:00' },
  { timezoneId: 'Pacific/Tongatapu', offset: '+13:00' },
]) {
  test(`weekend dates and status are right in UTC${offset}`, async ({ account, openDevice }) => {
    await seedAccount(account, [buildVehicle()]);
    const app = await openDevice(account, { timezoneId });
    async function openAt(localTime: string, url: string) {
      await app.clock.setSystemTime(new Date(`2026-06-${localTime}${offset}`));
      await app.goto(url);
    }

    await openAt('12T00:30', '/app/weekends/weekend-form');
    await expect(app.getByLabel('Start date')).toHaveValue('2026-06-12');
    await getField(app, 'Track').fill('Cedar Ridge');
    await app.getByLabel('End date').fill('2026-06-13');
    await pressButton(app, 'Save');
    await expect(getScreen(app)).toContainText(/Jun 12 – 13.*Planned/);
    const weekendUrl = app.url();
    await addOfferedSession(app, 'Hot laps');

    await openAt('13T23:30', weekendUrl);
    await expect(getScreen(app)).toContainText(/Jun 12 – 13.*Active.*Fri, Jun 12/);

    await openAt('14T00:30', weekendUrl);
    await expect(getScreen(app)).toContainText('Completed');
    await selectTab(app, 'Garage');
    await expect(getRacingNowCard(app)).toBeVisible();

    await openAt('14T12:30', '/app/');
    await expect(getScreen(app)).toContainText('Last session Jun 12');
    await expect(getRacingNowCard(app)).toHaveCount(0);
  });
}

test.describe('on Weekend detail', () => {
  test.beforeEach(({ account }) => seedAccount(account, buildRaceNight()));
  test.beforeEach(({ app }) => pressButton(app, /^Racing now/));

  test('a session can be moved', async ({ app }) => {
    await pressButton(app, 'Actions for Heat');
    await pressDialogButton(app, 'Move earlier');
    await expect(getSessionMenus(app).first()).toHaveAccessibleName('Actions for Heat');
  });

  test('a session can be renamed', async ({ app }) => {
    await pressButton(app, 'Actions for Heat');
    await pressDialogButton(app, 'Edit session');
    await selectRadio(app, 'B-main');
    await pressDialogButton(app, 'Save');
    await expect(getSessionMenus(app).last()).toHaveAccessibleName('Actions for B-main');
  });

  test('a session can be deleted', async ({ app }) => {
    await pressButton(app, 'Actions for Hot laps');
    await pressDialogButton(app, 'Delete session');
    await pressDialogButton(app, 'Delete session');
    await expect(getSessionMenus(app)).toHaveCount(1);
  });

  test('race-day notes reach a second device', async ({ app, account, openDevice }) => {
    await getField(app, 'Race-day notes').fill('Pill 14, pit by the scales');
    await pressButton(app, 'Save notes');
    await app.waitForResponse('**/sync/push');
    const laptop = await openDevice(account);
    await pressButton(laptop, /^Racing now/);
    await expect(getField(laptop, 'Race-day notes')).toHaveValue('Pill 14, pit by the scales');
  });

  test('"Mark done" completes the weekend and ends "Racing now"', async ({ app }) => {
    await pressButton(app, 'More actions');
    await pressDialogButton(app, 'Mark done');
    await expect(getScreen(app)).toContainText('Completed');
    await pressButton(app, 'Back');
    await expectHeading(app, 'Garage');
    await expect(getRacingNowCard(app)).toHaveCount(0);
  });
});

test.describe('deleting a vehicle', () => {
  test.beforeEach(({ account }) => seedAccount(account, buildRaceNight()));
  test.beforeEach(async ({ app }) => {
    await pressButton(app, /Winged sprint car/);
    await pressButton(app, 'More actions');
    await pressDialogButton(app, 'Delete vehicle');
    await expect(app.getByRole('dialog')).toContainText('1 weekend, 2 sessions and 2 laps');
  });

  test('deletes its weekends', async ({ app }) => {
    await pressDialogButton(app, 'Delete vehicle');
    await expectHeading(app, 'Add your first vehicle');
    await selectTab(app, 'Weekends');
    await expectHeading(app, 'No race weekends yet');
  });

  test('can archive it instead', async ({ app }) => {
    await pressDialogButton(app, 'Archive instead');
    await expectHeading(app, 'Archived');
  });
});

test('one form enters two vehicles, and the session header switches between them', async ({ account, openDevice }) => {
  await seedAccount(account, [
    buildVehicle({ name: 'Senior', templateId: 'kart_two_stroke' }),
    buildVehicle({ name: 'Junior', templateId: 'kart_four_stroke' }),
  ]);
  const app = await openDevice(account);
  await selectTab(app, 'Weekends');
  await pressButton(app, 'Add weekend');
  await getField(app, 'Track').fill('Lakeside');
  await app.getByRole('checkbox', { name: 'Senior' }).click();
  await app.getByRole('checkbox', { name: 'Junior' }).click();
  await pressButton(app, 'Save');
  await addOfferedSession(app, 'Practice');
  for (const name of ['Junior', 'Senior']) {
    await selectRadio(app, name);
    await expect(getScreen(app)).toContainText(`Lakeside · ${name}`);
  }
});

test('weekends filter by vehicle and season', async ({ account, openDevice }) => {
  const [sprintCar, kart] = [buildVehicle(), buildVehicle({ name: 'Club kart' })];
  await seedAccount(account, [
    sprintCar,
    kart,
    buildWeekend(sprintCar, { track: 'Cedar Speedway', startDate: '2025-06-14' }),
    buildWeekend(kart, { track: 'Lakeside Speedway', startDate: '2025-07-05' }),
    buildWeekend(kart, { track: 'Pine Speedway', startDate: '2024-07-06' }),
  ]);
  const app = await openDevice(account);
  const cards = app.getByRole('button', { name: /Speedway/ });
  await selectTab(app, 'Weekends');
  await pressButton(app, 'All vehicles');
  await pressDialogButton(app, 'Club kart');
  await expect(cards).toHaveText([/Lakeside/, /Pine/]);
  await pressButton(app, 'All seasons');
  await pressDialogButton(app, '2024');
  await expect(cards).toHaveText([/Pine/]);
});

test('scrolling the list reaches the oldest of 70 weekends', async ({ account, openDevice }) => {
  const vehicle = buildVehicle();
  const weekends = Array.from({ length: 70 }, (_, index) =>
    buildWeekend(vehicle, { track: `Round ${index + 1}`, startDate: addDays('2024-01-06', 7 * index) }),
  );
  await seedAccount(account, [vehicle, ...weekends]);
  const app = await openDevice(account);
  await selectTab(app, 'Weekends');
  await app.getByText('Round 70').hover();
  await expect(async () => {
    await app.mouse.wheel(0, 2_000);
    await expect(app.getByText('Round 1', { exact: true })).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [50] });
});
