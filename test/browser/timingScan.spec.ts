import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { getField } from './support/accountFlows';
import { expect, pressButton } from './support/fixtures';
import { expectHeading } from './support/raceFlows';
import { buildTextFile, getTimingFixture, listServerRecords, test, uploadFile } from './support/timingFlows';

const CAMERA = /^Scan timing screen/;
const GALLERY = /^Scan a saved photo/;
const SCREENSHOT = getTimingFixture('photos/phone-newest-first-clean.jpg');
const SCREENSHOT_LAPS_MS = [
  41018, 37486, 37041, 37020, 38107, 37064, 38446, 37174, 37210, 38573, 37157, 37275, 37025, 37908, 37057, 38812,
];

test('acceptance 6: scan with no laps', async ({ account, openTimingTab }) => {
  const page = await openTimingTab();

  await uploadFile(page, CAMERA, getTimingFixture('photos/blank-ordinary.jpg'));
  await pressButton(page, 'Read laps');

  const error = 'No lap times found; enter them manually';
  await expectHeading(page, 'Upload failed');
  await expectHeading(page, error);
  await expect.poll(() => listServerRecords(account, 'timingUpload')).toMatchObject([{ status: 'failed', error }]);
});

test('a photo taken without signal survives a restart, and is then scanned and saved once', async ({
  account,
  openTimingTab,
}) => {
  const page = await openTimingTab();
  await page.route(/\/(sync|timing-uploads)/, (route) => route.abort());
  await uploadFile(page, CAMERA, SCREENSHOT);
  await pressButton(page, 'Read laps');
  await expectHeading(page, 'No signal');

  await page.reload();
  await expectHeading(page, 'No signal');
  await page.unrouteAll();
  await expect(page.getByRole('img', { name: 'Scanned photo' })).toBeVisible();
  await pressButton(page, 'Save 16 laps');

  await expect
    .poll(() => listServerRecords(account, 'lapSet'))
    .toMatchObject([
      { laps: SCREENSHOT_LAPS_MS.map((timeMs, index) => ({ lapNumber: index + 1, timeMs, source: 'scan' })) },
    ]);
  expect(await listServerRecords(account, 'timingUpload')).toMatchObject([{ status: 'saved' }]);
});

test('only the cropped part of a photo is scanned', async ({ openTimingTab }) => {
  const page = await openTimingTab();
  await uploadFile(page, GALLERY, SCREENSHOT);
  const photo = (await page.getByRole('img', { name: 'Photo to crop' }).boundingBox())!;

  await page.getByTestId('crop-bottom-right').hover();
  await page.mouse.down();
  await page.mouse.move(photo.x + photo.width * 0.56, photo.y + photo.height * 0.508, { steps: 20 });
  await page.mouse.up();
  await pressButton(page, 'Read laps');

  await expect(getField(page, 'Lap 10 time')).toHaveValue('38.573');
  await expect(page.getByRole('button', { name: 'Save 7 laps' })).toBeVisible();
});

test('a large photo is sent at 1600 px and at most 500 KB', async ({ account, openTimingTab }) => {
  const page = await openTimingTab();
  const raw = { width: 2400, height: 1800, channels: 1 } as const;
  const buffer = await sharp(randomBytes(raw.width * raw.height), { raw })
    .jpeg()
    .toBuffer();

  await uploadFile(page, GALLERY, { name: 'noise.jpg', mimeType: 'image/jpeg', buffer });
  const response = page.waitForResponse('**/timing-uploads', { timeout: 60_000 });
  await pressButton(page, 'Read laps');

  const { body } = await account.api.get(`/timing-uploads/${(await (await response).json()).id}/file`).expect(200);
  expect(body.length).toBeLessThanOrEqual(500 * 1024);
  expect(await sharp(body).metadata()).toMatchObject({ width: 1600, height: 1200 });
});

test('a corrupt image is refused', async ({ openTimingTab }) => {
  const page = await openTimingTab();

  await uploadFile(page, GALLERY, buildTextFile('not an image', 'sheet.jpg', 'image/jpeg'));

  await expect(page.getByRole('alert')).toContainText('This picture can’t be opened');
});
