import {exercises} from '../../content/exercises';
import {getWeekday} from '../../src/domain/dates';
import {collectionSchemas} from '../../src/models/collections';
import {createSampleHistory} from './sampleHistory';

const OPTIONS = {uid: 'user', today: '2027-01-13', weekCount: 52};

test('creates only records that the schemas accept', () => {
  const invalidRecords = Object.entries(createSampleHistory(OPTIONS)).flatMap(([name, records]) =>
    records.filter(record => !collectionSchemas[name].safeParse(record).success),
  );

  expect(invalidRecords).toEqual([]);
});

test('uses only catalog exercises', () => {
  const exerciseIds = createSampleHistory(OPTIONS).workoutTasks.map(task => task.exerciseId);

  expect(exercises.map(({id}) => id)).toEqual(expect.arrayContaining(exerciseIds));
});

test.each(['2027-01-10', '2027-01-11'])('schedules Push day when today is %s', today => {
  const {workouts} = createSampleHistory({...OPTIONS, today, weekCount: 1});

  const dueWorkouts = workouts.filter(({schedule}) =>
    schedule.weekdays.includes(getWeekday(today)),
  );

  expect(dueWorkouts.map(({name}) => name)).toEqual(['Push day']);
});
