import type { Session } from '@crossweight/core/records/session';
import { useTranslation } from 'react-i18next';
import { listUnsavedTabs } from '../../db/sessions/unsavedDrafts';
import { Row } from '../common/Stack';
import { Tag } from '../common/Tag';

/** A draft counts for nothing until it is saved, so it must not stay hidden in its session. */
export function UnsavedTag({ sessions, draftKeys }: { sessions: Session[]; draftKeys: string[] }) {
  const { t } = useTranslation('session');
  const tabs = new Set(sessions.flatMap((session) => listUnsavedTabs(session, draftKeys)));
  if (tabs.size === 0) return null;
  const tabNames = [...tabs].map((tab) => t(`tabs.${tab}`)).join(', ');
  return (
    <Row>
      <Tag tone="warning" icon="create-outline" label={t('unsaved.tag', { tabNames })} />
    </Row>
  );
}
