import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import { ADDRESS_SIGN_IN_LIMIT } from '../config/rateLimits';
import { createRateLimiter } from '../services/rateLimiter';

/** Limits the sign-in routes, where there is no account to count by. */
export function createAddressLimit(pool: Pool): RequestHandler {
  const limiter = createRateLimiter(pool, ADDRESS_SIGN_IN_LIMIT);
  return async (request, _response, next) => {
    await limiter.consumePoints(request.ip ?? 'disconnected');
    next();
  };
}
