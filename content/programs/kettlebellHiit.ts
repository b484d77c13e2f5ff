import type {ProgramSession} from '../../src/models/program';
import type {ProgramDefinition} from './defineProgram';
import {
  createIntervals,
  createSession,
  LIGHTER_LIFTS,
  PRACTISED_LOAD_FACTOR,
  type SetScheme,
} from './sessionParts';

function createWeek(power: SetScheme, strength: SetScheme, intervals: SetScheme): ProgramSession[] {
  return [
    createSession('Swing', [
      {exerciseId: 'kettlebell_deadlift', sets: 1, reps: 10, autoAdjust: false},
      {exerciseId: 'kettlebell_swing', ...power},
      {exerciseId: 'push_up', ...strength},
      {exerciseId: 'mountain_climber', ...intervals},
    ]),
    createSession('Jump', [
      {exerciseId: 'kettlebell_goblet_squat', ...strength},
      {exerciseId: 'jump_squat', ...power, reps: 6, autoAdjust: false},
      {exerciseId: 'kettlebell_row', ...strength},
      {exerciseId: 'high_knees', ...intervals},
    ]),
    createSession('Swing and burpee', [
      {exerciseId: 'kettlebell_deadlift', sets: 1, reps: 10, autoAdjust: false},
      {exerciseId: 'kettlebell_swing', ...power},
      {exerciseId: 'kettlebell_press', ...strength, reps: 6},
      {exerciseId: 'burpee', ...power, reps: 6, autoAdjust: false},
    ]),
  ];
}

export const kettlebellHiit: ProgramDefinition = {
  id: 'kettlebell_hiit',
  title: 'Kettlebell HIIT',
  description:
    'For anyone with a sound kettlebell swing who wants harder conditioning. Short, powerful sets are repeated on less and less rest. End a set as soon as your form slips, and leave a day between sessions.',
  category: 'hiit',
  experience: 'intermediate',
  coverExerciseId: 'kettlebell_swing',
  isPro: true,
  blocks: [
    {
      name: 'Set the pace',
      weekCount: 2,
      sessions: createWeek(
        {sets: 5, reps: 10, restSeconds: 60},
        {sets: 3, reps: 8, restSeconds: 60},
        createIntervals(4, 20, 40),
      ),
    },
    {
      name: 'More rounds',
      weekCount: 2,
      sessions: createWeek(
        {sets: 6, reps: 12, restSeconds: 45, loadFactor: PRACTISED_LOAD_FACTOR},
        {sets: 3, reps: 10, restSeconds: 45, loadFactor: PRACTISED_LOAD_FACTOR},
        createIntervals(5, 30, 30),
      ),
    },
    {
      name: 'Lighter week',
      weekCount: 1,
      sessions: createWeek(
        LIGHTER_LIFTS.accessory,
        LIGHTER_LIFTS.accessory,
        createIntervals(3, 20, 40),
      ),
    },
    {
      name: 'Less rest',
      weekCount: 3,
      sessions: createWeek(
        {sets: 8, reps: 12, restSeconds: 30, loadFactor: PRACTISED_LOAD_FACTOR},
        {sets: 4, reps: 10, restSeconds: 45, loadFactor: PRACTISED_LOAD_FACTOR},
        createIntervals(6, 30, 20),
      ),
    },
  ],
};
