import type {StackRoute} from '../../navigation/types';

export const sessionRoutes: StackRoute[] = [
  {name: 'TaskDetail', getComponent: () => require('./TaskDetailScreen').TaskDetailScreen},
  {name: 'GuidedWorkout', getComponent: () => require('./GuidedWorkoutScreen').GuidedWorkoutScreen},
  {
    name: 'WorkoutSummary',
    getComponent: () => require('./WorkoutSummaryScreen').WorkoutSummaryScreen,
  },
];
