import { useTranslation } from 'react-i18next';
import { getSyncSummary, SYNC_SUMMARY_TABLES } from '../../db/sync/syncSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import { useSyncStore } from '../../stores/syncStore';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow, RowGroup } from '../common/ListRow';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';
import { formatTimestamp } from './formatTimestamp';

export function SyncSection() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const today = useToday();
  const { refresh } = useSync();
  const isSyncing = useSyncStore((state) => state.isSyncing);
  const failure = useSyncStore((state) => state.failure);
  const summary = useLiveQuery(SYNC_SUMMARY_TABLES, getSyncSummary).data;
  const { unsentCount = 0, rejectedCount = 0, replacedCount = 0, lastSyncedAt } = summary ?? {};

  function describeStatus(): string {
    if (isSyncing) return t('section.syncing');
    if (unsentCount > 0) return t('section.waiting', { count: unsentCount });
    return t(`section.${failure ?? 'upToDate'}`);
  }

  return (
    <Section title={t('section.title')}>
      <RowGroup>
        <ListRow
          icon={failure ? 'cloud-offline-outline' : 'cloud-done-outline'}
          title={describeStatus()}
          subtitle={
            lastSyncedAt
              ? t('section.lastSynced', { time: formatTimestamp(lastSyncedAt, today) })
              : t('section.neverSynced')
          }
          trailing={<IconButton icon="refresh" label={t('section.syncNow')} color="accentText" onPress={refresh} />}
        />
        <ListRow
          icon="git-compare-outline"
          title={t('replaced.title')}
          trailing={<CountChevron count={replacedCount} />}
          onPress={() => navigation.navigate('ReplacedVersions')}
        />
        <ListRow
          icon="alert-circle-outline"
          title={t('rejected.title')}
          trailing={<CountChevron count={rejectedCount} />}
          onPress={() => navigation.navigate('RejectedRecords')}
        />
      </RowGroup>
    </Section>
  );
}

function CountChevron({ count }: { count: number }) {
  return (
    <>
      {count > 0 && <Tag tone="warning" label={String(count)} />}
      <Icon name="chevron-forward" size={18} color="muted" />
    </>
  );
}
