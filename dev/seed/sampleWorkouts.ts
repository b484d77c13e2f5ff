import type {TaskTemplate} from '../../src/models/workout';

export interface SampleWorkout {
  name: string;
  /** Places the workout in the week relative to today, so that every date looks the same. */
  daysBeforeToday: number;
  tasks: TaskTemplate[];
}

/** The first week's targets of a five-day training week. */
export const SAMPLE_WORKOUTS: SampleWorkout[] = [
  {
    name: 'Push day',
    daysBeforeToday: 0,
    tasks: [
      {exerciseId: 'bench_press', sets: 3, reps: 8, weightKg: 50, restSeconds: 120},
      {exerciseId: 'overhead_press', sets: 3, reps: 8, weightKg: 30},
      {exerciseId: 'incline_dumbbell_press', sets: 3, reps: 10, weightKg: 15},
      {exerciseId: 'push_up', sets: 3, reps: 12},
      {exerciseId: 'plank', sets: 3, seconds: 40, restSeconds: 60},
    ],
  },
  {
    name: 'Leg day',
    daysBeforeToday: 1,
    tasks: [
      {exerciseId: 'back_squat', sets: 4, reps: 6, weightKg: 65, restSeconds: 150},
      {exerciseId: 'romanian_deadlift', sets: 3, reps: 8, weightKg: 55},
      {exerciseId: 'leg_press', sets: 3, reps: 10, weightKg: 100},
      {exerciseId: 'lying_leg_curl', sets: 3, reps: 12, weightKg: 25},
    ],
  },
  {
    name: 'Pull day',
    daysBeforeToday: 2,
    tasks: [
      {exerciseId: 'pull_up', sets: 3, reps: 6, restSeconds: 120},
      {exerciseId: 'barbell_row', sets: 3, reps: 8, weightKg: 45},
      {exerciseId: 'face_pull', sets: 3, reps: 15, weightKg: 15},
      {exerciseId: 'dumbbell_curl', sets: 3, reps: 10, weightKg: 10},
    ],
  },
  {
    name: 'Easy run',
    daysBeforeToday: 3,
    tasks: [{exerciseId: 'running', sets: 1, distanceMeters: 4000}],
  },
  {
    name: 'Full body',
    daysBeforeToday: 5,
    tasks: [
      {exerciseId: 'deadlift', sets: 3, reps: 5, weightKg: 80, restSeconds: 180},
      {exerciseId: 'dumbbell_bench_press', sets: 3, reps: 10, weightKg: 20},
      {exerciseId: 'lat_pulldown', sets: 3, reps: 10, weightKg: 40},
      {exerciseId: 'hanging_leg_raise', sets: 3, reps: 8},
    ],
  },
];
