import { expect, selectTab, test } from './support/fixtures';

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
