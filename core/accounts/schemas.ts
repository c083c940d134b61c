import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../records/fields';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 30;
const MAX_EMAIL_LENGTH = 254;

const normalizedEmailSchema = z.string().trim().toLowerCase();
const emailSchema = normalizedEmailSchema.max(MAX_EMAIL_LENGTH).regex(z.regexes.html5Email);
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

export const passwordChangeSchema = z.object({ currentPassword: z.string().min(1), newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(RESET_CODE_LENGTH)
    .regex(/^\d+$/),
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const googleStartSchema = z.object({
  codeChallenge: z.base64url().length(43),
  returnUrl: z.url().max(2_000),
});
export type GoogleStart = z.infer<typeof googleStartSchema>;

/** The server's single-use code, and the PKCE verifier of the app that started the flow. */
export const googleGrantSchema = z.object({ code: z.string(), codeVerifier: z.string() });
export type GoogleGrant = z.infer<typeof googleGrantSchema>;

/** The optional features that the server is configured for. */
export const signInOptionsSchema = z.object({ google: z.boolean(), passwordReset: z.boolean() });
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const accountUserSchema = z.object({
  id: z.guid(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
  hasPassword: z.boolean(),
  hasGoogle: z.boolean(),
});
export type AccountUser = z.infer<typeof accountUserSchema>;

export const signInResultSchema = z.object({ token: z.string(), user: accountUserSchema, isNewUser: z.boolean() });
export type SignInResult = z.infer<typeof signInResultSchema>;
