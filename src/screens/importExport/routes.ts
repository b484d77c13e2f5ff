import type {StackRoute} from '../../navigation/types';

export const importExportRoutes: StackRoute[] = [];
