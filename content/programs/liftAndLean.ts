import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {
  createIntervals,
  createSession,
  LIGHTER_LIFTS,
  PRACTISED_LOAD_FACTOR,
  type SetScheme,
} from './sessionParts';

function createWeek(lift: SetScheme, finisher: SetScheme, walkMinutes: number): ProgramSession[] {
  return [
    createSession('Squat and push', [
      {exerciseId: 'goblet_squat', ...lift},
      {exerciseId: 'dumbbell_floor_press', ...lift},
      {exerciseId: 'bent_over_dumbbell_row', ...lift},
      {exerciseId: 'mountain_climber', ...finisher},
    ]),
    createSession('Hinge and press', [
      {exerciseId: 'dumbbell_romanian_deadlift', ...lift},
      {exerciseId: 'dumbbell_shoulder_press', ...lift},
      {exerciseId: 'dumbbell_lunge', ...lift},
      {exerciseId: 'high_knees', ...finisher},
    ]),
    {
      name: 'Long walk',
      tasks: [
        {exerciseId: 'brisk_walk', sets: 1, seconds: walkMinutes * 60, autoAdjust: false},
        {exerciseId: 'hip_flexor_stretch', sets: 1, seconds: 30},
      ],
    },
    createSession('Full body', [
      {exerciseId: 'dumbbell_thruster', ...lift},
      {exerciseId: 'bent_over_dumbbell_row', ...lift},
      {exerciseId: 'dumbbell_romanian_deadlift', ...lift},
      {exerciseId: 'jumping_jack', ...finisher},
    ]),
  ];
}

export const liftAndLean: ProgramDefinition = {
  id: 'lift_and_lean',
  title: 'Lift and Lean',
  description:
    'For people with some lifting behind them who want to lose fat and keep their strength. Three dumbbell days each end with short intervals, and a fourth day is a long brisk walk. Pair it with a modest calorie deficit and plenty of protein.',
  category: 'weight_loss',
  experience: 'intermediate',
  coverExerciseId: 'dumbbell_thruster',
  isPro: true,
  blocks: [
    {
      name: 'Base',
      weekCount: 2,
      sessions: createWeek({sets: 3, reps: 10, restSeconds: 75}, createIntervals(4, 30, 30), 30),
    },
    {
      name: 'Build',
      weekCount: 2,
      sessions: createWeek(
        {sets: 3, reps: 12, restSeconds: 75, loadFactor: PRACTISED_LOAD_FACTOR},
        createIntervals(6, 30, 30),
        40,
      ),
    },
    {
      name: 'Lighter week',
      weekCount: 1,
      sessions: createWeek(LIGHTER_LIFTS.accessory, createIntervals(3, 20, 40), 25),
    },
    {
      name: 'Push on',
      weekCount: 3,
      sessions: createWeek(
        {sets: 4, reps: 10, restSeconds: 75, loadFactor: PRACTISED_LOAD_FACTOR},
        createIntervals(6, 40, 20),
        45,
      ),
    },
  ],
};
