import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import { useTranslation } from 'react-i18next';
import { dismissReplacedVersions } from '../db/sync/replacedVersions';
import { restoreVersion } from '../db/sync/restoreVersion';
import { askConfirmation } from '../stores/dialogStore';
import { showSnackbar } from '../stores/snackbarStore';
import { useAppNavigation } from './useAppNavigation';
import { useSync } from './useSync';
import { useWrite } from './useWrite';

/** Each action ends the review of `version` and leaves its screen. */
export function useReplacedVersionActions(version: ReplacedVersion) {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const { refresh } = useSync();

  function dismissVersion(): Promise<void> {
    return runWrite(
      (transaction) => dismissReplacedVersions(transaction, [version.versionId]),
      () => {
        void refresh();
        navigation.goBack();
      },
    );
  }

  function restoreWholeVersion(): Promise<void> {
    return runWrite(
      (transaction) => restoreVersion(transaction, version),
      () => {
        showSnackbar(t('replaced.restored'));
        navigation.goBack();
      },
    );
  }

  async function confirmDiscard(): Promise<void> {
    const dialog = {
      title: t('replaced.discard.title', { count: 1 }),
      message: t('replaced.discard.message', { count: 1 }),
    };
    if (await askConfirmation({ ...dialog, confirmLabel: t('discard') })) await dismissVersion();
  }

  async function confirmRestore(): Promise<void> {
    const dialog = { title: t('replaced.restoreAll.title'), message: t('replaced.restoreAll.message') };
    if (await askConfirmation({ ...dialog, confirmLabel: t('replaced.restoreAll.action') }))
      await restoreWholeVersion();
  }

  return { dismissVersion, restoreWholeVersion, confirmDiscard, confirmRestore };
}
