import type { GoogleGrant } from '@crossweight/core/accounts/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { authorizeWithGoogle, type GooglePurpose, resumeGoogleAuthorization } from '../../device/googleAuthorization';
import { useServices } from '../useServices';

interface GoogleFlowHandlers {
  onGrant: (grant: GoogleGrant) => Promise<void>;
  onFailure: (error: unknown) => void;
}

/** Starts a Google authorization on demand, and on mount completes one whose redirect launched the app. */
export function useGoogleFlow(purpose: GooglePurpose, { onGrant, onFailure }: GoogleFlowHandlers) {
  const { accounts } = useServices();
  const [isPending, setIsPending] = useState(false);

  async function redeemGrant(grant: GoogleGrant | null): Promise<void> {
    if (!grant) return;
    setIsPending(true);
    await onGrant(grant);
  }

  function completeFlow(authorization: Promise<GoogleGrant | null>): Promise<void> {
    return authorization
      .then(redeemGrant)
      .catch(onFailure)
      .finally(() => setIsPending(false));
  }

  function startFlow(): Promise<void> {
    setIsPending(true);
    return completeFlow(authorizeWithGoogle(accounts, purpose));
  }

  const resumeFlow = useEffectEvent(() => completeFlow(resumeGoogleAuthorization(purpose)));
  useEffect(() => {
    void resumeFlow();
  }, []);

  return { startFlow, isPending };
}
