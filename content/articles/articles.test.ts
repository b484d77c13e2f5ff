import {existsSync} from 'node:fs';
import path from 'node:path';
import {countWords} from '../../src/domain/articleText';
import {ARTICLE_TOPICS, articleSchema} from '../../src/models/article';
import {createArticles} from '.';

const articles = createArticles('https://media.example.com');

test.each(ARTICLE_TOPICS)('has at least three articles on %s', topic => {
  expect(articles.filter(article => article.topic === topic).length).toBeGreaterThanOrEqual(3);
});

describe.each(articles)('$id', article => {
  test('matches the article schema', () => {
    expect(articleSchema.parse(article)).toEqual(article);
  });

  test('has 500 to 900 words', () => {
    expect(countWords(article.body)).toBeGreaterThanOrEqual(500);
    expect(countWords(article.body)).toBeLessThanOrEqual(900);
  });

  test('has an audio file of one to two minutes', () => {
    expect(existsSync(path.join(__dirname, '..', new URL(article.audioUrl).pathname))).toBe(true);
    expect(article.audioSeconds).toBeGreaterThanOrEqual(60);
    expect(article.audioSeconds).toBeLessThanOrEqual(120);
  });
});
