import {programs} from '../../../content';
import {createTrainingData, TEST_DATE} from '../../../test/support/records';
import {getEnrollmentChanges} from '../enrollmentRecords';
import {getEnrolledPlan, suggestTrainingDays} from './programWeeks';

test.each(programs)('rebuilds the blocks of $id from the enrollment', program => {
  const context = {data: createTrainingData(), exercises: new Map(), today: TEST_DATE};
  const {enrollments, workouts, workoutTasks} = getEnrollmentChanges(program, [1], context);

  const plan = getEnrolledPlan(enrollments[0], {workouts, workoutTasks});

  expect(plan.blocks).toMatchObject(
    program.blocks.map(({weekCount, sessions}) => ({weekCount, sessions})),
  );
});

test.each([
  {availableDays: [1, 3, 5], dayCount: 3, expected: [1, 3, 5]},
  {availableDays: [], dayCount: 3, expected: [1, 3, 5]},
  {availableDays: [1, 2, 3, 4], dayCount: 2, expected: [1, 3]},
  {availableDays: [0, 6], dayCount: 4, expected: [0, 6]},
])(
  'suggests $expected for $dayCount days out of $availableDays',
  ({availableDays, dayCount, expected}) => {
    expect(suggestTrainingDays(availableDays, dayCount)).toEqual(expected);
  },
);
