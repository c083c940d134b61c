import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import { buildLapSet, buildSession, buildSessionSetup, buildVehicle, buildWeekend } from '../../support/recordBuilders';
import { pullChanges } from '../../support/syncApi';
import type { TestUser } from '../../support/users';
import { pressButton, seedAccount, test as base } from './fixtures';

interface SessionOptions {
  carNumber?: string;
  lapsMs?: number[];
}

export const test = base.extend<{ openTimingTab: (options?: SessionOptions) => Promise<Page> }>({
  async openTimingTab({ account, openDevice }, provide) {
    await provide(async ({ carNumber = '27', lapsMs } = {}) => {
      const vehicle = buildVehicle({ number: carNumber });
      const weekend = buildWeekend(vehicle);
      const qualifying = buildSession(weekend, { type: 'qualifying', bestLapMs: 14_126 });
      const heat = buildSession(weekend, { type: 'heat', order: 2 });
      const setups = [qualifying, heat].map((session) => buildSessionSetup(vehicle, session));
      await seedAccount(account, [
        vehicle,
        weekend,
        qualifying,
        heat,
        ...setups,
        ...(lapsMs ? [buildLapSet(heat, lapsMs)] : []),
      ]);
      const page = await openDevice(account);
      await page.goto(`/app/session/${heat.id}?tab=timing`);
      await page.getByRole('button', { name: 'Upload timing' }).waitFor();
      return page;
    });
  },
});

export function getTimingFixture(name: string): string {
  return path.join(__dirname, '../../fixtures/timing', name);
}

export function buildTextFile(content: string, name = 'laps.csv', mimeType = 'text/csv') {
  return { name, mimeType, buffer: Buffer.from(content) };
}

/** Starts on the Timing tab, and answers the picker that `buttonName` opens on the upload screen. */
export async function uploadFile(page: Page, buttonName: RegExp, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Upload timing');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}

export function getMetric(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function listServerRecords(account: TestUser, type: string) {
  const { changes } = await pullChanges(account);
  return changes.flatMap((change) =>
    change.type === type && 'data' in change ? [{ id: change.id, ...change.data }] : [],
  );
}
