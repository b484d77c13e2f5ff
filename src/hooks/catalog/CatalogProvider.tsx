import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {mergeExercises} from '../../domain/customExercises';
import {createExerciseMap} from '../../models/exercise';
import {useStoreSelector} from '../store/useStoreSelector';
import {useCatalogItems} from './useCatalogItems';
import {useCatalogPrefetch} from './useCatalogPrefetch';
import {ExerciseCatalogContext} from './useExercises';

/** Downloads the catalog after sign-in, and merges the exercises once for `useExercises`. */
export function CatalogProvider({children}: PropsWithChildren): ReactElement {
  useCatalogPrefetch();
  const {items, status, retry} = useCatalogItems('exercises');
  const customExercises = useStoreSelector(snapshot => snapshot.customExercises);

  const merged = useMemo(() => {
    const exercises = mergeExercises(items, customExercises);
    return {exercises, exerciseMap: createExerciseMap(exercises)};
  }, [items, customExercises]);
  const catalog = useMemo(() => ({...merged, status, retry}), [merged, status, retry]);

  return <ExerciseCatalogContext value={catalog}>{children}</ExerciseCatalogContext>;
}
