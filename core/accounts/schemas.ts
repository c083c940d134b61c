import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../records/fields';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const normalizedEmailSchema = z.string().trim().toLowerCase();
export const emailSchema = normalizedEmailSchema.max(MAX_EMAIL_LENGTH).regex(z.regexes.html5Email);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: z.string().trim().max(MAX_NAME_LENGTH).default(''),
});
export type Registration = z.infer<typeof registrationSchema>;

/** Applies no format rules: credentials that no account could have are refused like any wrong ones. */
export const credentialsSchema = z.object({ email: normalizedEmailSchema.min(1), password: z.string().min(1) });
export type Credentials = z.infer<typeof credentialsSchema>;

export const accountUserSchema = z.object({
  id: z.guid(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
  hasPassword: z.boolean(),
  hasGoogle: z.boolean(),
});
export type AccountUser = z.infer<typeof accountUserSchema>;

export const signInResultSchema = z.object({ token: z.string(), user: accountUserSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
