import type {StackRoute} from '../../navigation/types';

export const learnRoutes: StackRoute[] = [
  {name: 'Learn', getComponent: () => require('./LearnScreen').LearnScreen},
  {name: 'Article', getComponent: () => require('./ArticleScreen').ArticleScreen},
];
