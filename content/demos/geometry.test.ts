import {getMaxFloorPenetration, getMaxReachError, getMaxSlideDistance} from './geometry';
import {DEMOS} from './poses';
import {createRepetition, STANDING} from './poses/basePoses';
import {bendLimb, plantFoot} from './poses/limbs';

const MAX_REACH_ERROR_CM = 0.5;
const MAX_SLIDE_CM = 0.5;
const MAX_FLOOR_PENETRATION_CM = 1;

describe.each(Object.entries(DEMOS))('%s', (_exerciseId, demo) => {
  test('keeps every limb target within reach', () => {
    expect(getMaxReachError(demo)).toBeLessThanOrEqual(MAX_REACH_ERROR_CM);
  });

  test('keeps planted hands and feet fixed', () => {
    expect(getMaxSlideDistance(demo)).toBeLessThanOrEqual(MAX_SLIDE_CM);
  });

  test('stays above the floor', () => {
    expect(getMaxFloorPenetration(demo)).toBeLessThanOrEqual(MAX_FLOOR_PENETRATION_CM);
  });
});

test('measures the reach error of hips raised beyond the leg length', () => {
  const demo = {keyframes: createRepetition(STANDING, {hip: [0, 103, 0]})};

  expect(getMaxReachError(demo)).toBeCloseTo(10, 0);
});

test('measures the slide of a foot dragged along the floor', () => {
  const draggedFoot = {...plantFoot(30), isPlanted: false};
  const demo = {keyframes: createRepetition({...STANDING, hip: [0, 80, 0]}, {legs: draggedFoot})};

  expect(getMaxSlideDistance(demo)).toBeGreaterThan(MAX_SLIDE_CM);
});

test('measures the floor penetration of straight legs under lowered hips', () => {
  const demo = {keyframes: createRepetition(STANDING, {hip: [0, 83, 0], legs: bendLimb(-90)})};

  expect(getMaxFloorPenetration(demo)).toBeCloseTo(10, 0);
});
