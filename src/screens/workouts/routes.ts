import type {ScreenLoader, StackRoute} from '../../navigation/types';

export const getWorkoutsTab: ScreenLoader = () => require('./WorkoutsScreen').WorkoutsScreen;

export const workoutsRoutes: StackRoute[] = [];
