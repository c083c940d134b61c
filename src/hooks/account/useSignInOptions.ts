import type { SignInOptions } from '@crossweight/core/accounts/schemas';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../useServices';

const RETRY_INTERVAL_MS = 10_000;

/** Nothing optional is offered until the server has confirmed it. */
export function useSignInOptions(): SignInOptions {
  const { accounts } = useServices();
  const [options, setOptions] = useState<SignInOptions | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (options) return undefined;
      // A failure is retried by the timer.
      const loadOptions = () => accounts.getSignInOptions().then(setOptions, () => undefined);
      const timer = setInterval(loadOptions, RETRY_INTERVAL_MS);
      void loadOptions();
      return () => clearInterval(timer);
    }, [accounts, options]),
  );

  return options ?? { google: false, passwordReset: false };
}
