import { formatShareCode } from '@crossweight/core/shares/shareCode';
import type { ShareRequest } from '@crossweight/core/shares/snapshot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyShareFailure } from '../services/shares';
import { askConfirmation } from '../stores/dialogStore';
import { showSnackbar } from '../stores/snackbarStore';
import { useServices } from './useServices';
import { useSync } from './useSync';

export function useShareActions() {
  const { t } = useTranslation('sharing');
  const { shares } = useServices();
  const { syncNow, refresh } = useSync();
  const [isPending, setIsPending] = useState(false);

  async function runRequest<Result>(sendRequest: () => Promise<Result>, onSuccess: (result: Result) => void) {
    setIsPending(true);
    try {
      const result = await sendRequest();
      // Only the server writes share records, so the device learns of the change by a pull.
      await refresh();
      onSuccess(result);
    } catch (error) {
      showSnackbar(t(`failure.${classifyShareFailure(error)}`), { isError: true });
    } finally {
      setIsPending(false);
    }
  }

  function createShare(request: ShareRequest, onCreated: (share: { code: string }) => void) {
    return runRequest(async () => {
      // The server takes the snapshot from its own copy of the setup.
      await syncNow();
      return shares.createShare(request);
    }, onCreated);
  }

  async function revokeShare(code: string) {
    const isConfirmed = await askConfirmation({
      title: t('revoke.title', { code: formatShareCode(code) }),
      message: t('revoke.message'),
      confirmLabel: t('revoke.action'),
    });
    if (!isConfirmed) return;
    await runRequest(
      () => shares.revokeShare(code),
      () => showSnackbar(t('revoke.done')),
    );
  }

  return { createShare, revokeShare, isPending };
}
