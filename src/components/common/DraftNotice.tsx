import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Tells the user that a form shows a restored draft, and offers to discard it. */
export function DraftNotice({ onDiscard }: { onDiscard: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="create-outline"
      message={t('draftRestored')}
      action={{ label: t('actions.discardDraft'), onPress: onDiscard }}
    />
  );
}
