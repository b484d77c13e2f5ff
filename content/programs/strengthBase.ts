import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {
  createSession,
  LIGHTER_LIFTS,
  PRACTISED_LOAD_FACTOR,
  type LiftSchemes,
} from './sessionParts';

function createWeek({main, accessory, hold}: LiftSchemes): ProgramSession[] {
  return [
    createSession('Full body A', [
      {exerciseId: 'back_squat', ...main},
      {exerciseId: 'bench_press', ...main},
      {exerciseId: 'barbell_row', ...accessory},
      {exerciseId: 'plank', ...hold},
    ]),
    createSession('Full body B', [
      {exerciseId: 'deadlift', ...main, sets: main.sets - 1},
      {exerciseId: 'overhead_press', ...main},
      {exerciseId: 'split_squat', ...accessory},
      {exerciseId: 'side_plank', ...hold},
    ]),
    createSession('Full body C', [
      {exerciseId: 'back_squat', ...main},
      {exerciseId: 'bench_press', ...main},
      {exerciseId: 'romanian_deadlift', ...accessory},
      {exerciseId: 'barbell_row', ...accessory},
    ]),
  ];
}

export const strengthBase: ProgramDefinition = {
  id: 'strength_base',
  title: 'Strength Base',
  description:
    'For anyone new to the barbell, or back after a long break. Three full-body days teach the squat, bench press, deadlift and press. Reps come down as the weight goes up. Do two lighter warm-up sets before each barbell lift.',
  category: 'strength',
  experience: 'beginner',
  coverExerciseId: 'back_squat',
  isPro: false,
  blocks: [
    {
      name: 'Learn the lifts',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 3, reps: 8, restSeconds: 120},
        accessory: {sets: 2, reps: 10, restSeconds: 90},
        hold: {sets: 2, seconds: 30, restSeconds: 45},
      }),
    },
    {
      name: 'Add weight',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 3, reps: 5, restSeconds: 180, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 8, restSeconds: 90, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 30, restSeconds: 45},
      }),
    },
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(LIGHTER_LIFTS)},
    {
      name: 'Get strong',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 4, reps: 5, restSeconds: 180, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 8, restSeconds: 120, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 40, restSeconds: 45},
      }),
    },
  ],
};
