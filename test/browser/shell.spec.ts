import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../support/chromium';
import { getField } from './support/accountFlows';
import { expect, pressButton, selectTab, test } from './support/fixtures';
import { addVehicle } from './support/raceFlows';

test('each tab has its own URL, which survives a reload', async ({ app }) => {
  await selectTab(app, 'Weekends');
  await expect(app).toHaveURL('/app/weekends');
  await app.reload();
  await expect(app.getByRole('heading', { name: 'Weekends', exact: true })).toBeVisible();
});

test('the app reloads offline', async ({ account, openDevice }) => {
  const app = await openDevice(account, { serviceWorkers: 'allow' });
  await app.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await app.context().setOffline(true);
  await app.reload();
  await expect(app.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('a second tab explains itself and takes over when the first closes', async ({ app }) => {
  const secondTab = await app.context().newPage();
  await secondTab.goto('/app/');
  await expect(secondTab.getByText('Crossweight is open in another tab')).toBeVisible();
  await app.close();
  await expect(secondTab.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('Chromium finds nothing that prevents installing the app', async ({ baseURL }, testInfo) => {
  // An incognito context is never installable.
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...getChromiumLaunchOptions({ needsFullBrowser: true }),
    serviceWorkers: 'allow',
  });
  const page = await context.newPage();
  await page.goto(`${baseURL}/app/`);
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  await context.close();
  expect(installabilityErrors).toEqual([]);
});

test('a new version waits until the user reloads from its notice', async ({ account, openDevice }) => {
  const app = await openDevice(account, { serviceWorkers: 'allow' });
  const getControllerUrl = () => app.evaluate(() => navigator.serviceWorker.controller?.scriptURL);
  await expect.poll(getControllerUrl).toMatch(/sw\.js$/);

  // Another script URL in the same scope installs as an update.
  await app.evaluate(() => navigator.serviceWorker.register('/app/sw.js?next'));
  await expect(app.getByText('A new version is ready.')).toBeVisible();
  expect(await getControllerUrl()).toMatch(/sw\.js$/);

  await Promise.all([app.waitForEvent('load'), pressButton(app, 'Reload')]);
  expect(await getControllerUrl()).toMatch(/sw\.js\?next$/);
});

test('a crashed screen offers a way back and keeps its draft', async ({ app, pageErrors }) => {
  await pressButton(app, 'Add vehicle');
  await getField(app, 'Name').fill('Blue 360');
  // Filtering the class catalog, which the form does while rendering, now throws.
  await app.evaluate(() => {
    const { filter } = Array.prototype;
    Reflect.set(Array.prototype, 'filter', function (...filterArguments) {
      if (this[0]?.id === 'sprint_car') throw new Error('Injected render failure');
      return filter.apply(this, filterArguments);
    });
  });
  await app.getByRole('radio', { name: 'Kart' }).click();
  await pressButton(app, 'Go back');
  expect(pageErrors.splice(0).join()).toContain('Injected render failure');

  await pressButton(app, 'Add vehicle');
  await expect(getField(app, 'Name')).toHaveValue('Blue 360');
});

test("after saving a vehicle, the browser's Back button returns to the Garage", async ({ app }) => {
  await addVehicle(app, 'Blue 360', 'Dirt oval', 'Midget');
  await app.goBack();
  await expect(app.getByRole('heading', { name: 'Garage' })).toBeVisible();
});
