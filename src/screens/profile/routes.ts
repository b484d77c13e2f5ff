import type {ScreenLoader, StackRoute} from '../../navigation/types';

export const getProfileTab: ScreenLoader = () => require('./ProfileScreen').ProfileScreen;

export const profileRoutes: StackRoute[] = [];
