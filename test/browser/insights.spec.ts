import { convertToStored } from '@crossweight/core/units/units';
import type { Page } from '@playwright/test';
import { buildRacedWeekend } from '../support/racedWeekend';
import { buildBaseSetup, buildVehicle } from '../support/recordBuilders';
import { expectVehicle, getField } from './support/accountFlows';
import {
  expect,
  getScreen,
  pressButton,
  pressDialogButton,
  seedAccount,
  selectTab,
  test as base,
} from './support/fixtures';
import { expectHeading } from './support/raceFlows';
import { getCell } from './support/sheetFlows';

const LAST_YEAR = new Date().getFullYear() - 1;
const HTML_NOTE = '<img src=x> <b>Wing</b> back & less stagger';

function buildValues(pressurePsi: number, circumferenceInches = 91) {
  return {
    cold_pressure_rr: convertToStored(pressurePsi, 'psi'),
    tire_circumference_lr: convertToStored(circumferenceInches, 'in'),
    tire_circumference_rr: convertToStored(105, 'in'),
  };
}

const vehicle = buildVehicle();
const otherVehicle = buildVehicle({ name: 'Red 410' });
const records = [
  vehicle,
  otherVehicle,
  buildBaseSetup(otherVehicle, { name: 'Half mile', values: buildValues(12) }),
  ...buildRacedWeekend(vehicle, { track: 'cedar ridge  speedway', startDate: `${LAST_YEAR - 1}-06-12` }, [
    { label: 'Dash', trackState: 'tacky', bestLapMs: 13_500, values: buildValues(11) },
  ]).records,
  ...buildRacedWeekend(vehicle, { startDate: `${LAST_YEAR}-06-12` }, [
    {
      type: 'qualifying',
      trackState: 'tacky',
      lapTimesMs: [14_300, 14_126],
      values: buildValues(9.5),
      feedback: { exitRating: 2 },
    },
    {
      type: 'heat',
      trackState: 'tacky',
      lapTimesMs: [14_000, 13_912],
      values: buildValues(8.5, 92.5),
      feedback: { exitRating: 4 },
    },
    { type: 'feature', trackState: 'slick', bestLapMs: 14_540, values: buildValues(7, 92.5) },
  ]).records,
];

/** Every test in this file runs offline. */
const test = base.extend({
  async app({ account, openDevice }, provide) {
    await seedAccount(account, records);
    const page = await openDevice(account);
    await expectVehicle(page, 'Blue 360');
    await page.context().setOffline(true);
    await provide(page);
  },
});

async function openEventReview(page: Page) {
  await pressButton(page, 'Track book');
  await pressButton(page, /^Cedar Ridge Speedway/);
  await pressButton(page, new RegExp(`^Jun 12, ${LAST_YEAR}`));
}

function getGroup(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

test("last year's best setup at a track is 3 taps from the Garage", async ({ app }) => {
  const tapCounter = await app.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  await pressButton(app, 'Track book');
  await pressButton(app, /^Cedar Ridge Speedway/);
  await pressButton(app, new RegExp(`^Best of ${LAST_YEAR}`));
  await expect(getCell(app, 'RR cold pressure')).toHaveAccessibleName(/8\.5 psi/);
  expect(await tapCounter.jsonValue()).toEqual({ count: 3 });
});

test('a note that holds HTML stays text on screen and in print', async ({ app }) => {
  await openEventReview(app);
  await pressButton(app, /^What worked/i);
  await getField(app, 'Note for next time').fill(HTML_NOTE);
  await pressDialogButton(app, 'Save');
  await expect(getScreen(app).getByText(HTML_NOTE)).toBeVisible();

  await pressButton(app, 'Print or save as PDF');
  const printedPage = app.frameLocator('iframe');
  await expect(printedPage.locator('p').last()).toHaveText(HTML_NOTE);
  await expect(printedPage.locator('img')).toHaveCount(0);
});

test('Event review colours a gap only where the track state was the same', async ({ app }) => {
  await openEventReview(app);
  const getColor = (text: string) =>
    getScreen(app)
      .getByText(text)
      .evaluate((element) => getComputedStyle(element).color);
  const mutedColor = await getColor('A gray gap');
  expect(await getColor('+0.628')).toBe(mutedColor);
  expect(await getColor('−0.214')).not.toBe(mutedColor);
});

test('Keep as base setup copies the session that is picked', async ({ app }) => {
  await openEventReview(app);
  await pressButton(app, 'Keep as base setup');
  await pressDialogButton(app, /^Heat/);
  await pressButton(app, 'Open');
  await expect(getCell(app, 'RR cold pressure')).toHaveAccessibleName('RR cold pressure, 8.5 psi');
});

test('Compare shows deltas, calculated numbers, ratings and both lap charts', async ({ app }) => {
  await openEventReview(app);
  await pressButton(app, 'Compare');
  await expect(app.getByRole('tab', { name: 'Differences · 2' })).toBeVisible();
  await expect(getGroup(app, 'RR cold pressure')).toContainText('−1 psi');
  await expect(getGroup(app, 'Rear stagger')).toContainText('−1 ½ in');
  await expect(getGroup(app, 'Exit')).toContainText('2 → 4');
  await expect(app.getByRole('img', { name: /Heat.*13\.912.*Qualifying.*14\.126/ })).toBeVisible();
  await expect(getGroup(app, 'RR circumference')).toHaveCount(0);
  await selectTab(app, 'All fields');
  await expect(getGroup(app, 'RR circumference')).toContainText('105 in');
});

test("Compare takes another vehicle's setup and swaps sides", async ({ app }) => {
  await openEventReview(app);
  await pressButton(app, 'Compare');
  await pressButton(app, /^Heat Jun 12/);
  await app.getByRole('radio', { name: 'Red 410' }).click();
  await pressDialogButton(app, /^Half mile/);
  await expect(getGroup(app, 'RR cold pressure')).toContainText('+2.5 psi');
  await pressButton(app, 'Swap sides');
  await expect(getGroup(app, 'RR cold pressure')).toContainText('−2.5 psi');
});

test.describe('Last time here', () => {
  test.beforeEach(async ({ app }) => {
    await pressButton(app, /Blue 360/);
    await pressButton(app, 'Start racing');
    await getField(app, 'Track').fill('RIDGE');
    await getGroup(app, 'Your tracks').getByRole('button').click();
    await app.getByRole('checkbox', { name: 'Start from the Heat setup' }).check();
  });

  test('starts the weekend from that setup', async ({ app }) => {
    await pressButton(app, 'Start');
    await expect(getCell(app, 'RR cold pressure')).toHaveAccessibleName('RR cold pressure, 8.5 psi');
  });

  test('drops its selection when the track changes', async ({ app }) => {
    await getField(app, 'Track').fill('Millbrook');
    await expect(getGroup(app, 'Last time here')).toHaveCount(0);
    await pressButton(app, 'Start');
    await expect(getCell(app, 'RR cold pressure')).toHaveAccessibleName('RR cold pressure, 7 psi');
  });
});

test("search finds a track's slick session, whose cell opens the field's history", async ({ app }) => {
  await pressButton(app, 'Search');
  await app.getByRole('searchbox').fill('cedar SLICK');
  await pressButton(app, /^Feature · Cedar Ridge Speedway/);
  await getCell(app, 'RR cold pressure').click();
  await pressButton(app, 'History');
  await expectHeading(app, 'RR cold pressure');
  await expect(app.getByRole('button', { name: /^[\d.]+ psi/ })).toHaveText([
    /^7 psi.*Slick/,
    /^8\.5 psi.*Rated 4/,
    /^9\.5 psi/,
    /^11 psi/,
  ]);
});
