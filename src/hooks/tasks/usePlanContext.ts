import {useMemo} from 'react';
import {createPlanContext, type PlanContext} from '../../domain/dayPlan';
import {useExercises} from '../catalog/useExercises';
import {useStoreSelector} from '../store/useStoreSelector';
import {useToday} from '../useToday';

/** Returns the input of the planning rules. It changes with every write to the store. */
export function usePlanContext(): PlanContext {
  const data = useStoreSelector(snapshot => snapshot);
  const {exerciseMap} = useExercises();
  const today = useToday();
  return useMemo(() => createPlanContext(data, exerciseMap, today), [data, exerciseMap, today]);
}
