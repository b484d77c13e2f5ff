import type {Prop} from '../demo';
import {PALETTE} from '../render/palette';
import {createCuboid, createDisc, createPath, createRod} from '../render/shapes';
import {
  FORWARD,
  getAngleDirection,
  interpolateVector,
  mirrorVector,
  movePoint,
  RIGHT,
  rotateVector,
  UP,
  type Vector,
} from '../rig/vector';
import {getGripCenter} from './anchors';

export const TREADMILL_DECK_HEIGHT = 14;
export const BIKE_CRANK: Vector = [22, 30, 0];

/** Marks an effort that is measured by time. */
export function createStopwatch(): Prop {
  return (_skeleton, phase) => {
    const center: Vector = [-48, 156, 0];
    const tip = movePoint(center, rotateVector(UP, RIGHT, -360 * phase), 7);
    const dial = Array.from({length: 25}, (_, index) =>
      movePoint(center, rotateVector(UP, RIGHT, index * 15), 12),
    );
    const crown = movePoint(center, UP, 17);
    return [
      ...createPath(dial, 1.5, PALETTE.band),
      createRod(center, tip, 1.3, PALETTE.band),
      createRod(movePoint(crown, FORWARD, -3), movePoint(crown, FORWARD, 3), 1.5, PALETTE.band),
    ];
  };
}

export function createTreadmill(): Prop {
  const deckY = TREADMILL_DECK_HEIGHT / 2;
  const rail: Vector[] = [
    [78, deckY, 30],
    [68, 112, 30],
    [42, 106, 30],
  ];
  return () => [
    createCuboid([-85, deckY, 0], [82, deckY, 0], TREADMILL_DECK_HEIGHT, 60, PALETTE.weight),
    ...createPath(rail, 2.5, PALETTE.frame),
    ...createPath(
      rail.map(point => mirrorVector(point, -1)),
      2.5,
      PALETTE.frame,
    ),
    createCuboid([66, 112, 0], [78, 134, 0], 5, 58, PALETTE.weight),
  ];
}

export function createBike(): Prop {
  return ({rightLeg, leftLeg}) => [
    ...createPath([[-28, 3, 0], BIKE_CRANK, [-2, 91, 0]], 3.2, PALETTE.frame),
    ...createPath([BIKE_CRANK, [60, 84, 0]], 3.2, PALETTE.frame),
    ...createPath(
      [
        [78, 3, 0],
        [55, 114, 0],
      ],
      3.2,
      PALETTE.frame,
    ),
    createRod([55, 114, -22], [55, 114, 22], 2, PALETTE.weight),
    createRod([-28, 3, -24], [-28, 3, 24], 3, PALETTE.frame),
    createRod([78, 3, -24], [78, 3, 24], 3, PALETTE.frame),
    createRod([-11, 93, 0], [8, 92, 0], 4, PALETTE.weight),
    createDisc([70, 32, 0], RIGHT, 24, 4, PALETTE.weight),
    createDisc(BIKE_CRANK, RIGHT, 9, 8, PALETTE.weight),
    ...[rightLeg, leftLeg].map(leg =>
      createRod(BIKE_CRANK, movePoint(leg.toe, leg.footDirection, -6), 1.6, PALETTE.weight),
    ),
  ];
}

export function createRower(): Prop {
  return skeleton => {
    const seatX = skeleton.pelvis.origin[0];
    const grip = getGripCenter(skeleton);
    return [
      ...createPath(
        [
          [-48, 3, 0],
          [-44, 24, 0],
          [70, 24, 0],
          [100, 42, 0],
          [108, 3, 0],
        ],
        3,
        PALETTE.frame,
      ),
      createCuboid([seatX - 14, 30, 0], [seatX + 12, 30, 0], 5, 28, PALETTE.weight),
      createCuboid([57, 14, 0], [78, 38, 0], 3, 36, PALETTE.frame),
      createDisc([104, 48, 0], RIGHT, 24, 16, PALETTE.weight),
      createDisc([104, 48, 0], RIGHT, 9, 18, PALETTE.frame),
      createRod(grip, [92, 62, 0], 0.8, PALETTE.frame),
      createRod(movePoint(grip, RIGHT, -26), movePoint(grip, RIGHT, 26), 1.7, PALETTE.weight),
    ];
  };
}

/** The rope turns once per loop and passes under the feet halfway through it. */
export function createJumpRope(): Prop {
  const segmentCount = 24;
  return ({rightArm, leftArm}, phase) => {
    const direction = getAngleDirection(90 - 360 * phase);
    const points = Array.from({length: segmentCount + 1}, (_, index) => {
      const fraction = (1 - Math.cos((Math.PI * index) / segmentCount)) / 2;
      const radius = 102 * Math.sin((Math.PI * index) / segmentCount);
      return movePoint(interpolateVector(rightArm.end, leftArm.end, fraction), direction, radius);
    });
    return createPath(points, 1, PALETTE.band);
  };
}
