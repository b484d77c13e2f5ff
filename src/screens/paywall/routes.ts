import type {StackRoute} from '../../navigation/types';

export const paywallRoutes: StackRoute[] = [];
