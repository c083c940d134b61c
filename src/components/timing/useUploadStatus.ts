import { useTranslation } from 'react-i18next';
import type { Upload } from '../../db/timing/uploads';
import { joinDetails } from '../../i18n/joinDetails';
import { useUploadStore } from '../../stores/uploadStore';

/** An upload's status in words, and the fraction sent while a transfer runs. */
export function useUploadStatus({ id, kind, status, hasJob, failureCode }: Upload) {
  const { t } = useTranslation('timing');
  const progress = useUploadStore((state) => state.progress[id] ?? null);
  const percent = progress === null ? null : t('status.percent', { percent: Math.round(progress * 100) });

  function describeStatus(): string {
    if (status === 'failed') return joinDetails(t('status.failed'), failureCode && t(`failures.${failureCode}.title`));
    if (status !== 'saved' && !hasJob) return t('status.otherDevice');
    if (kind === 'photo') return joinDetails(t(`status.${status}`), status === 'uploading' && percent);
    // A file is read on the device, so its transfer is only a backup.
    const backup = percent ? t('status.backingUp', { percent }) : failureCode && t('status.notBackedUp');
    return joinDetails(t(`status.${status}`), backup);
  }

  return { statusText: describeStatus(), progress };
}
