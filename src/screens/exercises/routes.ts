import type {StackRoute} from '../../navigation/types';

export const exercisesRoutes: StackRoute[] = [
  {
    name: 'ExerciseGuide',
    getComponent: () => require('./ExerciseGuideScreen').ExerciseGuideScreen,
  },
  {
    name: 'CustomExerciseEditor',
    getComponent: () => require('./CustomExerciseEditorScreen').CustomExerciseEditorScreen,
  },
];
