import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { readFile } from 'node:fs/promises';
import { getChromiumLaunchOptions } from '../support/chromium';
import { buildRecord, buildVehicle, buildWeekend } from '../support/recordBuilders';
import { expect, getScreen, pressButton, pressDialogButton, seedAccount, selectTab, test } from './support/fixtures';
import { expectHeading, selectRadio } from './support/raceFlows';

declare global {
  interface Window {
    shownNotifications: Notification[];
  }
}

test.use({ launchOptions: getChromiumLaunchOptions({ needsFullBrowser: true }) });

const CHICAGO = { timezoneId: 'America/Chicago' };
/** Daylight saving starts on March 8. */
const NOW = '2026-03-02T12:00:00-06:00';

function buildRace(title = 'Points race') {
  const date = '2026-03-07T19:00:00-06:00';
  return buildRecord('scheduleEvent', { title, type: 'race', track: 'Cedar Ridge', date, reminderMinutes: 60 });
}

async function openSchedule(page: Page): Promise<Page> {
  await page.clock.install({ time: NOW });
  await selectTab(page, 'Schedule');
  return page;
}

const getRaces = (page: Page) => page.getByRole('button', { name: /Points race/ });
const fillField = (page: Page, label: string, text: string) =>
  getScreen(page).getByLabel(label, { exact: true }).fill(text);

async function startNewRace(page: Page) {
  await page.getByRole('checkbox', { name: 'Sat, Mar 7' }).click();
  await pressButton(page, 'Add event');
  await fillField(page, 'Title', 'Points race');
}

test('offline, a weekly race is added, edited and deleted', async ({ account, openDevice }) => {
  const page = await openSchedule(await openDevice(account, CHICAGO));
  await page.context().setOffline(true);

  await test.step('it stays at 7 pm across the daylight-saving change', async () => {
    await startNewRace(page);
    await selectRadio(page, 'Weekly');
    await fillField(page, 'Repeat until', '2026-03-21');
    await pressButton(page, 'Save');
    await expect(getRaces(page)).toHaveText([/Sat7.*7:00 PM/, /Sat14.*7:00 PM/, /Sat21.*7:00 PM/]);
  });

  await test.step('an edit applies to the following events', async () => {
    await getRaces(page).filter({ hasText: 'Sat14' }).click();
    await pressButton(page, 'More actions');
    await pressDialogButton(page, 'Edit event');
    await fillField(page, 'Time', '18:30');
    await pressButton(page, 'Save');
    await pressDialogButton(page, 'This and the next one');
    await expect(getScreen(page).getByRole('group', { name: 'Time' })).toContainText('6:30 PM');
  });

  await test.step('a delete removes one event', async () => {
    await pressButton(page, 'More actions');
    await pressDialogButton(page, 'Delete event');
    await pressDialogButton(page, 'This event only');
    await expect(getRaces(page)).toHaveText([/Sat7.*7:00 PM/, /Sat21.*6:30 PM/]);
  });
});

test('offline, a race starts its weekend and then opens it', async ({ account, openDevice }) => {
  await seedAccount(account, [buildVehicle(), buildRace()]);
  const page = await openSchedule(await openDevice(account, CHICAGO));
  await getRaces(page).click();
  await page.context().setOffline(true);

  await pressButton(page, 'Start weekend');
  await pressButton(page, 'Save');
  await expectHeading(page, 'Cedar Ridge');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open weekend');
  await expectHeading(page, 'Cedar Ridge');
});

test('offline, the season exports as a calendar file', async ({ account, openDevice }) => {
  const title = 'Heats, B-main; feature\nGates at 4';
  const vehicle = buildVehicle();
  await seedAccount(account, [vehicle, buildWeekend(vehicle, { startDate: '2026-03-20' }), buildRace(title)]);
  const page = await openSchedule(await openDevice(account, CHICAGO));
  await expect(page.getByRole('button', { name: /Race weekend Cedar Ridge Speedway/ })).toBeVisible();
  await page.context().setOffline(true);

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export the 2026 season')]);
  const events = ICAL.Component.fromString(await readFile(await download.path(), 'utf8')).getAllSubcomponents('vevent');
  expect(
    events.map((event) => [event.getFirstPropertyValue('summary'), event.getAllSubcomponents('valarm').length]),
  ).toEqual([
    [title, 1],
    ['Cedar Ridge Speedway · Blue 360', 0],
  ]);
});

test('with notifications denied, the reminder is saved and a banner says that alerts are off', async ({
  account,
  openDevice,
}) => {
  const page = await openSchedule(await openDevice(account, { ...CHICAGO, permissions: [] }));
  await startNewRace(page);
  await selectRadio(page, '1 day before');
  await pressButton(page, 'Save');

  await expect(getScreen(page).getByRole('alert')).toContainText('Alerts are off');
  await getRaces(page).click();
  await expect(getScreen(page)).toContainText('1 day before');
});

test('a synced event rings in an open browser, and a click opens it', async ({ account, openDevice }) => {
  await seedAccount(account, [buildRace()]);
  const page = await openSchedule(await openDevice(account, { ...CHICAGO, permissions: ['notifications'] }));
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        window.shownNotifications.push(this);
      }
    };
  });
  await page.reload();
  await expect(getScreen(page)).toContainText('This browser rings only while Crossweight is open');
  await selectTab(page, 'Garage');

  await page.clock.setSystemTime('2026-03-07T17:59:00-06:00');
  await page.clock.fastForward('01:00');
  const shown = await page.evaluate(() => window.shownNotifications.map(({ title, body }) => [title, body]));
  expect(shown).toEqual([['Points race', 'Race · Sat, Mar 7 · 7:00 PM · Cedar Ridge']]);

  await page.evaluate(() => window.shownNotifications[0]!.dispatchEvent(new Event('click')));
  await expectHeading(page, 'Points race');
});
