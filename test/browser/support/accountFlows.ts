import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../support/users';
import { expect, getScreen, pressButton, pressDialogButton, selectTab } from './fixtures';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function expectSignInScreen(page: Page) {
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Starts on Sign-in. */
export async function submitRegistration(page: Page, email: string, password = TEST_PASSWORD) {
  await pressButton(page, 'Create account');
  await expect(page.getByRole('heading', { name: 'Create account' })).toBeVisible();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Create account');
}

/** Starts on any screen with the tab bar. */
export async function confirmAccountAction(page: Page, action: 'Sign out' | 'Delete account') {
  await selectTab(page, 'Account');
  await pressButton(page, action);
  await pressDialogButton(page, action);
}

export async function expectVehicle(page: Page, name: string) {
  await expect(getScreen(page).getByText(name)).toBeVisible();
}

/** Waits for a complete sync first: every Garage is empty before that. */
export async function expectEmptyGarage(page: Page) {
  await selectTab(page, 'Account');
  await expect(getScreen(page).getByText('Last synced')).toBeVisible();
  await selectTab(page, 'Garage');
  await expect(page.getByRole('heading', { name: 'Add your first vehicle' })).toBeVisible();
}
