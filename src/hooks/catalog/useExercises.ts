import {createContext} from 'react';
import {useRequiredContext} from '../../contexts/useRequiredContext';
import type {Exercise, ExerciseMap} from '../../models/exercise';
import type {CatalogState} from './useCatalogQuery';

export interface ExerciseCatalog extends CatalogState {
  /** Catalog and custom exercises by name. The custom ones are present in every status. */
  exercises: readonly Exercise[];
  exerciseMap: ExerciseMap;
}

export const ExerciseCatalogContext = createContext<ExerciseCatalog | null>(null);
ExerciseCatalogContext.displayName = 'ExerciseCatalogContext';

/** Returns the same list and map to every caller until an exercise changes. */
export function useExercises(): ExerciseCatalog {
  return useRequiredContext(ExerciseCatalogContext);
}
