import type {Program} from '../../models/program';
import {useCatalogItems} from './useCatalogItems';
import type {CatalogState} from './useCatalogQuery';

export function usePrograms(): CatalogState & {programs: readonly Program[]} {
  const {items, ...state} = useCatalogItems('programs');
  return {programs: items, ...state};
}
