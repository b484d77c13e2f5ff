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
    createSession('Squat day', [
      {exerciseId: 'back_squat', ...main},
      {exerciseId: 'romanian_deadlift', ...accessory},
      {exerciseId: 'split_squat', ...accessory},
      {exerciseId: 'plank', ...hold},
    ]),
    createSession('Bench day', [
      {exerciseId: 'bench_press', ...main},
      {exerciseId: 'barbell_row', ...accessory},
      {exerciseId: 'overhead_press', ...accessory},
      {exerciseId: 'skull_crusher', ...accessory},
    ]),
    createSession('Deadlift day', [
      {exerciseId: 'deadlift', ...main, sets: main.sets - 1},
      {exerciseId: 'front_squat', ...accessory, reps: 5},
      {exerciseId: 'hanging_leg_raise', ...accessory},
      {exerciseId: 'side_plank', ...hold},
    ]),
    createSession('Second bench day', [
      {exerciseId: 'close_grip_bench_press', ...main, reps: 5},
      {exerciseId: 'incline_bench_press', ...accessory},
      {exerciseId: 'chin_up', ...accessory, reps: 6},
      {exerciseId: 'barbell_curl', ...accessory},
    ]),
  ];
}

export const powerliftingBuild: ProgramDefinition = {
  id: 'powerlifting_build',
  title: 'Powerlifting Build',
  description:
    'For lifters with a year or more under the bar who want a bigger squat, bench press and deadlift. Sets of six give way to heavy triples and doubles. Work up with three or four warm-up sets, use safety bars, and keep a rep in reserve.',
  category: 'strength',
  experience: 'advanced',
  coverExerciseId: 'deadlift',
  isPro: true,
  blocks: [
    {
      name: 'Volume',
      weekCount: 4,
      sessions: createWeek({
        main: {sets: 4, reps: 6, restSeconds: 180},
        accessory: {sets: 3, reps: 10, restSeconds: 105},
        hold: {sets: 3, seconds: 40, restSeconds: 60},
      }),
    },
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(LIGHTER_LIFTS)},
    {
      name: 'Strength',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 5, reps: 4, restSeconds: 210, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 8, restSeconds: 120, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 50, restSeconds: 60},
      }),
    },
    {
      name: 'Heavy triples',
      weekCount: 2,
      sessions: createWeek({
        main: {sets: 5, reps: 3, restSeconds: 240, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 6, restSeconds: 120, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 60, restSeconds: 60},
      }),
    },
    {name: 'Taper', weekCount: 1, sessions: createWeek(LIGHTER_LIFTS)},
    {
      name: 'Heavy doubles',
      weekCount: 1,
      sessions: createWeek({
        main: {sets: 3, reps: 2, restSeconds: 300, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 2, reps: 6, restSeconds: 120, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 2, seconds: 45, restSeconds: 60},
      }),
    },
  ],
};
