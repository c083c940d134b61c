import { convertToStored } from '@crossweight/core/units/units';
import type { Page } from '@playwright/test';
import { buildBaseSetup, buildVehicle } from '../support/recordBuilders';
import { pullChanges } from '../support/syncApi';
import { generateEmail, registerTestUser, type TestUser } from '../support/users';
import { expectVehicle, getField, submitRegistration, submitSignIn } from './support/accountFlows';
import { expect, getScreen, pressButton, pressDialogButton, seedAccount, selectTab, test } from './support/fixtures';
import { expectHeading } from './support/raceFlows';
import { createShare } from './support/shareFlows';
import { getCell, typeIntoCell } from './support/sheetFlows';

const NOTE = '<b>Soak</b> the RR';
const vehicle = buildVehicle();
const setup = buildBaseSetup(vehicle, { values: { cold_pressure_rr: convertToStored(9.5, 'psi') }, note: NOTE });

async function openSetupEditor(page: Page) {
  await pressButton(page, /Blue 360/);
  await pressButton(page, /^Tacky 3\/8 mile/);
}

async function submitShare(page: Page): Promise<string> {
  await pressButton(page, 'Create share code');
  return getScreen(page)
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
}

async function enterCode(page: Page, text: string) {
  await pressButton(page, 'Enter a share code');
  await getField(page, 'Share code').fill(text);
  await pressButton(page, 'Open setup');
}

async function seedShare(owner: TestUser): Promise<string> {
  await seedAccount(owner, [vehicle, setup]);
  return createShare(owner, setup);
}

test('acceptance 9: share and copy', async ({ account, baseURL, openDevice }) => {
  const viewerAccount = await registerTestUser(baseURL!);
  await seedAccount(account, [vehicle, setup]);
  await seedAccount(viewerAccount, [
    buildVehicle({ name: 'Red 410' }),
    buildVehicle({ name: 'Club kart', templateId: 'kart_oval' }),
  ]);
  const [sharer, viewer] = await Promise.all([openDevice(account), openDevice(viewerAccount)]);

  await openSetupEditor(sharer);
  await pressButton(sharer, 'Share');
  await enterCode(viewer, (await submitShare(sharer)).toLowerCase());
  await expect(getScreen(viewer).getByText(NOTE)).toBeVisible();
  await pressButton(viewer, 'Copy to my garage');
  await expect(viewer.getByRole('dialog').getByText(/Red 410|Club kart/)).toHaveText(['Red 410']);
  await pressDialogButton(viewer, /Red 410/);

  await pressButton(viewer, /^Tacky 3\/8 mile/);
  await expect(getCell(viewer, 'RR cold pressure')).toHaveAccessibleName('RR cold pressure, 9.5 psi');
  await typeIntoCell(viewer, 'RR cold pressure', '8');
  await pressButton(viewer, /^Save/);
  const pullSetups = async (user: TestUser) => (await pullChanges(user)).changes.filter(({ type }) => type === 'setup');
  const editedValues = { cold_pressure_rr: convertToStored(8, 'psi') };
  await expect.poll(() => pullSetups(viewerAccount)).toMatchObject([{ data: { values: editedValues } }]);
  expect(await pullSetups(account)).toMatchObject([{ data: setup.data }]);
});

test('acceptance 10: revoked share', async ({ account, baseURL, openDevice }) => {
  const code = await seedShare(account);
  const [sharer, viewer] = await Promise.all([openDevice(account), openDevice(await registerTestUser(baseURL!))]);
  await enterCode(viewer, code);
  await expectHeading(viewer, 'Tacky 3/8 mile');

  await selectTab(sharer, 'Account');
  await pressButton(sharer, 'My shares');
  await pressButton(sharer, /^Revoke /);
  await pressDialogButton(sharer, 'Revoke');
  await expect(getScreen(sharer).getByText('Revoked')).toBeVisible();

  await pressButton(viewer, 'Back');
  await pressButton(viewer, 'Open setup');
  await expectHeading(viewer, 'This share is no longer available');
  const revokedText = await getScreen(viewer).textContent();
  await pressButton(viewer, 'Enter another code');
  await getField(viewer, 'Share code').fill('AAAA 2222');
  await pressButton(viewer, 'Open setup');
  await expect(getScreen(viewer)).toHaveText(revokedText!);
});

test('an unsynced edit is sent first, and the note can be left out', async ({ account, baseURL, openDevice }) => {
  await seedAccount(account, [vehicle, setup]);
  const page = await openDevice(account, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openSetupEditor(page);
  // Unlike setOffline, removing a route fires no "online" event, which would start a sync by itself.
  await page.route('/sync/*', (route) => route.abort());
  await typeIntoCell(page, 'RR cold pressure', '8');
  await pressButton(page, /^Save/);
  await expect(page.getByText('Setup saved')).toBeVisible();
  await pressButton(page, 'Share');
  await page.getByRole('checkbox', { name: 'Include my note' }).click();
  await expect(getScreen(page).getByText(NOTE)).toHaveCount(0);
  await pressButton(page, 'Create share code');
  await expect(page.getByText('Sharing needs signal')).toBeVisible();

  await page.unroute('/sync/*');
  const code = (await submitShare(page)).replace('-', '');
  const { body } = await account.api.get(`/shares/${code}`).expect(200);
  expect(body).toMatchObject({ values: { cold_pressure_rr: convertToStored(8, 'psi') }, note: '' });
  await pressButton(page, 'Copy link');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`${baseURL}/app/shared/${code}`);
});

test("a link survives a reload and registration, and opens in the viewer's units", async ({ account, openDevice }) => {
  const code = await seedShare(account);
  const page = await openDevice(null, { locale: 'de-DE', hasTouch: true, isMobile: true });
  await page.goto(`/app/shared/${code}`);
  await expect(page.getByRole('button', { name: 'Open the app' })).toBeVisible();
  await page.goto('/app/');
  await submitRegistration(page, generateEmail());
  await expectHeading(page, 'Tacky 3/8 mile');
  await expect(getScreen(page)).toContainText(/0\.6\d+\s?bar/);

  await pressButton(page, 'Copy to my garage');
  await getField(page, 'Vehicle name').fill('First sprinter');
  await pressDialogButton(page, 'Add vehicle and copy');
  await expectHeading(page, 'First sprinter');
  await expect(page.getByRole('button', { name: /^Tacky 3\/8 mile/ })).toBeVisible();

  await page.goto('/app/');
  await expectVehicle(page, 'First sprinter');
});

test('a link survives an expired token', async ({ account, openDevice }) => {
  const code = await seedShare(account);
  const page = await openDevice(account);
  await expectVehicle(page, 'Blue 360');
  await account.api.post('/auth/logout').expect(204);
  await page.goto(`/app/shared/${code}`);
  await submitSignIn(page, account.user.email);
  await expectHeading(page, 'Tacky 3/8 mile');
});

test('Compare with mine shows the change that reaches the shared setup', async ({ account, baseURL, openDevice }) => {
  const code = await seedShare(await registerTestUser(baseURL!));
  const ownSetup = buildBaseSetup(vehicle, { name: 'Mine', values: { cold_pressure_rr: convertToStored(8, 'psi') } });
  await seedAccount(account, [vehicle, ownSetup]);
  const page = await openDevice(account);
  await enterCode(page, `${baseURL}/app/shared/${code}`);
  await pressButton(page, 'Compare with mine');
  await pressDialogButton(page, /^Mine/);
  await expect(page.getByRole('group', { name: 'RR cold pressure' })).toContainText('+1.5 psi');
});
