import {exercises} from '../../content/exercises';
import type {CoachContext, ProgramOptions} from '../../src/models/coach';
import {createExerciseMap} from '../../src/models/exercise';

export const CATALOG = createExerciseMap(exercises);

export const DUMBBELL_OPTIONS: ProgramOptions = {
  goals: ['muscle'],
  experience: 'intermediate',
  equipment: ['dumbbell'],
  availableDays: [1, 3, 5],
  sessionMinutes: 45,
};

function createContextTask(exerciseId, target, fields = {}) {
  const {name} = CATALOG.get(exerciseId);
  return {id: exerciseId, exerciseId, name, target, targetText: 'the target', ...fields};
}

/** Thursday has "Leg day" and Saturday has "Upper body". A task's id is its exercise id. */
export function createTestContext(overrides: Partial<CoachContext> = {}): CoachContext {
  const session = {isProgram: false, canMove: true};
  return {
    today: '2027-01-07',
    unit: 'metric',
    experience: 'intermediate',
    equipment: ['barbell', 'dumbbell', 'bench'],
    goals: ['strength'],
    sessions: [
      {
        ...session,
        groupId: 'legs',
        date: '2027-01-07',
        name: 'Leg day',
        tasks: [
          createContextTask('warm_up_jog', {sets: 1, seconds: 300}),
          createContextTask(
            'back_squat',
            {sets: 4, reps: 5, weightKg: 100},
            {restSeconds: 180, targetText: '4 × 5 · 100 kg', changeText: 'Up 2.5 kg'},
          ),
          createContextTask('deadlift', {sets: 3, reps: 5, weightKg: 120}, {restSeconds: 180}),
          createContextTask('plank', {sets: 3, seconds: 45}),
        ],
      },
      {
        ...session,
        groupId: 'upper',
        date: '2027-01-09',
        name: 'Upper body',
        tasks: [createContextTask('bench_press', {sets: 3, reps: 8, weightKg: 60})],
      },
    ],
    recentExercises: [{exerciseId: 'back_squat', name: 'Back squat', results: ['4 Jan: 97.5 kg']}],
    latestWorkout: {name: 'Leg day', date: '2027-01-04', review: ['Back squat: up 2.5 kg.']},
    streakLength: 3,
    longestStreakLength: 12,
    doneTaskCount: 148,
    ...overrides,
  };
}
