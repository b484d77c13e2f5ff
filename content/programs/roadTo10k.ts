import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {createIntervals, createRunSession, createSession} from './sessionParts';

function createWeek(
  easyRunMeters: number,
  intervalCount: number,
  longRunMeters: number,
): ProgramSession[] {
  return [
    createRunSession('Easy run', {exerciseId: 'running', sets: 1, distanceMeters: easyRunMeters}),
    {
      name: 'Intervals',
      tasks: [
        {exerciseId: 'warm_up_jog', sets: 1, seconds: 480},
        {exerciseId: 'leg_swings', sets: 1, reps: 12},
        {exerciseId: 'timed_run', ...createIntervals(intervalCount, 180, 90)},
        {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
      ],
    },
    createSession('Strength for runners', [
      {exerciseId: 'split_squat', sets: 3, reps: 10, restSeconds: 60},
      {exerciseId: 'single_leg_deadlift', sets: 2, reps: 8, restSeconds: 45},
      {exerciseId: 'standing_calf_raise', sets: 3, reps: 15, restSeconds: 45},
      {exerciseId: 'side_plank', sets: 2, seconds: 30, restSeconds: 30},
    ]),
    createRunSession('Long run', {exerciseId: 'running', sets: 1, distanceMeters: longRunMeters}),
  ];
}

export const roadTo10k: ProgramDefinition = {
  id: 'road_to_10k',
  title: 'Road to 10K',
  description:
    'For runners who can already cover 5 km. Each week has an easy run, brisk intervals with walking rests, a short strength session and a long run that grows to 10 km. Only the intervals should feel hard.',
  category: 'endurance',
  experience: 'intermediate',
  coverExerciseId: 'running',
  isPro: true,
  blocks: [
    {name: 'Settle in', weekCount: 2, sessions: createWeek(4000, 4, 5000)},
    {name: 'Long run of 6 km', weekCount: 1, sessions: createWeek(4000, 4, 6000)},
    {name: 'Long run of 7 km', weekCount: 1, sessions: createWeek(4000, 5, 7000)},
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(3000, 3, 5000)},
    {name: 'Long run of 7.5 km', weekCount: 1, sessions: createWeek(4500, 5, 7500)},
    {name: 'Long run of 8 km', weekCount: 1, sessions: createWeek(5000, 6, 8000)},
    {name: 'Long run of 9 km', weekCount: 1, sessions: createWeek(5000, 6, 9000)},
    {name: 'Taper', weekCount: 1, sessions: createWeek(4000, 4, 6000)},
    {name: '10K week', weekCount: 1, sessions: createWeek(3000, 3, 10_000)},
  ],
};
