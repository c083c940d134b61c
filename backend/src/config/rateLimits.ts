import type { RateLimit } from '../services/rateLimiter';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** Every authenticated request, per account. */
export const ACCOUNT_REQUEST_LIMIT: RateLimit = { name: 'request', limit: 12_000, windowSeconds: MINUTE };
/** Every request to a sign-in route, per IP address. Sized for a whole paddock behind one address. */
export const ADDRESS_SIGN_IN_LIMIT: RateLimit = { name: 'address', limit: 2_000, windowSeconds: 15 * MINUTE };
/** Consecutive wrong passwords, per e-mail address. */
export const PASSWORD_ATTEMPT_LIMIT: RateLimit = { name: 'password', limit: 10, windowSeconds: 15 * MINUTE };
/** Reset messages, per e-mail address. */
export const RESET_MAIL_LIMIT: RateLimit = { name: 'resetMail', limit: 5, windowSeconds: HOUR };
/** Reset code guesses, per e-mail address. */
export const RESET_ATTEMPT_LIMIT: RateLimit = { name: 'resetAttempt', limit: 10, windowSeconds: HOUR };
/** Unknown or revoked share codes, per account. */
export const WRONG_SHARE_CODE_LIMIT: RateLimit = { name: 'wrongShareCode', limit: 20, windowSeconds: 15 * MINUTE };
/** New shares, per account. */
export const SHARE_CREATION_LIMIT: RateLimit = { name: 'shareCreation', limit: 1_000, windowSeconds: 24 * HOUR };
