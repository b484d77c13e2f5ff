import type {Prop} from '../demo';
import {PALETTE} from '../render/palette';
import {createPath, createRod, createSphere, type Shape} from '../render/shapes';
import {toScenePoint} from '../rig/solveLimb';
import type {Skeleton} from '../rig/skeleton';
import {addVectors, getDirection, getDistance, movePoint, RIGHT, type Vector} from '../rig/vector';
import {getArms, getGripCenter, type Sides} from './anchors';

const CABLE_RADIUS = 0.8;
const BAND_RADIUS = 1.4;
const ROPE_LENGTH = 28;

function createCableShapes(pulley: Vector, end: Vector): Shape[] {
  return [
    createSphere(pulley, 4.5, PALETTE.weight),
    createRod(pulley, end, CABLE_RADIUS, PALETTE.frame),
  ];
}

/** A cable from `pulley` to a straight bar in both hands. */
export function createCableBar(pulley: Vector, halfLength: number): Prop {
  return skeleton => {
    const grip = getGripCenter(skeleton);
    const bar = createRod(
      movePoint(grip, RIGHT, -halfLength),
      movePoint(grip, RIGHT, halfLength),
      1.9,
      PALETTE.weight,
    );
    return [...createCableShapes(pulley, grip), bar];
  };
}

/** A cable from `pulley` to a rope with one end in each hand. */
export function createCableRope(pulley: Vector): Prop {
  return skeleton => {
    const grip = getGripCenter(skeleton);
    const halfGap = getDistance(grip, skeleton.rightArm.end);
    const knot = movePoint(
      grip,
      getDirection(grip, pulley),
      Math.sqrt(Math.max(0, ROPE_LENGTH ** 2 - halfGap ** 2)),
    );
    const strands = getArms(skeleton, 'both').flatMap(({end}) => {
      const tip = movePoint(end, getDirection(knot, end), 6);
      return [createRod(knot, tip, 1.7, PALETTE.weight), createSphere(tip, 3, PALETTE.weight)];
    });
    return [...createCableShapes(pulley, knot), ...strands];
  };
}

/** A cable from `pulley` to a handle in one hand. */
export function createCableHandle(pulley: Vector, side: Exclude<Sides, 'both'>): Prop {
  return skeleton =>
    getArms(skeleton, side).flatMap(({end}) => {
      const clip = movePoint(end, getDirection(end, pulley), 11);
      return [...createCableShapes(pulley, clip), createRod(end, clip, 2, PALETTE.weight)];
    });
}

/** A resistance band through the points that `getPoints` returns. */
export function createBand(getPoints: (skeleton: Skeleton) => Vector[]): Prop {
  return skeleton => createPath(getPoints(skeleton), BAND_RADIUS, PALETTE.band);
}

export function createAnchoredBand(anchor: Vector): Prop {
  return createBand(({rightArm, leftArm}) => [rightArm.end, anchor, leftArm.end]);
}

/** A band from `anchor` behind the figure that passes outside the ribs to each hand. */
export function createUnderarmBand(anchor: Vector): Prop {
  return createBand(({rightArm, leftArm, chest}) => [
    rightArm.end,
    toScenePoint(chest, [-5, -10, 19]),
    anchor,
    toScenePoint(chest, [-5, -10, -19]),
    leftArm.end,
  ]);
}

/** Returns the outer edge of each sole, right then left. */
function getSoleEdges({rightLeg, leftLeg}: Skeleton): Vector[] {
  return [rightLeg, leftLeg].map((leg, index) => {
    const arch = movePoint(movePoint(leg.toe, leg.footDirection, -8), leg.footUp, BAND_RADIUS);
    return addVectors(arch, [0, 0, index === 0 ? 6 : -6]);
  });
}

/** A band from hand to hand that passes under both feet. */
export function createUnderfootBand(): Prop {
  return createBand(skeleton => [
    skeleton.rightArm.end,
    ...getSoleEdges(skeleton),
    skeleton.leftArm.end,
  ]);
}

/** A loop band from under both feet to the back of the shoulders. */
export function createShoulderBand(): Prop {
  return createBand(skeleton => {
    const {rightArm, leftArm, chest} = skeleton;
    const neckPoints = [-11, 11].map(offset => toScenePoint(chest, [-6, 7, offset]));
    return [rightArm.end, ...getSoleEdges(skeleton), leftArm.end, ...neckPoints, rightArm.end];
  });
}
