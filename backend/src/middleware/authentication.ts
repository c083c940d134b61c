import type { RequestHandler, Response } from 'express';
import type { Pool } from 'pg';
import { ACCOUNT_REQUEST_LIMIT } from '../config/rateLimits';
import { UnauthorizedError } from '../errors';
import type { AccessTokenService, Principal } from '../services/accessTokens';
import { createBatchedRateLimiter } from '../services/rateLimiter';

const RATE_LIMIT_BATCH_SIZE = 100;

/** Requires a valid bearer token and applies the per-account request limit. */
export function createAuthentication(pool: Pool, accessTokens: AccessTokenService): RequestHandler {
  const requestLimiter = createBatchedRateLimiter(pool, ACCOUNT_REQUEST_LIMIT, RATE_LIMIT_BATCH_SIZE);
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new UnauthorizedError();
    const principal = await accessTokens.verifyToken(token);
    response.locals.principal = principal;
    await requestLimiter.consumePoints(principal.userId);
    next();
  };
}

export function getPrincipal(response: Response): Principal {
  const principal: Principal | undefined = response.locals.principal;
  if (!principal) throw new UnauthorizedError();
  return principal;
}

export function getUserId(response: Response): string {
  return getPrincipal(response).userId;
}
