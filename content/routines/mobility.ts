import type {Routine} from '../../src/models/program';

export const mobilityRoutines: Routine[] = [
  {
    id: 'rest_day_mobility',
    name: 'Rest-Day Mobility',
    description:
      'Five gentle minutes for your spine, hips and hamstrings. It keeps your streak going without costing you recovery.',
    goals: ['mobility'],
    experience: 'beginner',
    coverExerciseId: 'cat_cow',
    tasks: [
      {exerciseId: 'cat_cow', sets: 1, seconds: 45},
      {exerciseId: 'downward_dog', sets: 1, seconds: 45},
      {exerciseId: 'hip_flexor_stretch', sets: 1, seconds: 30},
      {exerciseId: 'hamstring_stretch', sets: 1, seconds: 50},
      {exerciseId: 'childs_pose', sets: 1, seconds: 50},
    ],
  },
  {
    id: 'desk_break',
    name: 'Desk Break',
    description: 'Undo a few hours of sitting without getting on the floor or changing clothes.',
    goals: ['mobility'],
    experience: 'beginner',
    coverExerciseId: 'chest_stretch',
    tasks: [
      {exerciseId: 'arm_circles', sets: 1, seconds: 40},
      {exerciseId: 'chest_stretch', sets: 1, seconds: 40},
      {exerciseId: 'leg_swings', sets: 1, reps: 10},
      {exerciseId: 'bodyweight_squat', sets: 1, reps: 10, autoAdjust: false},
      {exerciseId: 'quad_stretch', sets: 1, seconds: 30},
      {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
    ],
  },
  {
    id: 'full_body_stretch',
    name: 'Full-Body Stretch',
    description:
      'A slow head-to-toe sequence for the evening or after training. Stretch to a mild pull, never to pain.',
    goals: ['mobility'],
    experience: 'beginner',
    coverExerciseId: 'downward_dog',
    tasks: [
      {exerciseId: 'cat_cow', sets: 1, seconds: 60},
      {exerciseId: 'downward_dog', sets: 2, seconds: 40, restSeconds: 10},
      {exerciseId: 'hip_flexor_stretch', sets: 2, seconds: 30, restSeconds: 10},
      {exerciseId: 'quad_stretch', sets: 1, seconds: 40},
      {exerciseId: 'calf_stretch', sets: 1, seconds: 40},
      {exerciseId: 'chest_stretch', sets: 1, seconds: 45},
      {exerciseId: 'hamstring_stretch', sets: 2, seconds: 40, restSeconds: 10},
      {exerciseId: 'cobra_stretch', sets: 1, seconds: 40},
      {exerciseId: 'knee_to_chest', sets: 1, seconds: 40},
      {exerciseId: 'childs_pose', sets: 1, seconds: 60},
    ],
  },
];
