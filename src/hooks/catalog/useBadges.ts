import type {Badge} from '../../models/badge';
import {useCatalogItems} from './useCatalogItems';
import type {CatalogState} from './useCatalogQuery';

export function useBadges(): CatalogState & {badges: readonly Badge[]} {
  const {items, ...state} = useCatalogItems('badges');
  return {badges: items, ...state};
}
