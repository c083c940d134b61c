import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export function getReturnUrl(): string {
  return Linking.createURL('google');
}

/** Resolves with the URL that the browser returned to, or `null` if it was closed. */
export async function openAuthBrowser(authorizationUrl: string): Promise<string | null> {
  const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, getReturnUrl());
  return result.type === 'success' ? result.url : null;
}

/** Android can kill the app while the browser is open. The redirect then launches it. */
export function getLaunchUrl(): Promise<string | null> {
  return Linking.getInitialURL();
}
