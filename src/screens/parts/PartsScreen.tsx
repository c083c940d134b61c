import { MAX_NAME_LENGTH } from '@crossweight/core/records/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../../components/common/ChipGroup';
import { FixedContent } from '../../components/common/FixedContent';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SearchField } from '../../components/common/SearchField';
import { PartCard } from '../../components/parts/PartCard';
import { PART_FILTERS, type PartFilter, searchParts } from '../../db/parts/partList';
import { PART_TABLES } from '../../db/parts/partSummaries';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

const PAGE_SIZE = 20;

export function PartsScreen({ navigation }: ScreenProps<'Parts'>) {
  const { t } = useTranslation('parts');
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<PartFilter>('all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = keepPreviousData(useLiveQuery(PART_TABLES, searchParts, searchText, filter, limit, today));

  const emptyMessage =
    searchText.trim() === '' && filter === 'all' ? (
      <MessageView icon="construct-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
    ) : (
      <MessageView icon="search-outline" title={t('list.noMatchTitle')} message={t('list.noMatchMessage')} />
    );

  return (
    <ScreenLayout title={t('title')}>
      <FixedContent>
        <SearchField
          label={t('list.search')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_NAME_LENGTH}
        />
        <ChipSelect
          scrolls
          label={t('list.filter')}
          options={PART_FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </FixedContent>
      <QueryView query={query}>
        {({ items, hasMore }) => (
          <ListContent
            data={items}
            keyExtractor={({ part }) => part.id}
            renderItem={({ item }) => (
              <PartCard summary={item} location={item.vehicleName ?? t('spare')} today={today} />
            )}
            onEndReached={() => hasMore && setLimit(items.length + PAGE_SIZE)}
            emptyView={emptyMessage}
            hasFloatingButton
          />
        )}
      </QueryView>
      <FloatingAddButton label={t('addPart')} onPress={() => navigation.navigate('PartForm')} />
    </ScreenLayout>
  );
}
