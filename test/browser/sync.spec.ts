import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildDelete, buildSave, pullChanges, pushChanges, pushSampleRecords } from '../support/syncApi';
import { registerTestUser } from '../support/users';
import { getField } from './support/accountFlows';
import { expect, getScreen, pressButton, selectTab, test } from './support/fixtures';
import { expectHeading, startRacing } from './support/raceFlows';

async function openExportScreen(page: Page) {
  await selectTab(page, 'Account');
  await expect(getScreen(page).getByText('Up to date')).toBeVisible();
  await pressButton(page, /Export data/);
}

async function importFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import a notebook')]);
  await chooser.setFiles({ name: 'notebook.json', mimeType: 'application/json', buffer });
}

test('acceptance 11: offline sync', async ({ account, openDevice }) => {
  await pushSampleRecords(account);
  const phone = await openDevice(account);
  await pressButton(phone, /Maxim 21/);

  await phone.context().setOffline(true);
  await startRacing(phone, 'Eldora');
  await expectHeading(phone, 'Hot laps');
  await pressButton(phone, 'Back');
  const offlineStrip = phone.getByText(/Offline · \d+ changes saved on this device/);
  await expect(offlineStrip).toBeVisible();
  await phone.context().setOffline(false);
  await expect(offlineStrip).toBeHidden();

  const laptop = await openDevice(account);
  await selectTab(laptop, 'Weekends');
  await expect(laptop.getByRole('button', { name: /Eldora/ })).toBeVisible();
});

test('an open form keeps its text when a change arrives, and saves only what was touched', async ({
  account,
  openDevice,
}) => {
  const { vehicle } = await pushSampleRecords(account);
  const page = await openDevice(account);
  await pressButton(page, /Maxim 21/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit vehicle');
  await page.context().setOffline(true);
  await getField(page, 'Notes').fill('New front axle');

  await pushChanges(account, 'phone', [buildSave(vehicle, 2_000, { number: '21x' })]);
  const { cursor } = await pullChanges(account);
  await page.context().setOffline(false);
  await expect(getField(page, 'Number')).toHaveValue('21x');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await pullChanges(account, cursor)).changes)
    .toMatchObject([{ data: { number: '21x', notes: 'New front axle' } }]);
});

test('one value of a replaced setup is restored, and the others stay', async ({ account, openDevice }) => {
  const { setup } = await pushSampleRecords(account);
  await pushChanges(account, 'tablet', [
    buildSave(setup, 2_000, { values: { cold_pressure_rr: 70, cold_pressure_lr: 45 } }),
  ]);
  const { cursor } = await pullChanges(account);
  const page = await openDevice(account);

  await pressButton(page, /1 entry was replaced/);
  await pressButton(page, /Heat · Knoxville/);
  await pressButton(page, 'Restore RR cold pressure');

  await expect
    .poll(async () => (await pullChanges(account, cursor)).changes)
    .toMatchObject([{ data: { values: { cold_pressure_rr: 58.6, cold_pressure_lr: 45 } } }]);
});

test('feedback under a deleted session can be read and copied', async ({ account, openDevice }) => {
  const { session, feedback } = await pushSampleRecords(account);
  await pushChanges(account, 'phone', [buildDelete(session, 2_000)]);
  await pushChanges(account, 'tablet', [buildSave(feedback, 3_000, { text: '<b>Tight</b> off turn 2' })]);
  const page = await openDevice(account, { permissions: ['clipboard-read', 'clipboard-write'] });

  await pressButton(page, /1 entry was replaced/);
  await pressButton(page, /Feedback/);
  await expect(getScreen(page).getByText('<b>Tight</b> off turn 2')).toBeVisible();
  await pressButton(page, 'Copy');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('<b>Tight</b> off turn 2');
});

test('a rejected entry is shown with its reason and can be sent again', async ({ app }) => {
  await app.route(
    '**/sync/push',
    async (route) => {
      const body = route.request().postDataJSON();
      body.changes[0].data.units = 'furlongs';
      await route.continue({ postData: body });
    },
    { times: 1 },
  );
  await selectTab(app, 'Account');
  await selectTab(app, 'Metric');

  await pressButton(app, /1 entry couldn’t be synced/);
  await expect(getScreen(app).getByRole('alert')).toContainText('user.units');
  await pressButton(app, 'Send again');

  await pressButton(app, 'Back');
  await expect(getScreen(app).getByText('Up to date')).toBeVisible();
});

test('a notebook exported offline is imported into a new account', async ({ account, openDevice, baseURL }) => {
  await pushSampleRecords(account);
  const source = await openDevice(account);
  await openExportScreen(source);
  await source.context().setOffline(true);
  const [download] = await Promise.all([source.waitForEvent('download'), pressButton(source, /Whole notebook/)]);

  const target = await openDevice(await registerTestUser(baseURL!));
  await openExportScreen(target);
  await importFile(target, await readFile(await download.path()));

  await expect(getScreen(target).getByText('Added 1 vehicle, 1 weekend, 1 session, 1 part, 1 event.')).toBeVisible();
});

test('a file that is not an export is refused with what to do', async ({ app }) => {
  await openExportScreen(app);

  await importFile(app, Buffer.from('lap,time\n1,15.2'));

  await expect(getScreen(app).getByRole('alert')).toContainText('Pick the .json file');
});
