import { useTranslation } from 'react-i18next';
import { usePendingShareStore } from '../../stores/pendingShareStore';
import { Notice } from '../common/Notice';
import { OpenInAppNotice } from './OpenInAppNotice';

export function PendingShareNotice() {
  const { t } = useTranslation('sharing');
  const code = usePendingShareStore((state) => state.code);
  if (code === null) return null;
  return (
    <>
      <Notice tone="accent" icon="link" message={t('link.pending')} />
      <OpenInAppNotice code={code} />
    </>
  );
}
