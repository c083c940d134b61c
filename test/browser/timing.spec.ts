import { readFileSync } from 'node:fs';
import { getField } from './support/accountFlows';
import { expect, getScreen, pressButton, pressDialogButton, selectTab } from './support/fixtures';
import { buildTextFile, getMetric, getTimingFixture, listServerRecords, test, uploadFile } from './support/timingFlows';

const IMPORT_FILE = /^Import file/;
const PLAIN_CSV = getTimingFixture('samples/plain.csv');

test('acceptance 5: CSV import', async ({ account, openTimingTab }) => {
  const page = await openTimingTab();

  await uploadFile(page, IMPORT_FILE, PLAIN_CSV);
  await pressButton(page, 'Save 10 laps');

  await expect(getMetric(page, 'Best lap')).toContainText('13.900−0.226 vs Qualifying');
  await expect(getMetric(page, 'Average')).toContainText('14.127');
  await expect(getScreen(page).getByText('Lap 6 (27.800) is left out of the average.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Lap chart · 10 laps, best 13.900 on lap 5' })).toBeVisible();
  await expect
    .poll(() => listServerRecords(account, 'lapSet'))
    .toMatchObject([{ laps: Array(10).fill({ source: 'csv' }) }]);
});

test('a file imported offline is saved at once, and its original can later be opened elsewhere', async ({
  account,
  openDevice,
  openTimingTab,
}) => {
  const page = await openTimingTab();
  await page.context().setOffline(true);
  await uploadFile(page, IMPORT_FILE, PLAIN_CSV);
  await pressButton(page, 'Save 10 laps');
  await expect(getMetric(page, 'Laps')).toContainText('10');

  const response = page.waitForResponse('**/timing-uploads');
  await page.context().setOffline(false);
  const { id } = await (await response).json();
  const laptop = await openDevice(account);
  await laptop.goto(`/app/upload/${id}`);
  const download = laptop.waitForEvent('download');
  await pressButton(laptop, 'Open original');

  expect(readFileSync(await (await download).path())).toEqual(readFileSync(PLAIN_CSV));
});

test("the vehicle's number preselects the competitor, and another can be picked", async ({ openTimingTab }) => {
  const page = await openTimingTab({ carNumber: '7X' });
  await uploadFile(page, IMPORT_FILE, getTimingFixture('samples/orbits-lap-times.csv'));
  await expect(getField(page, 'Lap 1 time')).toHaveValue('1:15.890');

  await pressButton(page, /^7x - Driver B/);
  await pressButton(page, /^14 - Driver A/);

  await expect(getField(page, 'Lap 1 time')).toHaveValue('1:14.512');
});

test('a part lap starts unticked, and edits to the preview survive a reload', async ({ openTimingTab }) => {
  const page = await openTimingTab();
  await uploadFile(page, IMPORT_FILE, getTimingFixture('samples/part-lap.csv'));
  await expect(page.getByRole('checkbox', { name: 'Keep lap 1' })).not.toBeChecked();
  await expect(page.getByText('Much shorter than the rest: a part lap?')).toBeVisible();

  await pressButton(page, 'Add lap');
  await expect(getField(page, 'Lap 5 time')).toBeFocused();
  await page.keyboard.type('37,5');
  await pressButton(page, 'Back');
  await pressButton(page, /^part-lap.csv/);
  await expect(getField(page, 'Lap 5 time')).toHaveValue('37,5');
  await page.reload();
  await pressButton(page, 'Save 4 laps');

  await expect(getMetric(page, 'Best lap')).toContainText('37.500');
});

test('pasted laps that overlap the stored ones merge by lap number', async ({ openTimingTab }) => {
  const page = await openTimingTab({ lapsMs: [14_620, 14_210, 14_050] });

  await pressButton(page, 'Upload timing');
  await pressButton(page, /^Paste text/);
  await getField(page, 'Lap times').fill('5  13.912\n4  13.980\n3  14.050');
  await pressDialogButton(page, 'Read laps');
  await pressButton(page, 'Save 3 laps');
  await pressDialogButton(page, 'Merge by lap number (5 laps)');

  await expect(getMetric(page, 'Best 3 in a row')).toContainText('Laps 3–5');
});

test('the racer picks the time column of an ambiguous file', async ({ openTimingTab }) => {
  const page = await openTimingTab();

  await uploadFile(page, IMPORT_FILE, buildTextFile('1,61.2,48.320\n2,63.0,46.915\n3,62.3,46.702'));
  await pressButton(page, /48\.320/);

  await expect(getField(page, 'Lap 2 time')).toHaveValue('46.915');
});

test('a results board gives the best lap, laps run and position', async ({ account, openTimingTab }) => {
  const page = await openTimingTab({ carNumber: '7' });

  await uploadFile(page, IMPORT_FILE, getTimingFixture('samples/results-only.csv'));
  await pressButton(page, 'Save result');

  await expect(getMetric(page, 'Best lap')).toContainText('1:12.031');
  await expect
    .poll(() => listServerRecords(account, 'session'))
    .toContainEqual(expect.objectContaining({ bestLapMs: 72_031, lapsRun: 12, finishPosition: 2 }));
});

test('a PDF is refused with what to do instead', async ({ openTimingTab }) => {
  const page = await openTimingTab();

  await uploadFile(page, IMPORT_FILE, buildTextFile('%PDF-1.7', 'results.pdf'));

  await expect(page.getByRole('alert')).toContainText('This is a PDF. Copy its laps and use Paste text');
});

test('typed laps are saved only once every time is valid', async ({ openTimingTab }) => {
  const page = await openTimingTab();
  await pressButton(page, 'Type laps');
  await getField(page, 'Lap 1 time').fill('1.08.052');
  await page.keyboard.press('Enter');
  await getField(page, 'Lap 2 time').fill('1:75');

  await pressButton(page, 'Save 2 laps');
  await expect(page.getByRole('alert')).toHaveText('Enter a time like 14.210 or 1:08.052');
  await getField(page, 'Lap 2 time').fill('69.052');
  await pressButton(page, 'Save 2 laps');

  await expect(getMetric(page, 'Average')).toContainText('1:08.552');
});

test('a best lap can be typed alone', async ({ openTimingTab }) => {
  const page = await openTimingTab();

  await pressButton(page, 'Type laps');
  await selectTab(page, 'Just a best lap');
  await getField(page, 'Best lap').fill('14.2');
  await pressButton(page, 'Save result');

  await expect(getMetric(page, 'Best lap')).toContainText('14.200+0.074 vs Qualifying');
});

test('a lap can be added to 500, of which only the visible rows are mounted', async ({ openTimingTab }) => {
  const page = await openTimingTab({
    lapsMs: Array.from({ length: 500 }, (_, index) => 54_000 + ((index * 7919) % 900)),
  });

  await pressButton(page, 'Edit laps');
  await pressButton(page, 'Add lap');

  await expect(getField(page, 'Lap 501 time')).toBeFocused();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});
