import { hostname } from 'node:os';
import { buildGoogleOptions, type GoogleOptions } from '../providers/google';
import { createSmtpMailer, type Mailer } from '../providers/mailer';
import type { Settings } from './settings';

export function configureMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const domain = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : hostname();
  return createSmtpMailer(SMTP_URL, MAIL_FROM ?? `no-reply@${domain}`);
}

export function configureGoogle({
  GOOGLE_CLIENT_ID,
  GOOGLE_CLIENT_SECRET,
  PUBLIC_URL,
}: Settings): GoogleOptions | null {
  if (!GOOGLE_CLIENT_ID || !GOOGLE_CLIENT_SECRET || !PUBLIC_URL) return null;
  return buildGoogleOptions(GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET, PUBLIC_URL);
}
