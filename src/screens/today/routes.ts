import type {ScreenLoader} from '../../navigation/types';

export const getTodayTab: ScreenLoader = () => require('./TodayScreen').TodayScreen;
