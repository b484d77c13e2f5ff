import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {createIntervals, createRunSession, type SetScheme} from './sessionParts';

function createWeek(run: SetScheme, longRun: SetScheme = run): ProgramSession[] {
  const longRunId = longRun.distanceMeters ? 'running' : 'timed_run';
  return [
    createRunSession('Run 1', {exerciseId: 'timed_run', ...run}),
    createRunSession('Run 2', {exerciseId: 'timed_run', ...run}),
    createRunSession('Run 3', {exerciseId: longRunId, ...longRun}),
  ];
}

export const first5k: ProgramDefinition = {
  id: 'first_5k',
  title: 'Your First 5K',
  description:
    'For anyone who can walk briskly for half an hour and wants to run. Short runs with walking rests grow week by week until you cover five kilometres. Keep a talking pace, and leave a day between runs.',
  category: 'endurance',
  experience: 'beginner',
  coverExerciseId: 'timed_run',
  isPro: false,
  blocks: [
    {name: 'One-minute runs', weekCount: 1, sessions: createWeek(createIntervals(8, 60, 90))},
    {name: '90-second runs', weekCount: 1, sessions: createWeek(createIntervals(7, 90, 90))},
    {name: 'Two-minute runs', weekCount: 1, sessions: createWeek(createIntervals(6, 120, 90))},
    {name: 'Three-minute runs', weekCount: 1, sessions: createWeek(createIntervals(5, 180, 90))},
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(createIntervals(4, 150, 90))},
    {name: 'Six-minute runs', weekCount: 1, sessions: createWeek(createIntervals(3, 360, 120))},
    {name: 'Ten-minute runs', weekCount: 1, sessions: createWeek(createIntervals(2, 600, 120))},
    {
      name: 'No more walking',
      weekCount: 1,
      sessions: createWeek(createIntervals(2, 660, 90), {sets: 1, seconds: 1200}),
    },
    {
      name: 'Going longer',
      weekCount: 1,
      sessions: createWeek({sets: 1, seconds: 1380}, {sets: 1, seconds: 1560}),
    },
    {
      name: '5K week',
      weekCount: 1,
      sessions: createWeek({sets: 1, seconds: 1320}, {sets: 1, distanceMeters: 5000}),
    },
  ],
};
