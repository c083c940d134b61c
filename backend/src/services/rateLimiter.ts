import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors';
import { hashSecret } from './secrets';

export interface RateLimit {
  name: string;
  limit: number;
  windowSeconds: number;
}

function throwRateLimitError(rejection: unknown): never {
  throw rejection instanceof RateLimiterRes ? new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000)) : rejection;
}

/** A fixed-window counter that all servers share. Keys are stored hashed because they include addresses. */
export function createRateLimiter(pool: Pool, { name, limit, windowSeconds }: RateLimit) {
  const counter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  return {
    /** Throws `RateLimitError` once `key` exceeds the limit. */
    async consumePoints(key: string, points = 1): Promise<void> {
      await counter.consume(hashSecret(key), points).catch(throwRateLimitError);
    },

    /** Throws `RateLimitError` if `key` has used up the limit. Consumes nothing. */
    async assertPointsRemain(key: string): Promise<void> {
      const state = await counter.get(hashSecret(key));
      if (state?.remainingPoints === 0) throwRateLimitError(state);
    },

    async resetCounter(key: string): Promise<void> {
      await counter.delete(hashSecret(key));
    },
  };
}

/** For hot paths: counts in memory and updates the shared counter once every `batchSize` requests. */
export function createBatchedRateLimiter(pool: Pool, rateLimit: RateLimit, batchSize: number) {
  const sharedLimiter = createRateLimiter(pool, rateLimit);
  const localCounter = new RateLimiterMemory({ points: rateLimit.limit, duration: rateLimit.windowSeconds });

  return {
    async consumePoints(key: string): Promise<void> {
      const { consumedPoints } = await localCounter.consume(key).catch(throwRateLimitError);
      if (consumedPoints % batchSize !== 0) return;
      try {
        await sharedLimiter.consumePoints(key, batchSize);
      } catch (error) {
        if (error instanceof RateLimitError) await localCounter.block(key, Math.max(error.retryAfterSeconds, 1));
        throw error;
      }
    },
  };
}
