import type {CatalogItems, CatalogName} from '../../api/catalog';
import {useServices} from '../../contexts/ServicesContext';
import {getCatalogQuery} from './catalogQueries';
import {useCatalogQuery, type CatalogState} from './useCatalogQuery';

const NO_ITEMS: readonly never[] = [];

/** Returns the valid documents of a catalog collection; empty until `status` is `ready`. */
export function useCatalogItems<N extends CatalogName>(
  name: N,
): CatalogState & {items: readonly CatalogItems[N][]} {
  const {data, status, retry} = useCatalogQuery(getCatalogQuery(useServices(), name));
  return {items: data?.items ?? NO_ITEMS, status, retry};
}
