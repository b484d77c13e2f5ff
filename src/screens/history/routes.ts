import type {StackRoute} from '../../navigation/types';

export const historyRoutes: StackRoute[] = [];
