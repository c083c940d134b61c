import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestRow } from '../../components/assist/RequestRow';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ASSIST_HISTORY_TABLES, listAssistHistory } from '../../db/assist/assistRequests';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

const PAGE_SIZE = 30;

export function AssistHistoryScreen({ route }: ScreenProps<'AssistHistory'>) {
  const { t } = useTranslation('assist');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery(ASSIST_HISTORY_TABLES, listAssistHistory, route.params.vehicleId, limit);
  return (
    <ScreenLayout title={t('history.title')}>
      <QueryView query={keepPreviousData(query)}>
        {(history) => (
          <ListContent
            data={history}
            keyExtractor={({ request }) => request.id}
            renderItem={({ item }) => <RequestRow entry={item} />}
            onEndReached={() => setLimit(history.length + PAGE_SIZE)}
            emptyView={
              <MessageView icon="time-outline" title={t('history.empty.title')} message={t('history.empty.message')} />
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
