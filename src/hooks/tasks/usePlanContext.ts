import {createContext} from 'react';
import {useRequiredContext} from '../../contexts/useRequiredContext';
import type {PlanContext} from '../../domain/dayPlan';

export const CurrentPlanContext = createContext<PlanContext | null>(null);
CurrentPlanContext.displayName = 'CurrentPlanContext';

/** Returns the input of the planning rules. It changes with every write to the store. */
export function usePlanContext(): PlanContext {
  return useRequiredContext(CurrentPlanContext);
}
