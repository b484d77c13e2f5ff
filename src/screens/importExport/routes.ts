import type {StackRoute} from '../../navigation/types';

export const importExportRoutes: StackRoute[] = [
  {name: 'ImportExport', getComponent: () => require('./ImportExportScreen').ImportExportScreen},
];
