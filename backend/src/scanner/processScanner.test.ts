import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import sharp from 'sharp';
import { createProcessScanner, type ProcessScannerOptions } from './processScanner';
import type { Scanner } from './scanner';

const WORKER_PATH = path.join(__dirname, '../../../test/fixtures/scanner/scriptedWorker.js');
const IMAGE_WIDTHS = { respond: 1, crash: 2, hang: 3 };
const TIMEOUT_MS = 1_000;
const IDLE_TIMEOUT_MS = 60_000;

let scanner: Scanner;

function startScanner(options: Partial<ProcessScannerOptions> = {}) {
  scanner = createProcessScanner({
    workerPath: WORKER_PATH,
    timeoutMs: TIMEOUT_MS,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    ...options,
  });
}

function createImage(width: number) {
  return sharp({ create: { width, height: 1, channels: 3, background: 'white' } });
}

/** Resolves to the process ID of the worker that responded. */
async function requestBehavior(behavior: keyof typeof IMAGE_WIDTHS): Promise<number> {
  const { grid } = await scanner.scanImage(await createImage(IMAGE_WIDTHS[behavior]).png().toBuffer());
  return Number(grid[0]![0]!.text);
}

function isProcessRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

async function waitUntil(predicate: () => boolean) {
  while (!predicate()) await delay(5);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  startScanner();
});

afterEach(async () => {
  await scanner.close();
  jest.useRealTimers();
});

test('reuses one worker for consecutive scans', async () => {
  expect(await requestBehavior('respond')).toBe(await requestBehavior('respond'));
});

test('rejects a scan beyond maxQueueLength', async () => {
  startScanner({ maxQueueLength: 2 });
  const scans = [requestBehavior('hang'), requestBehavior('hang'), requestBehavior('hang')];
  await expect(Promise.race(scans)).rejects.toMatchObject({
    code: 'scanner_busy',
    cause: expect.stringContaining('maxQueueLength'),
  });
});

test('rejects a scan after timeoutMs and runs the next in a new worker', async () => {
  const hangingScan = requestBehavior('hang');
  await waitUntil(() => jest.getTimerCount() > 0);
  jest.advanceTimersByTime(TIMEOUT_MS);
  await expect(hangingScan).rejects.toMatchObject({ code: 'scan_timeout' });
  expect(isProcessRunning(await requestBehavior('respond'))).toBe(true);
});

test('starts a new worker after a crash', async () => {
  const firstProcessId = await requestBehavior('respond');
  await expect(requestBehavior('crash')).rejects.toMatchObject({ code: 'scanner_busy' });
  expect(await requestBehavior('respond')).not.toBe(firstProcessId);
});

test('stops the worker after idleTimeoutMs and starts another on demand', async () => {
  const firstProcessId = await requestBehavior('respond');
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  await waitUntil(() => !isProcessRunning(firstProcessId));
  expect(await requestBehavior('respond')).not.toBe(firstProcessId);
});

test('close stops the worker', async () => {
  const processId = await requestBehavior('respond');
  await scanner.close();
  expect(isProcessRunning(processId)).toBe(false);
});

test('rejects a scan after close', async () => {
  await scanner.close();
  await expect(requestBehavior('respond')).rejects.toMatchObject({ code: 'scanner_busy' });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a JPEG signature without an image', Buffer.from('ffd8ffe000000000', 'hex')],
])('refuses %s as corrupt_image', async (_name, bytes) => {
  await expect(scanner.scanImage(bytes)).rejects.toMatchObject({ code: 'corrupt_image' });
});

test('refuses an image whose header declares more pixels than the limit', async () => {
  const jpeg = await createImage(1).jpeg().toBuffer();
  const sizeOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
  jpeg.writeUInt16BE(20_000, sizeOffset);
  jpeg.writeUInt16BE(20_000, sizeOffset + 2);
  await expect(scanner.scanImage(jpeg)).rejects.toMatchObject({ code: 'image_too_large' });
});
