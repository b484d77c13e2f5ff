import type {StackRoute} from '../../navigation/types';

export const accountRoutes: StackRoute[] = [
  {name: 'Account', getComponent: () => require('./AccountScreen').AccountScreen},
];
