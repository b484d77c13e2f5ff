import type {StackRoute} from '../../navigation/types';

export const historyRoutes: StackRoute[] = [
  {name: 'History', getComponent: () => require('./HistoryScreen').HistoryScreen},
  {
    name: 'ExerciseHistory',
    getComponent: () => require('./ExerciseHistoryScreen').ExerciseHistoryScreen,
  },
];
