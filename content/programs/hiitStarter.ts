import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {createIntervals, createSession, type SetScheme} from './sessionParts';

function createWeek(intervals: SetScheme, strength: SetScheme): ProgramSession[] {
  return [
    createSession('Intervals A', [
      {exerciseId: 'jumping_jack', ...intervals},
      {exerciseId: 'bodyweight_squat', ...strength},
      {exerciseId: 'mountain_climber', ...intervals},
      {exerciseId: 'glute_bridge', ...strength},
      {exerciseId: 'quad_stretch', sets: 1, seconds: 30},
    ]),
    createSession('Intervals B', [
      {exerciseId: 'high_knees', ...intervals},
      {exerciseId: 'knee_push_up', ...strength},
      {exerciseId: 'jumping_jack', ...intervals},
      {exerciseId: 'superman', ...strength},
      {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
    ]),
    createSession('Intervals C', [
      {exerciseId: 'mountain_climber', ...intervals},
      {exerciseId: 'reverse_lunge', ...strength},
      {exerciseId: 'high_knees', ...intervals},
      {exerciseId: 'crunch', ...strength},
      {exerciseId: 'childs_pose', sets: 1, seconds: 45},
    ]),
  ];
}

export const hiitStarter: ProgramDefinition = {
  id: 'hiit_starter',
  title: 'HIIT Starter',
  description:
    'For active beginners with little time and no equipment. Work intervals get longer as the rests get shorter. Aim for eight out of ten, march instead of jumping whenever you need to, and leave a day between sessions.',
  category: 'hiit',
  experience: 'beginner',
  coverExerciseId: 'high_knees',
  isPro: false,
  blocks: [
    {
      name: '20 on, 40 off',
      weekCount: 1,
      sessions: createWeek(createIntervals(3, 20, 40), {sets: 2, reps: 8, restSeconds: 40}),
    },
    {
      name: '25 on, 35 off',
      weekCount: 1,
      sessions: createWeek(createIntervals(4, 25, 35), {sets: 2, reps: 10, restSeconds: 35}),
    },
    {
      name: '30 on, 30 off',
      weekCount: 2,
      sessions: createWeek(createIntervals(4, 30, 30), {sets: 3, reps: 10, restSeconds: 30}),
    },
  ],
};
