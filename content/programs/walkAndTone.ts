import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {LIGHTER_LIFTS, type SetScheme} from './sessionParts';

function createWeek(walkMinutes: number, strength: SetScheme): ProgramSession[] {
  const warmUpWalk = {exerciseId: 'brisk_walk', sets: 1, seconds: 600, autoAdjust: false};
  const walkTasks = [
    {...warmUpWalk, seconds: walkMinutes * 60},
    {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
  ];
  return [
    {
      name: 'Strength A',
      tasks: [
        warmUpWalk,
        {exerciseId: 'bodyweight_squat', ...strength},
        {exerciseId: 'incline_push_up', ...strength},
        {exerciseId: 'glute_bridge', ...strength},
        {exerciseId: 'prone_pulldown', ...strength},
      ],
    },
    {name: 'Brisk walk', tasks: walkTasks},
    {
      name: 'Strength B',
      tasks: [
        warmUpWalk,
        {exerciseId: 'bodyweight_squat', ...strength},
        {exerciseId: 'incline_push_up', ...strength},
        {exerciseId: 'bird_dog', ...strength},
        {exerciseId: 'standing_calf_raise', ...strength},
      ],
    },
    {name: 'Second walk', tasks: walkTasks},
  ];
}

export const walkAndTone: ProgramDefinition = {
  id: 'walk_and_tone',
  title: 'Walk and Tone',
  description:
    'For a gentle start on weight loss, with no jumping and no equipment. Walks grow from 20 to 45 minutes, and two short strength sessions help you keep muscle. It works best alongside eating a little less.',
  category: 'weight_loss',
  experience: 'beginner',
  coverExerciseId: 'brisk_walk',
  isPro: false,
  blocks: [
    {
      name: 'Get moving',
      weekCount: 2,
      sessions: createWeek(20, {sets: 2, reps: 8, restSeconds: 45}),
    },
    {
      name: 'Go further',
      weekCount: 2,
      sessions: createWeek(30, {sets: 2, reps: 12, restSeconds: 45}),
    },
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(20, LIGHTER_LIFTS.accessory)},
    {
      name: 'Find your stride',
      weekCount: 2,
      sessions: createWeek(35, {sets: 3, reps: 10, restSeconds: 45}),
    },
    {
      name: 'Longest walks',
      weekCount: 1,
      sessions: createWeek(45, {sets: 3, reps: 12, restSeconds: 45}),
    },
  ],
};
