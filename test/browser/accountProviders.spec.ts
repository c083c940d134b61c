import type { Page } from '@playwright/test';
import { pushRecords } from '../../dev/demoSeason/pushRecords';
import { buildVehicle } from '../support/recordBuilders';
import { generateEmail } from '../support/users';
import { confirmAccountAction, expectEmptyGarage, expectVehicle, getField } from './support/accountFlows';
import { expect, pressButton, pressDialogButton, selectTab } from './support/fixtures';
import { test } from './support/providerFixtures';

const vehicle = buildVehicle();

async function authorizeWithGoogle(page: Page, email: string, buttonName: string | RegExp = 'Continue with Google') {
  await pressButton(page, buttonName);
  await getField(page, 'Google address').fill(email);
  await pressButton(page, 'Continue');
}

test('acceptance 12: account deletion, then signing in with Google again', async ({ openDevice, providers }) => {
  const email = generateEmail();
  const [phone, laptop] = await Promise.all([openDevice(null), openDevice(null)]);
  const [exchange] = await Promise.all([
    phone.waitForResponse('/auth/google/exchange'),
    authorizeWithGoogle(phone, email),
  ]);
  await pushRecords(providers.serverUrl, (await exchange.json()).token, [vehicle]);
  await authorizeWithGoogle(laptop, email);
  await expectVehicle(laptop, vehicle.data.name);
  await phone.reload();
  await expectVehicle(phone, vehicle.data.name);

  await confirmAccountAction(phone, 'Delete account');
  await expect(phone.getByText('Your account is deleted')).toBeVisible();
  await authorizeWithGoogle(phone, email);
  await expectEmptyGarage(phone);

  await laptop.reload();
  await authorizeWithGoogle(laptop, email);
  await pressDialogButton(laptop, 'Erase and sign in');
  await expectEmptyGarage(laptop);
});

test('cancelling at Google returns to Sign-in without an error', async ({ openDevice }) => {
  const page = await openDevice(null);
  await pressButton(page, 'Continue with Google');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page).toHaveURL('/app/sign-in');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a Google account linked from Account opens the same notebook', async ({ account, openDevice, providers }) => {
  const googleEmail = generateEmail();
  await pushRecords(providers.serverUrl, account.token, [vehicle]);
  const page = await openDevice(account, { serviceWorkers: 'allow' });
  await selectTab(page, 'Account');
  await authorizeWithGoogle(page, googleEmail, /^Link Google/);
  await expect(page.getByRole('button', { name: 'Unlink Google' })).toBeVisible();

  await confirmAccountAction(page, 'Sign out');
  await authorizeWithGoogle(page, googleEmail);
  await expectVehicle(page, vehicle.data.name);
});

test('a mailed code resets the password and signs in', async ({ account, openDevice, providers }) => {
  const page = await openDevice(null);
  await pressButton(page, 'Forgot password?');
  await expect(page.getByRole('heading', { name: 'Reset password' })).toBeVisible();
  await getField(page, 'E-mail').fill(account.user.email);
  await pressButton(page, 'Send code');

  await getField(page, 'New password').fill('a new password');
  await getField(page, 'Reset code').fill(providers.mailServer.findResetCode(account.user.email)!);
  await pressButton(page, 'Set new password');
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});
