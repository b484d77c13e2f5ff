import type {ArticleSource} from './articleSource';
import {nutritionArticles} from './nutrition';
import {recoveryArticles} from './recovery';
import {trainingArticles} from './training';
import {wellnessArticles} from './wellness';

export const articleSources: ArticleSource[] = [
  ...trainingArticles,
  ...recoveryArticles,
  ...nutritionArticles,
  ...wellnessArticles,
];
