import type {StackRoute} from '../../navigation/types';

export const exercisesRoutes: StackRoute[] = [
  {
    name: 'ExerciseDetail',
    getComponent: () => require('./ExerciseDetailScreen').ExerciseDetailScreen,
  },
  {
    name: 'CustomExerciseEditor',
    getComponent: () => require('./CustomExerciseEditorScreen').CustomExerciseEditorScreen,
  },
];
