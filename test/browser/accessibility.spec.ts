import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { generateDemoRecords } from '../../dev/demoSeason/generateDemoRecords';
import { buildVehicle } from '../support/recordBuilders';
import { listScreenUrls } from '../support/screenCatalog';
import { getField } from './support/accountFlows';
import { expect, getScreen, seedAccount, test } from './support/fixtures';
import { getCell } from './support/sheetFlows';

const SIGNED_OUT_URLS = ['/app/sign-in', '/app/create-account', '/app/forgot-password'];
const MAX_TAB_PRESSES = 60;

async function listSeriousViolations(page: Page, urls: string[]): Promise<string[]> {
  const descriptions: string[] = [];
  for (const url of urls) {
    await page.goto(url);
    await expect(getScreen(page)).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') descriptions.push(`${url}: ${id}: ${nodes[0].html}`);
    }
  }
  return descriptions;
}

test('axe finds nothing serious on the signed-out screens', async ({ page }) => {
  expect(await listSeriousViolations(page, SIGNED_OUT_URLS)).toEqual([]);
});

test('axe finds nothing serious on the signed-in screens', async ({ account, openDevice }) => {
  test.slow();
  const records = generateDemoRecords();
  await seedAccount(account, records);
  const share = await account.api.post('/shares').send({ setupId: records.find(({ type }) => type === 'setup')!.id });
  const app = await openDevice(account);
  await expect(getScreen(app)).toContainText('Racing now');
  await expect(getScreen(app)).toContainText('of life');
  const urls = listScreenUrls(records, share.body.code).map(([, url]) => url);
  expect(await listSeriousViolations(app, urls)).toEqual([]);
});

async function focusWithTabKey(target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} was not focused after ${MAX_TAB_PRESSES} presses of Tab.`);
}

async function activateWithKeyboard(target: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await focusWithTabKey(target);
  await target.page().keyboard.press(key);
}

test('a session can be logged with the keyboard alone', async ({ account, openDevice }) => {
  await seedAccount(account, [buildVehicle()]);
  const app = await openDevice(account, { viewport: { width: 1280, height: 800 } });
  const getButton = (name: string | RegExp) => app.getByRole('button', { name, exact: true });

  await activateWithKeyboard(getButton(/Blue 360/));
  await activateWithKeyboard(getButton('Start racing'));
  await focusWithTabKey(getField(app, 'Track'));
  await app.keyboard.type('Cedar Ridge');
  await activateWithKeyboard(getButton('Start'));
  await activateWithKeyboard(getCell(app, 'RR cold pressure'));
  await focusWithTabKey(getField(app, 'RR cold pressure'));
  await app.keyboard.type('9.5');
  await activateWithKeyboard(getButton('Save 1 change'));
  await activateWithKeyboard(app.getByRole('tab', { name: /^Changed/ }));
  await expect(app.getByRole('list', { name: 'First recorded' })).toContainText('9.5 psi');

  const looseChip = app.getByRole('checkbox', { name: 'Loose' }).first();
  await activateWithKeyboard(app.getByRole('tab', { name: 'Feedback' }));
  await activateWithKeyboard(looseChip, 'Space');
  await expect(looseChip).toBeChecked();
});
