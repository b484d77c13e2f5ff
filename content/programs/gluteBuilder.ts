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
    createSession('Thrust', [
      {exerciseId: 'hip_thrust', ...main},
      {exerciseId: 'bulgarian_split_squat', ...accessory},
      {exerciseId: 'lat_pulldown', ...accessory},
      {exerciseId: 'hip_abduction', ...accessory, reps: 15},
    ]),
    createSession('Hinge', [
      {exerciseId: 'romanian_deadlift', ...main},
      {exerciseId: 'step_up', ...accessory},
      {exerciseId: 'dumbbell_bench_press', ...accessory},
      {exerciseId: 'seated_leg_curl', ...accessory},
      {exerciseId: 'side_plank', ...hold},
    ]),
    createSession('Squat', [
      {exerciseId: 'back_squat', ...main},
      {exerciseId: 'hip_thrust', ...accessory},
      {exerciseId: 'seated_cable_row', ...accessory},
      {exerciseId: 'back_extension', ...accessory},
    ]),
  ];
}

export const gluteBuilder: ProgramDefinition = {
  id: 'glute_builder',
  title: 'Glute Builder',
  description:
    'For lifters who want stronger, fuller glutes without neglecting the rest. Thrusts, hinges and single-leg work come round every week, with a little upper-body training alongside. Pause at the top of every thrust.',
  category: 'special',
  experience: 'intermediate',
  coverExerciseId: 'hip_thrust',
  isPro: true,
  blocks: [
    {
      name: 'Base',
      weekCount: 2,
      sessions: createWeek({
        main: {sets: 3, reps: 10, restSeconds: 120},
        accessory: {sets: 2, reps: 12, restSeconds: 75},
        hold: {sets: 2, seconds: 30, restSeconds: 45},
      }),
    },
    {
      name: 'Build',
      weekCount: 2,
      sessions: createWeek({
        main: {sets: 4, reps: 8, restSeconds: 120, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 10, restSeconds: 75, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 30, restSeconds: 45},
      }),
    },
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(LIGHTER_LIFTS)},
    {
      name: 'Go heavier',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 5, reps: 6, restSeconds: 150, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 12, restSeconds: 90, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 40, restSeconds: 45},
      }),
    },
  ],
};
