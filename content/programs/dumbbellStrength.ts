import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {createSession, PRACTISED_LOAD_FACTOR, type LiftSchemes} from './sessionParts';

function createWeek({main, accessory, hold}: LiftSchemes): ProgramSession[] {
  return [
    createSession('Squat and press', [
      {exerciseId: 'goblet_squat', ...main},
      {exerciseId: 'dumbbell_floor_press', ...main},
      {exerciseId: 'bent_over_dumbbell_row', ...main},
      {exerciseId: 'glute_bridge', ...accessory},
      {exerciseId: 'plank', ...hold},
    ]),
    createSession('Hinge and overhead', [
      {exerciseId: 'dumbbell_romanian_deadlift', ...main},
      {exerciseId: 'dumbbell_shoulder_press', ...main},
      {exerciseId: 'reverse_lunge', ...accessory},
      {exerciseId: 'dumbbell_reverse_fly', ...accessory},
      {exerciseId: 'side_plank', ...hold},
    ]),
    createSession('Lunge and row', [
      {exerciseId: 'dumbbell_lunge', ...main},
      {exerciseId: 'bent_over_dumbbell_row', ...main},
      {exerciseId: 'dumbbell_floor_press', ...main},
      {exerciseId: 'hammer_curl', ...accessory},
      {exerciseId: 'farmers_carry', ...hold},
    ]),
  ];
}

export const dumbbellStrength: ProgramDefinition = {
  id: 'dumbbell_strength',
  title: 'Dumbbell Strength',
  description:
    'For training at home with dumbbells and no bench. Every session has a leg lift, a push and a pull. You learn with light sets of ten, add a set, then move to heavier sets of eight.',
  category: 'strength',
  experience: 'beginner',
  coverExerciseId: 'goblet_squat',
  isPro: false,
  blocks: [
    {
      name: 'Learn the lifts',
      weekCount: 2,
      sessions: createWeek({
        main: {sets: 2, reps: 10, restSeconds: 75},
        accessory: {sets: 2, reps: 10, restSeconds: 60},
        hold: {sets: 2, seconds: 20, restSeconds: 45},
      }),
    },
    {
      name: 'Add a set',
      weekCount: 2,
      sessions: createWeek({
        main: {sets: 3, reps: 10, restSeconds: 90, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 2, reps: 12, restSeconds: 60, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 2, seconds: 30, restSeconds: 45},
      }),
    },
    {
      name: 'Go heavier',
      weekCount: 2,
      sessions: createWeek({
        main: {sets: 4, reps: 8, restSeconds: 90, loadFactor: PRACTISED_LOAD_FACTOR},
        accessory: {sets: 3, reps: 10, restSeconds: 60, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 30, restSeconds: 45},
      }),
    },
  ],
};
