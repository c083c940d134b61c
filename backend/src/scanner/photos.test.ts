import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { readRunsFromGrid } from '@crossweight/core/timing/readRunsFromGrid';
import { createSourceScanner } from '../../../dev/sourceScanner';
import expectedReadings from '../../../test/fixtures/timing/photos/expected.json';

const scanner = createSourceScanner();

afterAll(() => scanner.close());

function readPhoto(name: string): Buffer {
  return readFileSync(path.join(__dirname, '../../../test/fixtures/timing/photos', name));
}

async function scanLapTimes(image: Buffer): Promise<number[][]> {
  const { grid } = await scanner.scanImage(image);
  return readRunsFromGrid(grid).runs.map((run) => run.laps.map((lap) => lap.timeMs));
}

function getExpectedLapTimes(name: keyof typeof expectedReadings): number[][] {
  return expectedReadings[name].runs.map((run) => run.lapsMs);
}

test.each(['clock-and-elapsed-ordinary.jpg', 'dash-lcd-ordinary.jpg'] as const)(
  'reads every lap of %s',
  async (name) => {
    expect(await scanLapTimes(readPhoto(name))).toEqual(getExpectedLapTimes(name));
  },
);

test.each([90, 270])('reads a dark phone screen rotated by %d degrees', async (angle) => {
  const name = 'phone-newest-first-ordinary.jpg';
  const rotated = await sharp(readPhoto(name)).rotate(angle).png().toBuffer();
  expect(await scanLapTimes(rotated)).toEqual(getExpectedLapTimes(name));
});

test('reports a photo with glare as poor and doubts its laps', async () => {
  const { grid, isPoorQuality } = await scanner.scanImage(readPhoto('phone-newest-first-hard.jpg'));
  expect(isPoorQuality).toBe(true);
  expect(readRunsFromGrid(grid).runs[0]!.laps.filter((lap) => !lap.doubt)).toEqual([]);
});

test('returns an empty grid for a photo without text', async () => {
  expect(await scanner.scanImage(readPhoto('blank-ordinary.jpg'))).toEqual({ grid: [], isPoorQuality: false });
});

test('returns an empty grid for an image one pixel high', async () => {
  const image = await sharp({ create: { width: 3000, height: 1, channels: 4, background: 'red' } })
    .png()
    .toBuffer();
  expect((await scanner.scanImage(image)).grid).toEqual([]);
});

test('refuses a truncated JPEG as corrupt_image', async () => {
  const truncated = readPhoto('dash-lcd-ordinary.jpg').subarray(0, 20_000);
  await expect(scanner.scanImage(truncated)).rejects.toMatchObject({ code: 'corrupt_image' });
});
