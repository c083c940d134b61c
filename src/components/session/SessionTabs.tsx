import type { Session } from '@crossweight/core/records/session';
import { useTranslation } from 'react-i18next';
import { listDraftKeys } from '../../db/drafts';
import { listUnsavedTabs, SESSION_TABS, type SessionTab } from '../../db/sessions/unsavedDrafts';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { SegmentedTabs } from '../common/SegmentedTabs';

interface SessionTabsProps {
  session: Session;
  selectedTab: SessionTab;
  onSelect: (tab: SessionTab) => void;
}

export function SessionTabs({ session, selectedTab, onSelect }: SessionTabsProps) {
  const { t } = useTranslation('session');
  // Read once a tab switch, not once a keystroke: only the other tabs are marked.
  const draftKeys = keepPreviousData(useLiveQuery<[SessionTab], string[]>([], listDraftKeys, selectedTab)).data ?? [];
  const markedTabs = listUnsavedTabs(session, draftKeys).filter((tab) => tab !== selectedTab);
  const options = SESSION_TABS.map((tab) => {
    const tabName = t(`tabs.${tab}`);
    return { value: tab, label: tabName, note: markedTabs.includes(tab) ? t('unsaved.tab') : undefined };
  });
  return <SegmentedTabs label={t('tabs.label')} options={options} value={selectedTab} onChange={onSelect} />;
}
