import type { GoogleGrant } from '@crossweight/core/accounts/schemas';
import * as Crypto from 'expo-crypto';
import type { Accounts } from '../services/accounts';
import { getLaunchUrl, getReturnUrl, openAuthBrowser } from './authBrowser';
import { deleteSecret, readSecret, writeSecret } from './secureStorage';

export type GooglePurpose = 'signIn' | 'link';

function getVerifierKey(purpose: GooglePurpose): string {
  return `crossweight.googleVerifier.${purpose}`;
}

async function calculateCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Consumes the stored verifier. Returns `null` if no flow was started or it was cancelled. */
async function readGrant(purpose: GooglePurpose, returnedUrl: string | null): Promise<GoogleGrant | null> {
  const codeVerifier = await readSecret(getVerifierKey(purpose));
  if (codeVerifier === null) return null;
  await deleteSecret(getVerifierKey(purpose));

  const result = new URLSearchParams(returnedUrl?.split('#')[1] ?? '');
  if (result.get('googleError') === 'failed') throw new Error('Google authorization failed');
  const code = result.get('googleCode');
  return code === null ? null : { code, codeVerifier };
}

export async function authorizeWithGoogle(accounts: Accounts, purpose: GooglePurpose): Promise<GoogleGrant | null> {
  const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
  const codeChallenge = await calculateCodeChallenge(codeVerifier);
  const authorizationUrl = await accounts.startGoogleAuthorization({ codeChallenge, returnUrl: getReturnUrl() });
  await writeSecret(getVerifierKey(purpose), codeVerifier);
  return readGrant(purpose, await openAuthBrowser(authorizationUrl));
}

/** Completes a flow whose redirect launched the app, which is how every flow ends in a browser. */
export async function resumeGoogleAuthorization(purpose: GooglePurpose): Promise<GoogleGrant | null> {
  return readGrant(purpose, await getLaunchUrl());
}
