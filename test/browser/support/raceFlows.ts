import type { Page } from '@playwright/test';
import { getField } from './accountFlows';
import { expect, pressButton, pressDialogButton } from './fixtures';

export async function selectRadio(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Starts on the Garage and ends on Vehicle detail. */
export async function addVehicle(page: Page, name: string, discipline: string, className: string) {
  await pressButton(page, 'Add vehicle');
  await expect(getField(page, 'Name')).toBeFocused();
  await getField(page, 'Name').fill(name);
  await selectRadio(page, discipline);
  await selectRadio(page, className);
  await pressButton(page, 'Save');
  await expectHeading(page, name);
}

/** Starts on Vehicle detail and ends on the session. */
export async function startRacing(page: Page, track: string) {
  await pressButton(page, 'Start racing');
  await expect(getField(page, 'Track')).toBeFocused();
  await getField(page, 'Track').fill(track);
  await pressButton(page, 'Start');
}

/** Starts on the Garage or Weekend detail, accepts the offered `label`, and ends on the session. */
export async function addOfferedSession(page: Page, label: string) {
  await pressButton(page, 'Add session');
  await pressDialogButton(page, `Add ${label}`);
  await expectHeading(page, label);
}

export async function ratePhase(page: Page, phase: string, chip: string, rating: number) {
  await page
    .getByRole('group', { name: `${phase} handling` })
    .getByRole('checkbox', { name: chip, exact: true })
    .click();
  await page
    .getByRole('radiogroup', { name: `${phase} rating` })
    .getByRole('radio', { name: String(rating) })
    .click();
}

export function getAdjustments(page: Page) {
  return page.getByRole('list', { name: 'Adjustments' }).getByRole('listitem');
}
