import type {Routine} from '../models/program';
import {createRandomId} from './ids';
import {
  createWorkoutDraft,
  getWorkoutChanges,
  type WorkoutChanges,
  type WorkoutContext,
  type WorkoutData,
  type WorkoutDraft,
} from './workoutRecords';

export const REST_DAY_ROUTINE_ID = 'rest_day_mobility';

/** Returns the user's copy of `routine`, so that it keeps its progress, or a new one. */
export function getRoutineDraft(routine: Routine, data: WorkoutData): WorkoutDraft {
  const copy = data.workouts.find(({routineId}) => routineId === routine.id);
  return copy
    ? createWorkoutDraft(data, copy)
    : {
        id: createRandomId(),
        name: routine.name,
        source: 'library',
        routineId: routine.id,
        tasks: routine.tasks,
      };
}

/** Returns the records that put `draft` on today's list and keep the rest of its schedule. */
export function getDoTodayChanges(draft: WorkoutDraft, context: WorkoutContext): WorkoutChanges {
  const {weekdays = [], dates = []} = draft.schedule ?? {};
  return getWorkoutChanges(
    {...draft, schedule: {weekdays, dates: [...dates, context.today]}},
    context,
  );
}
