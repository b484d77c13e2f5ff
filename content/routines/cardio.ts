import type {Routine} from '../../src/models/program';

export const cardioRoutines: Routine[] = [
  {
    id: 'low_impact_cardio',
    name: 'Low-Impact Cardio',
    description:
      'A brisk walk and a few easy rounds on the spot. No jumping, and kind to knees and neighbours.',
    goals: ['weight_loss', 'cardio', 'endurance'],
    experience: 'beginner',
    coverExerciseId: 'brisk_walk',
    tasks: [
      {exerciseId: 'brisk_walk', sets: 1, seconds: 900},
      {exerciseId: 'bodyweight_squat', sets: 2, reps: 12, restSeconds: 30},
      {exerciseId: 'incline_push_up', sets: 2, reps: 8, restSeconds: 30},
      {exerciseId: 'standing_calf_raise', sets: 2, reps: 15, restSeconds: 30},
      {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
    ],
  },
  {
    id: 'quick_hiit',
    name: 'Quick HIIT',
    description:
      'Twenty seconds of work, twenty of rest. Go hard enough that talking is difficult, and step instead of jumping if you need to.',
    goals: ['cardio', 'weight_loss'],
    experience: 'beginner',
    coverExerciseId: 'jumping_jack',
    tasks: [
      {exerciseId: 'warm_up_jog', sets: 1, seconds: 180},
      {exerciseId: 'jumping_jack', sets: 3, seconds: 20, restSeconds: 20},
      {exerciseId: 'high_knees', sets: 3, seconds: 20, restSeconds: 20},
      {exerciseId: 'bodyweight_squat', sets: 3, reps: 10, restSeconds: 20},
      {exerciseId: 'mountain_climber', sets: 3, seconds: 20, restSeconds: 20},
      {exerciseId: 'quad_stretch', sets: 1, seconds: 20},
    ],
  },
  {
    id: 'full_body_burn',
    name: 'Full-Body Burn',
    description:
      'Jumps alternate with floor work, so your heart rate stays up while each muscle gets a break.',
    goals: ['weight_loss', 'cardio'],
    experience: 'intermediate',
    coverExerciseId: 'burpee',
    tasks: [
      {exerciseId: 'warm_up_jog', sets: 1, seconds: 300},
      {exerciseId: 'jump_squat', sets: 4, reps: 10, restSeconds: 30, supersetId: 'first'},
      {exerciseId: 'push_up', sets: 4, reps: 10, restSeconds: 30, supersetId: 'first'},
      {exerciseId: 'burpee', sets: 4, reps: 8, restSeconds: 40, supersetId: 'second'},
      {exerciseId: 'bicycle_crunch', sets: 4, reps: 10, restSeconds: 30, supersetId: 'second'},
      {exerciseId: 'high_knees', sets: 3, seconds: 30, restSeconds: 30},
      {exerciseId: 'downward_dog', sets: 1, seconds: 45},
    ],
  },
  {
    id: 'walk_run',
    name: 'Walk and Run',
    description:
      'Eight one-minute runs, with a 90-second walk after each. Run slower than you think you should.',
    goals: ['endurance', 'cardio', 'weight_loss'],
    experience: 'beginner',
    coverExerciseId: 'timed_run',
    tasks: [
      {exerciseId: 'brisk_walk', sets: 1, seconds: 300, autoAdjust: false},
      {exerciseId: 'timed_run', sets: 8, seconds: 60, restSeconds: 90},
      {exerciseId: 'brisk_walk', sets: 1, seconds: 180, autoAdjust: false},
      {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
    ],
  },
  {
    id: 'steady_5k',
    name: 'Steady 5K',
    description: 'Five kilometres at a talking pace, with a short warm-up and two stretches after.',
    goals: ['endurance', 'cardio'],
    experience: 'intermediate',
    coverExerciseId: 'running',
    tasks: [
      {exerciseId: 'brisk_walk', sets: 1, seconds: 180, autoAdjust: false},
      {exerciseId: 'leg_swings', sets: 1, reps: 12},
      {exerciseId: 'running', sets: 1, distanceMeters: 5000, autoAdjust: false},
      {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
      {exerciseId: 'hip_flexor_stretch', sets: 1, seconds: 30},
    ],
  },
  {
    id: 'rowing_intervals',
    name: 'Rowing Intervals',
    description:
      'Five strong three-minute pieces. Paddle lightly in the rests, and aim for the same pace in each.',
    goals: ['endurance', 'cardio'],
    experience: 'intermediate',
    coverExerciseId: 'rowing_machine',
    tasks: [
      {exerciseId: 'jumping_jack', sets: 1, seconds: 120},
      {exerciseId: 'inchworm', sets: 1, reps: 5},
      {exerciseId: 'rowing_machine', sets: 5, seconds: 180, restSeconds: 90},
      {exerciseId: 'hamstring_stretch', sets: 1, seconds: 45},
      {exerciseId: 'childs_pose', sets: 1, seconds: 45},
    ],
  },
  {
    id: 'jump_rope_rounds',
    name: 'Jump Rope Rounds',
    description:
      'Short rounds of skipping with equal rest. A trip does not end the round: just start again.',
    goals: ['cardio', 'weight_loss', 'endurance'],
    experience: 'beginner',
    coverExerciseId: 'jump_rope',
    tasks: [
      {exerciseId: 'warm_up_jog', sets: 1, seconds: 180},
      {exerciseId: 'standing_calf_raise', sets: 1, reps: 15, autoAdjust: false},
      {exerciseId: 'jump_rope', sets: 8, seconds: 40, restSeconds: 40},
      {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
    ],
  },
];
