import type { Page } from '@playwright/test';
import { buildVehicle } from '../support/recordBuilders';
import { pullChanges } from '../support/syncApi';
import { generateEmail, postLogin, registerTestUser, TEST_PASSWORD, type TestUser } from '../support/users';
import {
  confirmAccountAction,
  expectEmptyGarage,
  expectSignInScreen,
  expectVehicle,
  getField,
  submitRegistration,
  submitSignIn,
} from './support/accountFlows';
import { expect, getScreen, pressButton, pressDialogButton, seedAccount, selectTab, test } from './support/fixtures';

const vehicle = buildVehicle();
const NEW_PASSWORD = 'a new password';

async function selectMetricOffline(page: Page) {
  await page.context().setOffline(true);
  await selectTab(page, 'Account');
  await selectTab(page, 'Metric');
  await expectMetricUnits(page);
}

async function expectMetricUnits(page: Page) {
  await selectTab(page, 'Account');
  await expect(page.getByRole('tab', { name: 'Metric', selected: true })).toBeVisible();
}

async function expectMetricOnServer(account: TestUser) {
  await expect.poll(async () => (await pullChanges(account)).changes).toMatchObject([{ data: { units: 'metric' } }]);
}

test('a wrong password shows the failure and keeps the address', async ({ account, openDevice }) => {
  const page = await openDevice(null);
  await submitSignIn(page, account.user.email, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
  await expect(getField(page, 'E-mail')).toHaveValue(account.user.email);
});

test('Google and password reset are not offered by a server without them', async ({ page }) => {
  await Promise.all([page.waitForResponse('/auth/options'), page.goto('/app/')]);
  await expect(getScreen(page).getByRole('button').filter({ hasText: /\w/ })).toHaveText(['Sign in', 'Create account']);
});

test('a second device adopts the units of the account instead of its locale', async ({ openDevice }) => {
  const email = generateEmail();
  const phone = await openDevice(null, { locale: 'de-DE' });
  await submitRegistration(phone, email);
  await expectMetricUnits(phone);
  await expect(getScreen(phone).getByText('Up to date')).toBeVisible();

  const laptop = await openDevice(null, { locale: 'en-US' });
  await submitSignIn(laptop, email);
  await expectMetricUnits(laptop);
});

test('a rejected token keeps unsent changes until the next sign-in', async ({ account, app, baseURL }) => {
  await selectMetricOffline(app);
  await account.api.post('/auth/logout').expect(204);
  await app.context().setOffline(false);
  await expect(getScreen(app).getByText('1 change hasn’t been sent.')).toBeVisible();

  await submitSignIn(app, account.user.email);

  account.api.auth((await postLogin(baseURL!, account.user.email)).body.token, { type: 'bearer' });
  await expectMetricOnServer(account);
});

test('sign-out warns of unsent changes, which can then be erased from Sign-in', async ({ app }) => {
  await selectMetricOffline(app);
  await pressButton(app, 'Sign out');
  await expect(app.getByRole('dialog')).toContainText('1 change hasn’t been sent.');
  await pressDialogButton(app, 'Sign out');

  await pressButton(app, 'Erase');
  await pressDialogButton(app, 'Erase');
  await expect(app.getByText('is still on this device')).toHaveCount(0);
});

test("another account never sees the previous account's notebook", async ({ account, openDevice, baseURL }) => {
  await seedAccount(account, [vehicle]);
  const page = await openDevice(account);
  await expectVehicle(page, vehicle.data.name);
  await selectMetricOffline(page);
  await confirmAccountAction(page, 'Sign out');
  await expectSignInScreen(page);
  await page.context().setOffline(false);

  await submitSignIn(page, (await registerTestUser(baseURL!)).user.email);
  await pressDialogButton(page, 'Erase and sign in');
  await expectEmptyGarage(page);
});

test('the password changes once the current one is correct', async ({ account, app, baseURL }) => {
  await app.goto('/app/change-password');
  await getField(app, 'Current password').fill('wrong password');
  await getField(app, 'New password').fill(NEW_PASSWORD);
  await pressButton(app, 'Change password');
  await expect(app.getByRole('alert')).toHaveText('That isn’t your current password');

  await getField(app, 'Current password').fill(TEST_PASSWORD);
  await getField(app, 'New password').press('Enter');
  await expect(app.getByText('Password changed')).toBeVisible();
  await postLogin(baseURL!, account.user.email, NEW_PASSWORD).expect(200);
});

test('acceptance 12: account deletion, then registering the address again', async ({ account, openDevice }) => {
  await seedAccount(account, [vehicle]);
  const [phone, laptop] = await Promise.all([openDevice(account), openDevice(account)]);
  await Promise.all([expectVehicle(phone, vehicle.data.name), expectVehicle(laptop, vehicle.data.name)]);

  await confirmAccountAction(phone, 'Delete account');
  await expect(phone.getByText('Your account is deleted')).toBeVisible();
  await submitRegistration(phone, account.user.email);
  await expectEmptyGarage(phone);

  await laptop.reload();
  await submitSignIn(laptop, account.user.email);
  await pressDialogButton(laptop, 'Erase and sign in');
  await expectEmptyGarage(laptop);
});

test('a notebook whose account the server lost moves into a new account', async ({ account, openDevice }) => {
  await seedAccount(account, [vehicle]);
  const phone = await openDevice(account);
  await expectVehicle(phone, vehicle.data.name);
  await selectMetricOffline(phone);
  await account.api.delete('/account').expect(204);
  await phone.context().setOffline(false);

  await submitRegistration(phone, account.user.email);
  await pressDialogButton(phone, 'Keep it in this account');
  await selectTab(phone, 'Account');
  await expect(getScreen(phone).getByText('Up to date')).toBeVisible();

  const laptop = await openDevice(null);
  await submitSignIn(laptop, account.user.email);
  await expectVehicle(laptop, vehicle.data.name);
  await expectMetricUnits(laptop);
});
