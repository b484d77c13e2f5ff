import type {Scene} from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'sample-history',
    user: {historyWeekCount: 8},
    prepare: app => app.page.getByRole('tab', {name: 'Today'}).waitFor(),
  },
];
