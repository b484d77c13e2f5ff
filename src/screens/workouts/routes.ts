import type {ScreenLoader, StackRoute} from '../../navigation/types';

export const getWorkoutsTab: ScreenLoader = () => require('./WorkoutsScreen').WorkoutsScreen;

export const workoutsRoutes: StackRoute[] = [
  {name: 'WorkoutEditor', getComponent: () => require('./WorkoutEditorScreen').WorkoutEditorScreen},
  {name: 'RoutineDetail', getComponent: () => require('./RoutineDetailScreen').RoutineDetailScreen},
  {name: 'ProgramDetail', getComponent: () => require('./ProgramDetailScreen').ProgramDetailScreen},
];
