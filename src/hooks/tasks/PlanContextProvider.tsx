import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {createPlanContext} from '../../domain/dayPlan';
import {useExercises} from '../catalog/useExercises';
import {useStoreSelector} from '../store/useStoreSelector';
import {useToday} from '../useToday';
import {CurrentPlanContext} from './usePlanContext';

/** Folds the recent weeks into the summary once per write, for all callers of `usePlanContext`. */
export function PlanContextProvider({children}: PropsWithChildren): ReactElement {
  const data = useStoreSelector(snapshot => snapshot);
  const {exerciseMap} = useExercises();
  const today = useToday();
  const context = useMemo(
    () => createPlanContext(data, exerciseMap, today),
    [data, exerciseMap, today],
  );
  return <CurrentPlanContext value={context}>{children}</CurrentPlanContext>;
}
