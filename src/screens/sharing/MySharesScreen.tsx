import { useTranslation } from 'react-i18next';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ShareRow } from '../../components/sharing/ShareRow';
import { listShares } from '../../db/shares/shareQueries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSync } from '../../hooks/useSync';

export function MySharesScreen() {
  const { t } = useTranslation('sharing');
  const { refresh } = useSync();
  const query = useLiveQuery(['shares', 'setups'], listShares);
  return (
    <ScreenLayout title={t('mine.title')}>
      <QueryView query={query}>
        {(shares) =>
          shares.length === 0 ? (
            <MessageView icon="share-outline" title={t('mine.empty.title')} message={t('mine.empty.message')} />
          ) : (
            <ListContent
              data={shares}
              keyExtractor={(share) => share.code}
              renderItem={({ item }) => <ShareRow share={item} />}
              onRefresh={refresh}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
