import type { LiveQuery } from './useLiveQuery';

/** While `query` reloads for new arguments, presents its previous result as ready, so that the view does not blink. */
export function keepPreviousData<Data>(query: LiveQuery<Data>): LiveQuery<Data> {
  if (query.status !== 'loading' || query.previousData === undefined) return query;
  return { status: 'ready', data: query.previousData };
}
