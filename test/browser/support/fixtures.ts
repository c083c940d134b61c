import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { KeyedRecord } from '@crossweight/core/sync/change';
import { pushRecords } from '../../../dev/demoSeason/pushRecords';
import { registerTestUser, type TestUser } from '../../support/users';

interface Fixtures {
  /** A new account. */
  account: TestUser;
  /** A page on the Garage, signed in as `account`. The built-in `page` is signed out. */
  app: Page;
  /** Opens another device on the Garage, or on Sign-in if `account` is `null`. */
  openDevice: (account: TestUser | null, options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught exceptions and console errors of every page. The test fails unless it is empty at the end. */
  pageErrors: string[];
}

export function buildSignedInStorage(origin: string, { token, user }: TestUser) {
  const localStorage = [{ name: 'crossweight.signIn', value: JSON.stringify({ token, user }) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

function collectErrors(context: BrowserContext, pageErrors: string[]) {
  context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    // Chromium itself logs each failed request, which offline and refusal tests cause on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      pageErrors.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  async pageErrors({}, provide) {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },

  async context({ context, pageErrors }, provide) {
    collectErrors(context, pageErrors);
    await provide(context);
  },

  async account({ baseURL }, provide) {
    await provide(await registerTestUser(baseURL!));
  },

  async openDevice({ browser, baseURL, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (account, options) => {
      const storageState = account ? buildSignedInStorage(options?.baseURL ?? baseURL!, account) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      collectErrors(context, pageErrors);
      const page = await context.newPage();
      await page.goto('/app/');
      await expect(page.getByRole('main')).toBeVisible();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async app({ account, openDevice }, provide) {
    await provide(await openDevice(account));
  },
});

export { expect };

/** Stores `records` on the server. Call it before `openDevice`, whose first sync then brings them. */
export function seedAccount(account: TestUser, records: readonly KeyedRecord[]): Promise<void> {
  return pushRecords(test.info().project.use.baseURL!, account.token, records);
}

/** The visible screen. Use it before `getByText`, because screens underneath stay in the DOM. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressDialogButton(page: Page, name: string | RegExp) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name, exact: true }).click();
}
