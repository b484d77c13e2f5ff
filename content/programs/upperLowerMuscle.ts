import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {
  createSession,
  LIGHTER_LIFTS,
  PRACTISED_LOAD_FACTOR,
  type LiftSchemes,
} from './sessionParts';

function createWeek({main, accessory}: Omit<LiftSchemes, 'hold'>): ProgramSession[] {
  return [
    createSession('Upper A', [
      {exerciseId: 'bench_press', ...main},
      {exerciseId: 'barbell_row', ...main},
      {exerciseId: 'seated_dumbbell_press', ...accessory},
      {exerciseId: 'close_grip_lat_pulldown', ...accessory},
      {exerciseId: 'rope_pushdown', ...accessory},
      {exerciseId: 'dumbbell_curl', ...accessory},
    ]),
    createSession('Lower A', [
      {exerciseId: 'back_squat', ...main},
      {exerciseId: 'romanian_deadlift', ...main},
      {exerciseId: 'leg_extension', ...accessory},
      {exerciseId: 'seated_leg_curl', ...accessory},
      {exerciseId: 'machine_calf_raise', ...accessory},
      {exerciseId: 'cable_crunch', ...accessory},
    ]),
    createSession('Upper B', [
      {exerciseId: 'incline_dumbbell_press', ...main},
      {exerciseId: 'lat_pulldown', ...main},
      {exerciseId: 'machine_chest_fly', ...accessory},
      {exerciseId: 'seated_cable_row', ...accessory},
      {exerciseId: 'lateral_raise', ...accessory},
      {exerciseId: 'face_pull', ...accessory},
    ]),
    createSession('Lower B', [
      {exerciseId: 'leg_press', ...main},
      {exerciseId: 'hip_thrust', ...main},
      {exerciseId: 'dumbbell_lunge', ...accessory},
      {exerciseId: 'lying_leg_curl', ...accessory},
      {exerciseId: 'seated_calf_raise', ...accessory},
      {exerciseId: 'captains_chair_knee_raise', ...accessory},
    ]),
  ];
}

export const upperLowerMuscle: ProgramDefinition = {
  id: 'upper_lower_muscle',
  title: 'Upper/Lower Muscle',
  description:
    'For lifters with six months in a gym who want size. Four days train each muscle twice a week, with more sets in each block. End most sets one or two reps short of failure, and warm up to the first two lifts.',
  category: 'strength',
  experience: 'intermediate',
  coverExerciseId: 'incline_dumbbell_press',
  isPro: true,
  blocks: [
    {
      name: 'Base',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 3, reps: 10, restSeconds: 120},
        accessory: {sets: 2, reps: 12, restSeconds: 75},
      }),
    },
    {
      name: 'Build',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 3, reps: 8, restSeconds: 150, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 12, restSeconds: 75, loadFactor: PRACTISED_LOAD_FACTOR},
      }),
    },
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(LIGHTER_LIFTS)},
    {
      name: 'Push on',
      weekCount: 4,
      sessions: createWeek({
        main: {sets: 4, reps: 8, restSeconds: 150, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 10, restSeconds: 75, loadFactor: PRACTISED_LOAD_FACTOR},
      }),
    },
    {name: 'Final lighter week', weekCount: 1, sessions: createWeek(LIGHTER_LIFTS)},
  ],
};
