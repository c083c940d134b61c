import { createSyncScheduler, type SyncScheduler } from './scheduler';

const SYNC_DURATION_MS = 100;
const runSync = jest.fn<Promise<void>, []>();
let scheduler: SyncScheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runSync.mockReset().mockImplementation(() => new Promise((resolve) => setTimeout(resolve, SYNC_DURATION_MS)));
  scheduler = createSyncScheduler(runSync);
});
afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('requests during a sync share one more sync, which starts after it', async () => {
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1);

  void scheduler.requestSync();
  void scheduler.requestSync();

  await jest.advanceTimersByTimeAsync(1);
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(5 * SYNC_DURATION_MS);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('syncNow rejects with the error of its sync', async () => {
  runSync.mockRejectedValue(new Error('offline'));

  await expect(scheduler.syncNow()).rejects.toThrow('offline');
});

test('the retry delay doubles up to a minute, and a success returns to polling', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startSeconds: number[] = [];
  runSync.mockImplementation(async () => {
    startSeconds.push(Date.now() / 1_000);
    if (startSeconds.length <= 6) throw new Error('offline');
  });

  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(160_000);

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 152]);
});

test('no sync starts after stop', async () => {
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1);
  void scheduler.requestSync();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});
