import { MAX_QUERY_LENGTH } from '@crossweight/core/search/searchTerms';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedContent } from '../../components/common/FixedContent';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SearchField } from '../../components/common/SearchField';
import type { SearchKind } from '../../components/search/searchHits';
import { SearchResultList } from '../../components/search/SearchResultList';
import { SEARCH_TABLES, searchNotebook } from '../../db/search/searchNotebook';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';

const INITIAL_LIMITS: Record<SearchKind, number> = { tracks: 3, vehicles: 3, setups: 3, weekends: 3, sessions: 8 };
const PAGE_SIZE = 20;

// A keystroke must not redraw the previous results before its own query starts.
const MemoizedResultList = memo(SearchResultList);

export function SearchScreen() {
  const { t } = useTranslation('insights');
  const today = useToday();
  const [text, setText] = useState('');
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  // One extra hit tells whether there are more.
  const queryLimit = Math.max(...Object.values(limits)) + 1;
  const query = keepPreviousData(useLiveQuery(SEARCH_TABLES, searchNotebook, text, today, queryLimit));

  const showMore = useCallback(
    (kind: SearchKind) => setLimits((current) => ({ ...current, [kind]: current[kind] + PAGE_SIZE })),
    [],
  );

  function changeText(newText: string) {
    setText(newText);
    setLimits(INITIAL_LIMITS);
  }

  return (
    <ScreenLayout title={t('search.title')}>
      <FixedContent>
        <SearchField
          autoFocus
          label={t('search.field')}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={changeText}
        />
      </FixedContent>
      <QueryView query={query}>
        {(results) => <MemoizedResultList results={results} today={today} limits={limits} onShowMore={showMore} />}
      </QueryView>
    </ScreenLayout>
  );
}
