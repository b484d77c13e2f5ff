import type {ScreenLoader, StackRoute} from '../../navigation/types';

export const getProgressTab: ScreenLoader = () => require('./ProgressScreen').ProgressScreen;

export const progressRoutes: StackRoute[] = [
  {name: 'HealthEntries', getComponent: () => require('./HealthEntriesScreen').HealthEntriesScreen},
  {
    name: 'HealthConnection',
    getComponent: () => require('./HealthConnectionScreen').HealthConnectionScreen,
  },
];
