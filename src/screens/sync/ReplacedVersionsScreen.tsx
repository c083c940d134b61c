import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ReplacedVersionPanel } from '../../components/sync/ReplacedVersionPanel';
import { dismissReplacedVersions, listReplacedVersions } from '../../db/sync/replacedVersions';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';
import { useWrite } from '../../hooks/useWrite';
import { askConfirmation } from '../../stores/dialogStore';

export function ReplacedVersionsScreen() {
  const { t } = useTranslation('sync');
  const runWrite = useWrite();
  const { refresh } = useSync();
  const query = useLiveQuery(['replaced_versions'], listReplacedVersions);
  const versionIds = query.data?.map((version) => version.versionId) ?? [];

  async function discardAllVersions() {
    const isConfirmed = await askConfirmation({
      title: t('replaced.discard.title', { count: versionIds.length }),
      message: t('replaced.discard.message', { count: versionIds.length }),
      confirmLabel: t('replaced.discardAll'),
    });
    if (isConfirmed) await runWrite((transaction) => dismissReplacedVersions(transaction, versionIds), refresh);
  }

  return (
    <ScreenLayout title={t('replaced.title')}>
      <QueryView query={query}>
        {(versions) =>
          versions.length === 0 ? (
            <MessageView
              icon="git-compare-outline"
              title={t('replaced.empty.title')}
              message={t('replaced.empty.message')}
            />
          ) : (
            <ListContent
              data={versions}
              keyExtractor={(version) => version.versionId}
              renderItem={({ item }) => <ReplacedVersionPanel version={item} />}
              onRefresh={refresh}
            />
          )
        }
      </QueryView>
      {versionIds.length > 1 && (
        <ActionBar>
          <PillButton variant="outline" label={t('replaced.discardAll')} onPress={discardAllVersions} />
        </ActionBar>
      )}
    </ScreenLayout>
  );
}
