import {
  createDoneTask,
  createExercise,
  createTrainingData,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../../test/support/records';
import {addDays} from '../dates';
import {createPlanContext} from '../dayPlan';
import {createWorkoutDraft, getWorkoutChanges} from '../workoutRecords';
import {createDuplicateDraft, getCurrentTarget} from './currentTargets';
import {applyTaskSettings, moveTask, removeTask, type TaskSettings} from './editorTasks';
import {getSupersetLinks} from './supersets';

const exercises = new Map([['push_up', createExercise()]]);
const workout = createWorkout();
const pushUp = createWorkoutTask();
const easyTasks = [0, 2].map(daysAgo =>
  createDoneTask({date: addDays(TEST_DATE, -daysAgo), effort: 2}),
);

function createContext(workoutTasks = [pushUp]) {
  return createPlanContext(
    createTrainingData({workouts: [workout], workoutTasks, tasks: easyTasks}),
    exercises,
    TEST_DATE,
  );
}

/** Edits a Push-up of 3 × 10 that has adapted to 3 × 11, and returns its target after the save. */
function getTargetAfterEdit(edits: Partial<TaskSettings>) {
  const context = createContext();
  const initialSettings = {
    target: getCurrentTarget(pushUp, context),
    restSeconds: undefined,
    isSupersetWithNext: false,
    autoAdjust: true,
  };
  const tasks = applyTaskSettings([pushUp], 0, {
    initialSettings,
    settings: {...initialSettings, ...edits},
  });
  const [savedTask] = getWorkoutChanges({...workout, tasks}, context).workoutTasks;
  return getCurrentTarget(savedTask, createContext([savedTask]));
}

describe('a task whose target has adapted', () => {
  test('keeps that target when only its rest changes', () => {
    expect(getTargetAfterEdit({restSeconds: 30})).toEqual({sets: 3, reps: 11});
  });

  test('keeps that target when it stops adapting', () => {
    expect(getTargetAfterEdit({autoAdjust: false})).toEqual({sets: 3, reps: 11});
  });

  test('can be set back to its original prescription', () => {
    expect(getTargetAfterEdit({target: {sets: 3, reps: 10}})).toEqual({sets: 3, reps: 10});
  });

  test('loses its reps when it becomes a timed task', () => {
    expect(getTargetAfterEdit({target: {sets: 3, seconds: 30}})).toEqual({sets: 3, seconds: 30});
  });

  test('gives that target to a duplicate', () => {
    const context = createContext();

    const duplicate = createDuplicateDraft(
      createWorkoutDraft(context.data, workout),
      'Copy',
      context,
    );

    expect(duplicate.tasks).toMatchObject([{sets: 3, reps: 11}]);
  });
});

describe('a superset', () => {
  const tasks = ['a', 'a', undefined].map(supersetId => createWorkoutTask({supersetId}));

  test('stays when its tasks swap', () => {
    expect(getSupersetLinks(moveTask(tasks, 0, 1))).toEqual([true, false, false]);
  });

  test('ends when another task moves between its tasks', () => {
    expect(moveTask(tasks, 2, 1).map(task => task.supersetId)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('ends when one of its two tasks is removed', () => {
    expect(removeTask(tasks, 0).map(task => task.supersetId)).toEqual([undefined, undefined]);
  });

  test('grows when its last task is linked to the next one', () => {
    const initialSettings = {
      target: {sets: 3, reps: 10},
      restSeconds: undefined,
      isSupersetWithNext: false,
      autoAdjust: true,
    };

    const result = applyTaskSettings(tasks, 1, {
      initialSettings,
      settings: {...initialSettings, isSupersetWithNext: true},
    });

    expect(getSupersetLinks(result)).toEqual([true, true, false]);
  });
});
