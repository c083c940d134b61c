import { formatRecordKey } from '@crossweight/core/sync/change';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/common/ActionBar';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { RejectedRecordPanel } from '../../components/sync/RejectedRecordPanel';
import { listRejectedRecords, retryRejectedChanges } from '../../db/sync/rejectedRecords';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useWrite } from '../../hooks/useWrite';
import { showSnackbar } from '../../stores/snackbarStore';

export function RejectedRecordsScreen() {
  const { t } = useTranslation('sync');
  const runWrite = useWrite();
  const query = useLiveQuery(['sync_queue'], listRejectedRecords);
  return (
    <ScreenLayout title={t('rejected.title')}>
      <QueryView query={query}>
        {(rejections) =>
          rejections.length === 0 ? (
            <MessageView
              icon="cloud-done-outline"
              title={t('rejected.empty.title')}
              message={t('rejected.empty.message')}
            />
          ) : (
            <>
              <ListContent
                data={rejections}
                keyExtractor={formatRecordKey}
                renderItem={({ item }) => <RejectedRecordPanel rejection={item} />}
              />
              <ActionBar>
                <PillButton
                  label={t('rejected.retry')}
                  onPress={() => runWrite(retryRejectedChanges, () => showSnackbar(t('rejected.requeued')))}
                />
              </ActionBar>
            </>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
