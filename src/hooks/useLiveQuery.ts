import { NavigationContext } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal/es6';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import type { Reader, TableName } from '../db/database';
import { useDatabase } from './useDatabase';

type QueryArgument = string | number | boolean | null | undefined;

export type LiveQuery<Data> =
  | { status: 'ready'; data: Data }
  /** `previousData` is the result for the previous arguments, for a list that should not blink while it reloads. */
  | { status: 'loading'; data?: undefined; previousData?: Data }
  | { status: 'error'; data?: undefined; retry: () => void };

/**
 * Runs `runQuery(database, ...queryArguments)`, and again after each commit that changes one of `tables`.
 * A screen in the background defers that until it regains focus, so a save costs only the visible screen's queries.
 */
export function useLiveQuery<Arguments extends QueryArgument[], Data>(
  tables: readonly TableName[],
  runQuery: (reader: Reader, ...queryArguments: Arguments) => Promise<Data>,
  ...queryArguments: Arguments
): LiveQuery<Data> {
  const database = useDatabase();
  const navigation = useContext(NavigationContext);
  const queryKey = JSON.stringify([tables, queryArguments]);
  const [result, setResult] = useState<{ queryKey: string; query: LiveQuery<Data> }>();

  const fetchData = useEffectEvent(() => runQuery(database, ...queryArguments));
  const subscribeToTables = useEffectEvent((listener: () => void) => database.subscribe(tables, listener));

  useEffect(() => {
    let latestRunId = 0;
    let isStale = false;
    let published: LiveQuery<Data> | undefined;

    async function refreshResult() {
      const runId = ++latestRunId;
      isStale = false;
      let query: LiveQuery<Data>;
      try {
        query = { status: 'ready', data: await fetchData() };
      } catch (error) {
        console.error(error);
        query = { status: 'error', retry: refreshResult };
      }
      if (runId !== latestRunId || isDeepEqual(query, published)) return;
      published = query;
      setResult({ queryKey, query });
    }

    const unsubscribeFromTables = subscribeToTables(() => {
      isStale = true;
      if (!navigation || navigation.isFocused()) void refreshResult();
    });
    const unsubscribeFromFocus = navigation?.addListener('focus', () => {
      if (isStale) void refreshResult();
    });
    void refreshResult();

    return () => {
      latestRunId++;
      unsubscribeFromTables();
      unsubscribeFromFocus?.();
    };
  }, [queryKey, navigation]);

  if (result?.queryKey !== queryKey) return { status: 'loading', previousData: result?.query.data };
  return result.query;
}
