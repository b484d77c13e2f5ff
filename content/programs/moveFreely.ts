import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {type SetScheme} from './sessionParts';

function createWeek(control: SetScheme, stretchSeconds: number): ProgramSession[] {
  const stretch = {sets: 2, seconds: stretchSeconds, restSeconds: 15};
  return [
    {
      name: 'Hips',
      tasks: [
        {exerciseId: 'leg_swings', sets: 1, reps: 10},
        {exerciseId: 'glute_bridge', ...control},
        {exerciseId: 'lateral_lunge', ...control},
        {exerciseId: 'hip_flexor_stretch', ...stretch},
        {exerciseId: 'knee_to_chest', ...stretch},
      ],
    },
    {
      name: 'Back and shoulders',
      tasks: [
        {exerciseId: 'cat_cow', sets: 1, seconds: 60},
        {exerciseId: 'bird_dog', ...control},
        {exerciseId: 'prone_y_raise', ...control},
        {exerciseId: 'chest_stretch', ...stretch},
        {exerciseId: 'childs_pose', ...stretch},
      ],
    },
    {
      name: 'Legs and trunk',
      tasks: [
        {exerciseId: 'inchworm', sets: 1, reps: 4},
        {exerciseId: 'bodyweight_squat', ...control},
        {exerciseId: 'dead_bug', ...control},
        {exerciseId: 'hamstring_stretch', ...stretch},
        {exerciseId: 'calf_stretch', ...stretch},
      ],
    },
  ];
}

export const moveFreely: ProgramDefinition = {
  id: 'move_freely',
  title: 'Move Freely',
  description:
    'For people who sit most of the day and feel stiff. Easy trunk and hip exercises are paired with stretches that you hold a little longer in each block. It is general exercise, not treatment: see a clinician about pain that lasts.',
  category: 'special',
  experience: 'beginner',
  coverExerciseId: 'cat_cow',
  isPro: false,
  blocks: [
    {
      name: 'Loosen up',
      weekCount: 2,
      sessions: createWeek({sets: 2, reps: 6, restSeconds: 30}, 20),
    },
    {
      name: 'Reach further',
      weekCount: 2,
      sessions: createWeek({sets: 2, reps: 10, restSeconds: 30}, 30),
    },
    {
      name: 'Own the range',
      weekCount: 2,
      sessions: createWeek({sets: 3, reps: 10, restSeconds: 30}, 45),
    },
  ],
};
