import type {StackRoute} from '../../navigation/types';

export const sessionRoutes: StackRoute[] = [];
