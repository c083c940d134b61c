/** A failure that is reported to the client as `{ error: { code, message } }`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export class BadRequestError extends ApiError {
  constructor(message: string, code = 'invalid_request') {
    super(400, code, message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message = 'The bearer token is missing, invalid or expired', code = 'unauthorized') {
    super(401, code, message);
  }
}

export class SignInFailedError extends UnauthorizedError {
  constructor() {
    super('Sign-in failed, try again', 'sign_in_failed');
  }
}

/** Not a 401, which tells the app that its token is no longer valid. */
export class WrongPasswordError extends ApiError {
  constructor() {
    super(403, 'wrong_password', 'currentPassword is incorrect');
  }
}

export class NotFoundError extends ApiError {
  constructor(message: string, code = 'not_found') {
    super(404, code, message);
  }
}

export class ConflictError extends ApiError {
  constructor(message: string, code: string) {
    super(409, code, message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rate_limited', `Rate limit exceeded; retry after ${retryAfterSeconds} s`);
  }
}

export class UnavailableError extends ApiError {
  constructor(message: string, code = 'unavailable') {
    super(503, code, message);
  }
}
