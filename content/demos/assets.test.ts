import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {exercises} from '../exercises';
import {ASSET_DIRECTORY, createIndexSource, getAssetFileNames} from './assetIndex';
import {DEMOS} from './poses';
import {sampleFrames} from './rig/timeline';
import {selectDemos} from './selectDemos';

const MAX_TOTAL_BYTES = 14_000_000;
const exerciseIds = exercises.map(({id}) => id).sort();

function getAssetPath(fileName) {
  return path.join(ASSET_DIRECTORY, fileName);
}

function listImageFileNames() {
  return readdirSync(ASSET_DIRECTORY).filter(fileName => fileName.endsWith('.webp'));
}

test('has a demo for every catalog exercise and no other', () => {
  expect(Object.keys(DEMOS).sort()).toEqual(exerciseIds);
});

test('bundles both images of every catalog exercise and no other', () => {
  const expectedFileNames = exerciseIds.flatMap(id => Object.values(getAssetFileNames(id)));

  expect(listImageFileNames().sort()).toEqual(expectedFileNames.sort());
});

test('lists every catalog exercise in the generated index', () => {
  expect(readFileSync(getAssetPath('index.ts'), 'utf8')).toBe(createIndexSource(exerciseIds));
});

test('keeps the images within 14 MB in total', () => {
  const totalBytes = listImageFileNames().reduce(
    (sum, fileName) => sum + statSync(getAssetPath(fileName)).size,
    0,
  );

  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

test('rejects an exercise id that is not in the catalog', () => {
  expect(() => selectDemos(['pushup'])).toThrow('no exercise with id "pushup"');
});

describe.each(exerciseIds)('%s', exerciseId => {
  const {animation, thumbnail} = getAssetFileNames(exerciseId);

  test('has a transparent animation that loops without end', async () => {
    const metadata = await sharp(getAssetPath(animation)).metadata();

    expect(metadata).toMatchObject({format: 'webp', hasAlpha: true, loop: 0});
  });

  test('has an animation as long as its keyframes', async () => {
    const expectedMs = sampleFrames(DEMOS[exerciseId]).reduce(
      (sum, frame) => sum + frame.delayMs,
      0,
    );

    const {delay} = await sharp(getAssetPath(animation)).metadata();

    expect(delay.reduce((sum, delayMs) => sum + delayMs, 0)).toBe(expectedMs);
  });

  test('has a square transparent thumbnail', async () => {
    const metadata = await sharp(getAssetPath(thumbnail)).metadata();

    expect(metadata).toMatchObject({format: 'webp', hasAlpha: true, width: 168, height: 168});
  });
});
