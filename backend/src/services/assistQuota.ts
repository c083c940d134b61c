import { DAILY_REQUEST_LIMIT, type AssistQuota } from '@crossweight/core/assist/context';
import type { Queryable } from '../db/pool';
import { RateLimitError } from '../errors';

const DAY_MS = 24 * 60 * 60 * 1000;

// One statement, so the row lock makes parallel requests count one at a time.
// GREATEST keeps a server whose clock is behind from reopening the previous day.
const CONSUME_REQUEST_SQL = `
  INSERT INTO assist_usage AS usage (user_id, day, request_count) VALUES ($1, $2, 1)
  ON CONFLICT (user_id) DO UPDATE
    SET request_count = CASE WHEN usage.day < excluded.day THEN 1 ELSE usage.request_count + 1 END,
        day = GREATEST(usage.day, excluded.day)
    WHERE usage.day < excluded.day OR usage.request_count < $3
  RETURNING request_count`;

interface UsageRow {
  request_count: number;
}

function formatUtcDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

function getNextUtcMidnight(time: number): number {
  return (Math.floor(time / DAY_MS) + 1) * DAY_MS;
}

function buildQuota(requestCount: number, time: number): AssistQuota {
  return {
    requestsLeft: DAILY_REQUEST_LIMIT - requestCount,
    resetsAt: new Date(getNextUtcMidnight(time)).toISOString(),
  };
}

export async function loadQuota(database: Queryable, userId: string, time: number): Promise<AssistQuota> {
  const { rows } = await database.query<UsageRow>(
    'SELECT request_count FROM assist_usage WHERE user_id = $1 AND day >= $2',
    [userId, formatUtcDay(time)],
  );
  return buildQuota(rows[0]?.request_count ?? 0, time);
}

/** Throws `RateLimitError` when the account has no request left on the UTC day of `time`. */
export async function consumeRequest(database: Queryable, userId: string, time: number): Promise<AssistQuota> {
  const { rows } = await database.query<UsageRow>(CONSUME_REQUEST_SQL, [
    userId,
    formatUtcDay(time),
    DAILY_REQUEST_LIMIT,
  ]);
  const [usage] = rows;
  if (!usage) throw new RateLimitError(Math.ceil((getNextUtcMidnight(time) - time) / 1000));
  return buildQuota(usage.request_count, time);
}
