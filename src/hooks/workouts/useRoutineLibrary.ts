import {useMemo} from 'react';
import {sortByFit} from '../../domain/workouts/profileFit';
import {createLibraryRoutine, type LibraryRoutine} from '../../domain/workouts/routineLibrary';
import type {CatalogState} from '../catalog/useCatalogQuery';
import {useExercises} from '../catalog/useExercises';
import {useRoutines} from '../catalog/useRoutines';
import {useFitProfile} from './useFitProfile';

/** Returns the routines, best fit first. They are ready only once the exercises are too. */
export function useRoutineLibrary(): CatalogState & {routines: LibraryRoutine[]} {
  const {routines, ...routineState} = useRoutines();
  const {exerciseMap, ...exerciseState} = useExercises();
  const profile = useFitProfile();
  const sortedRoutines = useMemo(
    () =>
      sortByFit(
        routines.map(routine => createLibraryRoutine(routine, exerciseMap)),
        routine => routine,
        profile,
      ),
    [routines, exerciseMap, profile],
  );
  return {
    routines: sortedRoutines,
    status: routineState.status === 'ready' ? exerciseState.status : routineState.status,
    retry() {
      routineState.retry();
      exerciseState.retry();
    },
  };
}
