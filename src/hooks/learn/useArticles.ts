import {useEffect} from 'react';
import {fetchArticles} from '../../api/articles';
import {useServices} from '../../contexts/ServicesContext';
import {MS_PER_HOUR} from '../../domain/dates';
import {PERSISTED_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import type {Article} from '../../models/article';
import {useCatalogQuery, type CatalogState} from '../catalog/useCatalogQuery';
import {useEntitlement} from '../entitlement/useEntitlement';

const STALE_TIME_MS = 6 * MS_PER_HOUR;

export const articleKeys = {all: ['articles'] as const};

export interface ArticlesState extends CatalogState {
  articles: readonly Article[];
}

/** Returns the articles with their bodies, which stay readable offline. Use it inside `ProGate`. */
export function useArticles(): ArticlesState {
  const {firebase} = useServices();
  const {refresh} = useEntitlement();
  const {data, status, retry} = useCatalogQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: articleKeys.all,
    queryFn: () => fetchArticles(firebase.firestore),
    staleTime: STALE_TIME_MS,
  });
  // The rules may have refused the query because the cached entitlement is out of date.
  useEffect(() => {
    if (status === 'error') {
      refresh();
    }
  }, [status, refresh]);
  return {articles: data ?? [], status, retry};
}
