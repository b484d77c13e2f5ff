import {
  createExercise,
  createTask,
  createTrainingData,
  TEST_DATE,
} from '../../test/support/records';
import {addDays, getWeekStart} from './dates';
import {createPlanContext} from './dayPlan';
import {getEnrollmentChanges} from './enrollmentRecords';
import {getMilestoneChanges} from './milestones';

const exercises = new Map([['push_up', createExercise()]]);
const sessions = [{name: 'A', tasks: [{exerciseId: 'push_up', sets: 3, reps: 10}]}];
const program = {
  id: 'program',
  title: 'Base',
  sessionsPerWeek: 1,
  blocks: [{weekCount: 2, sessions}],
};

/** Returns an enrollment from a device that knows of no other. */
function createEnrollment(overrides = {}) {
  const context = {data: createTrainingData(), exercises, today: TEST_DATE};
  return {...getEnrollmentChanges(program, [1], context).enrollments[0], ...overrides};
}

function getChangedEnrollments(enrollments) {
  const context = createPlanContext(createTrainingData({enrollments}), exercises, TEST_DATE);
  return getMilestoneChanges(context, 5).enrollments;
}

test.each(['active', 'paused'])(
  'abandons the enrollment with the earlier start date if it is %s',
  state => {
    const later = createEnrollment();
    const earlier = createEnrollment({state, startDate: addDays(TEST_DATE, -1)});

    expect(getChangedEnrollments([later, earlier])).toEqual([{...earlier, state: 'abandoned'}]);
  },
);

test('keeps the enrollment that was created last on one date, in any stored order', () => {
  const enrollments = Array.from({length: 20}, () => createEnrollment());
  const expectedIds = new Set(enrollments.slice(0, -1).map(({id}) => id));

  for (const storedEnrollments of [enrollments, enrollments.toReversed()]) {
    expect(new Set(getChangedEnrollments(storedEnrollments).map(({id}) => id))).toEqual(
      expectedIds,
    );
  }
});

test('abandons the earlier enrollment even if it was edited last', () => {
  const earlier = createEnrollment({updatedAt: 9});
  const later = createEnrollment({updatedAt: 1});

  expect(getChangedEnrollments([earlier, later])).toEqual([{...earlier, state: 'abandoned'}]);
});

test('keeps the only open enrollment when a later one has ended', () => {
  const enrollments = [createEnrollment(), createEnrollment({state: 'abandoned'})];

  expect(getChangedEnrollments(enrollments)).toEqual([]);
});

describe('after the last task of a completed program is undone', () => {
  const changes = getEnrollmentChanges(program, [1], {
    data: createTrainingData(),
    exercises,
    today: TEST_DATE,
  });
  const completed = {...changes.enrollments[0], state: 'completed'};

  function getChangedStates(enrollments) {
    const undoneTask = createTask({enrollmentId: completed.id, sessionIndex: 1, date: TEST_DATE});
    const data = createTrainingData({
      ...changes,
      enrollments,
      weeks: {[getWeekStart(TEST_DATE)]: [undoneTask]},
    });
    const context = createPlanContext(data, exercises, TEST_DATE);
    return getMilestoneChanges(context, 5).enrollments.map(({state}) => state);
  }

  test('the program is active again', () => {
    expect(getChangedStates([completed])).toEqual(['active']);
  });

  test('the program stays completed if another one is open', () => {
    expect(getChangedStates([completed, createEnrollment()])).toEqual([]);
  });
});
