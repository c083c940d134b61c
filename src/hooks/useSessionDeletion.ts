import type { Session } from '@crossweight/core/records/session';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../stores/dialogStore';
import { useWrite } from './useWrite';

export function useSessionDeletion() {
  const { t } = useTranslation('session');
  const runWrite = useWrite();

  return async function confirmSessionDeletion(session: Session, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('delete.title', { name: getSessionName(session) }),
      message: t('delete.message'),
      confirmLabel: t('menu.delete'),
    });
    if (isConfirmed) await runWrite((transaction) => transaction.deleteRecord('session', session.id), onDeleted);
  };
}
