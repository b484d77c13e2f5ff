import type {StackRoute} from '../../navigation/types';

export const exercisesRoutes: StackRoute[] = [];
