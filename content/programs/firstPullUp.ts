import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {
  createSession,
  LIGHTER_LIFTS,
  PRACTISED_LOAD_FACTOR,
  type LiftSchemes,
} from './sessionParts';

function createWeek({main, accessory, hold}: LiftSchemes, attemptCount = 0): ProgramSession[] {
  const attempt = {exerciseId: 'pull_up', sets: attemptCount, reps: 1, restSeconds: 120};
  const attempts = attemptCount > 0 ? [attempt] : [];
  return [
    createSession('Pull A', [
      ...attempts,
      {exerciseId: 'assisted_pull_up', ...main},
      {exerciseId: 'seated_cable_row', ...accessory},
      {exerciseId: 'incline_push_up', ...accessory},
      {exerciseId: 'plank', ...hold},
    ]),
    createSession('Pull B', [
      {exerciseId: 'lat_pulldown', ...accessory},
      {exerciseId: 'bent_over_dumbbell_row', ...accessory},
      {exerciseId: 'goblet_squat', ...accessory},
      {exerciseId: 'hammer_curl', ...accessory},
      {exerciseId: 'farmers_carry', ...hold},
    ]),
    createSession('Pull C', [
      ...attempts,
      {exerciseId: 'assisted_pull_up', ...main},
      {exerciseId: 'face_pull', ...accessory},
      {exerciseId: 'dumbbell_shoulder_press', ...accessory},
      {exerciseId: 'side_plank', ...hold},
    ]),
  ];
}

export const firstPullUp: ProgramDefinition = {
  id: 'first_pull_up',
  title: 'Your First Pull-up',
  description:
    'For gym-goers who cannot do a pull-up yet. Assisted reps get fewer and harder, backed by rows and grip work. Take off assistance whenever a session feels easy. The last block adds single attempts on the bar: if one stalls, jump to the top and lower slowly.',
  category: 'special',
  experience: 'beginner',
  coverExerciseId: 'pull_up',
  isPro: false,
  blocks: [
    {
      name: 'Build the base',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 3, reps: 8, restSeconds: 120},
        accessory: {sets: 2, reps: 12, restSeconds: 75},
        hold: {sets: 2, seconds: 20, restSeconds: 45},
      }),
    },
    {
      name: 'Less assistance',
      weekCount: 3,
      sessions: createWeek({
        main: {sets: 4, reps: 5, restSeconds: 150},
        accessory: {sets: 3, reps: 10, restSeconds: 75, loadFactor: PRACTISED_LOAD_FACTOR},
        hold: {sets: 3, seconds: 30, restSeconds: 45},
      }),
    },
    {name: 'Lighter week', weekCount: 1, sessions: createWeek(LIGHTER_LIFTS)},
    {
      name: 'On the bar',
      weekCount: 3,
      sessions: createWeek(
        {
          main: {sets: 4, reps: 3, restSeconds: 150},
          accessory: {sets: 3, reps: 8, restSeconds: 90, loadFactor: PRACTISED_LOAD_FACTOR},
          hold: {sets: 3, seconds: 40, restSeconds: 45},
        },
        3,
      ),
    },
  ],
};
