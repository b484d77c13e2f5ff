import {exercises, programs, routines} from '../../../content';
import {createExerciseMap} from '../../models/exercise';
import {GOAL_TYPES} from '../../models/goal';
import {isFitting, sortByFit, sortPrograms, type FitProfile, type FitTraits} from './profileFit';
import {createLibraryRoutine, filterRoutines} from './routineLibrary';

const exerciseMap = createExerciseMap(exercises);
const library = routines.map(routine => createLibraryRoutine(routine, exerciseMap));
const beginner: FitProfile = {
  experience: 'beginner',
  equipment: [],
  sessionMinutes: 30,
  goals: ['strength'],
};
const fitting: FitTraits = {
  experience: 'beginner',
  equipment: [],
  minutes: 25,
  goals: ['strength'],
};

test.each(GOAL_TYPES)('puts a fitting routine first for a beginner whose goal is %s', goal => {
  const profile = {...beginner, goals: [goal]};

  const [first] = sortByFit(library, routine => routine, profile);

  expect(isFitting(first, profile)).toBe(true);
  expect(first.goals).toContain(goal);
});

test.each<[string, Partial<FitTraits>]>([
  ['needs other equipment', {equipment: ['barbell']}],
  ['needs more experience', {experience: 'advanced'}],
  ['takes too long', {minutes: 31}],
  ['serves another goal', {goals: ['mobility']}],
])('ranks a routine lower if it %s', (_, traits) => {
  expect(sortByFit([{...fitting, ...traits}, fitting], item => item, beginner)[0]).toBe(fitting);
});

test('puts the free programs first for a user without PRO', () => {
  const proFlags = sortPrograms(programs, beginner, false).map(({isPro}) => isPro);

  expect(proFlags.lastIndexOf(false)).toBe(proFlags.indexOf(true) - 1);
});

test('keeps only the routines that meet every criterion', () => {
  const match = {...library[0], ...fitting, goals: ['strength' as const]};
  const candidates = [
    {...match, goals: ['cardio' as const]},
    {...match, equipment: ['barbell' as const]},
    {...match, minutes: 15},
    match,
  ];

  expect(
    filterRoutines(candidates, {goal: 'strength', equipment: 'owned', length: 'medium'}, ['band']),
  ).toEqual([match]);
});
