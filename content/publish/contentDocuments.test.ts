import {BADGE_CODES} from '../../src/models/badge';
import {exerciseSchema} from '../../src/models/exercise';
import {exercises} from '../exercises';
import {createContentDocuments, createDocument} from './contentDocuments';

const documents = createContentDocuments('https://media.example.com');

function findDocument(path) {
  return documents.find(document => document.path === path);
}

test('gives each document its own path', () => {
  expect(new Set(documents.map(({path}) => path)).size).toBe(documents.length);
});

test('keeps the plan of a PRO program out of its public document', () => {
  expect(findDocument('programs/road_to_10k').data).not.toHaveProperty('blocks');
  expect(findDocument('programPlans/road_to_10k').data).toEqual({
    isPro: true,
    blocks: expect.any(Array),
  });
});

test.each(BADGE_CODES)('has the badge %s', code => {
  expect(findDocument(`badges/${code}`).data.code).toBe(code);
});

test('names the path and field of an invalid document', () => {
  const invalidExercise = {...exercises[0], defaultSets: 0};

  expect(() => createDocument('exercises/broken', exerciseSchema, invalidExercise)).toThrow(
    'Invalid document exercises/broken: defaultSets',
  );
});
