import type {ArticleSource} from './articleSource';
import {nutritionArticles} from './nutrition';
import {recoveryArticles} from './recovery';
import {trainingArticles} from './training';
import {wellnessArticles} from './wellness';

const TOPIC_LISTS = [trainingArticles, recoveryArticles, nutritionArticles, wellnessArticles];

/** The first article of each topic, then the second of each, so that Learn opens on a mix. */
export const articleSources: ArticleSource[] = TOPIC_LISTS.flatMap(articles => [
  ...articles.entries(),
])
  .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
  .map(([, article]) => article);
