import type {StackRoute} from '../../navigation/types';

export const accountRoutes: StackRoute[] = [];
