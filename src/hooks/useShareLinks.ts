import { extractShareCode } from '@crossweight/core/shares/shareLink';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { navigationRef } from '../navigation/navigationRef';
import { useAccountStore } from '../stores/accountStore';
import {
  clearPendingShareCode,
  restorePendingShareCode,
  savePendingShareCode,
  usePendingShareStore,
} from '../stores/pendingShareStore';

function captureShareLink(url: string | null): void {
  const code = url && extractShareCode(url);
  // While a user is signed in, the navigator opens links by itself.
  if (code && useAccountStore.getState().status !== 'signedIn') void savePendingShareCode(code);
}

/** Keeps a share link that arrives while signed out. Call it once, after the account is restored. */
export function useShareLinkCapture(): void {
  // Read during the first render: in a browser the navigator then replaces the URL with that of Sign-in.
  const [launchUrl] = useState(getLinkingURL);
  useEffect(() => {
    captureShareLink(launchUrl);
    void restorePendingShareCode();
    const subscription = addEventListener('url', ({ url }) => captureShareLink(url));
    return () => subscription.remove();
  }, [launchUrl]);
}

/** Opens the kept link. Requires a signed-in user and a ready navigator. */
export function usePendingShareLink(): void {
  const code = usePendingShareStore((state) => state.code);
  useEffect(() => {
    if (code === null) return;
    navigationRef.navigate('SharedSetup', { code });
    void clearPendingShareCode();
  }, [code]);
}
