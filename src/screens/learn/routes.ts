import type {StackRoute} from '../../navigation/types';

export const learnRoutes: StackRoute[] = [];
