import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDataException } from '../db/databaseErrors';
import { ApiError, BadRequestError, NotFoundError, RateLimitError } from '../errors';

/** What Express, its body parser and its file server throw for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (isDataException(error)) return new BadRequestError('The request contains a value that cannot be stored');
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === undefined) return null;
  if (status === 413) return new ApiError(status, 'too_large', 'The request body exceeds the size limit');
  // A parser's own message quotes the body, which may contain a password.
  return new ApiError(status, 'invalid_request', `${STATUS_CODES[status]}: malformed URL, header or JSON body`);
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new NotFoundError('No route matches this method and path');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = convertToApiError(error);
    if (!apiError) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message } = apiError ?? new ApiError(500, 'internal', 'Internal server error');
    if (apiError instanceof RateLimitError) response.set('Retry-After', String(apiError.retryAfterSeconds));
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(status).json({ error: { code, message } });
  };
}
