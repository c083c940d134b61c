import { startTestServer, type TestServer } from '../../../test/support/server';
import { createTestDatabase, type TestDatabase } from '../../../test/support/serverDatabase';
import { RateLimitError } from '../errors';
import { deleteExpiredRows } from './expiredRows';
import { createBatchedRateLimiter, createRateLimiter } from './rateLimiter';

const RATE_LIMIT = { name: 'test', limit: 20, windowSeconds: 3_600 };
let database: TestDatabase;
let servers: [TestServer, TestServer];

beforeAll(async () => {
  database = await createTestDatabase();
  // Both servers migrate the empty database at once.
  servers = await Promise.all([startTestServer({ database }), startTestServer({ database })]);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

async function countAdmitted(consumePoints: () => Promise<void>, attemptCount: number): Promise<number> {
  let admittedCount = 0;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await consumePoints().then(
      () => admittedCount++,
      (error) => expect(error).toBeInstanceOf(RateLimitError),
    );
  }
  return admittedCount;
}

it('admits exactly the limit across two concurrent servers', async () => {
  const limiters = servers.map(({ pool }) => createRateLimiter(pool, RATE_LIMIT));
  const counts = await Promise.all(limiters.map((limiter) => countAdmitted(() => limiter.consumePoints('exact'), 20)));
  expect(counts[0]! + counts[1]!).toBe(RATE_LIMIT.limit);
});

it('exceeds the limit by less than one batch on a second server when batched', async () => {
  const [first, second] = servers.map(({ pool }) => createBatchedRateLimiter(pool, RATE_LIMIT, 5));
  expect(await countAdmitted(() => first!.consumePoints('batched'), 30)).toBe(RATE_LIMIT.limit);
  expect(await countAdmitted(() => second!.consumePoints('batched'), 30)).toBe(4);
});

it('deletes a counter only after its window', async () => {
  const { pool } = servers[0];
  const countRows = async () => (await pool.query("SELECT FROM rate_limits WHERE key LIKE 'expiring:%'")).rowCount;
  await createRateLimiter(pool, { ...RATE_LIMIT, name: 'expiring' }).consumePoints('key');

  await deleteExpiredRows(pool, { getTime: Date.now });
  expect(await countRows()).toBe(1);
  await deleteExpiredRows(pool, { getTime: () => Date.now() + 2 * RATE_LIMIT.windowSeconds * 1000 });
  expect(await countRows()).toBe(0);
});
