import {useServices} from '../../contexts/ServicesContext';
import type {Goal} from '../../models/goal';
import {useWriteRecords} from '../store/useWriteRecords';

export type GoalStatus = 'active' | 'achieved' | 'archived';
export type GoalFields = Pick<Goal, 'type' | 'exerciseId' | 'targetValue' | 'targetDate'>;

export function getGoalStatus({active, achievedAt}: Goal): GoalStatus {
  if (active) {
    return 'active';
  }
  return achievedAt === undefined ? 'archived' : 'achieved';
}

/** Each action resolves to whether the goal was stored. */
interface GoalActions {
  /** Creates the goal if `id` is new. */
  saveGoal(id: string, fields: GoalFields): Promise<boolean>;
  setGoalStatus(id: string, status: GoalStatus): Promise<boolean>;
  deleteGoal(id: string): Promise<boolean>;
}

export function useGoalActions(): GoalActions {
  const {clock} = useServices();
  const writeRecords = useWriteRecords();

  function updateGoal(id: string, fields: Partial<Goal>): Promise<boolean> {
    return writeRecords(({goals}) => ({
      goals: goals.filter(goal => goal.id === id).map(goal => ({...goal, ...fields})),
    }));
  }

  return {
    saveGoal: (id, fields) =>
      writeRecords(({goals}) => ({
        goals: [
          {
            id,
            startDate: clock.getToday(),
            active: true,
            ...goals.find(goal => goal.id === id),
            ...fields,
          },
        ],
      })),
    setGoalStatus: (id, status) =>
      updateGoal(id, {
        active: status === 'active',
        achievedAt: status === 'achieved' ? clock.getNow() : undefined,
      }),
    deleteGoal: id => updateGoal(id, {deleted: true}),
  };
}
