import type {Routine} from '../../models/program';
import {useCatalogItems} from './useCatalogItems';
import type {CatalogState} from './useCatalogQuery';

export function useRoutines(): CatalogState & {routines: readonly Routine[]} {
  const {items, ...state} = useCatalogItems('routines');
  return {routines: items, ...state};
}
