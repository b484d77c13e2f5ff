import {BODY, type Pose} from './pose';
import {
  solveArm,
  solveLeg,
  toScenePoint,
  type SolvedArm,
  type SolvedLeg,
  type Transform,
} from './solveLimb';
import {FORWARD, getAngleDirection, movePoint, RIGHT, rotateVector, type Vector} from './vector';

export const SPINE_SEGMENT_COUNT = 10;
const NECK_BASE_HEIGHT = 5;

/** The joint positions of one pose. */
export interface Skeleton {
  /** Evenly spaced transforms from `pelvis` to `chest`, both included. */
  spine: Transform[];
  pelvis: Transform;
  /** Midway between the shoulders. */
  chest: Transform;
  head: Transform;
  /** Centimetres that the shoulders are raised above `chest`. */
  shrug: number;
  rightArm: SolvedArm;
  leftArm: SolvedArm;
  rightLeg: SolvedLeg;
  leftLeg: SolvedLeg;
}

function rotateTransform(transform: Transform, axis: Vector, degrees: number): Transform {
  return {
    origin: transform.origin,
    front: rotateVector(transform.front, axis, degrees),
    up: rotateVector(transform.up, axis, degrees),
    right: rotateVector(transform.right, axis, degrees),
  };
}

function getPelvis(pose: Pose): Transform {
  const pitched: Transform = {
    origin: pose.hip,
    front: getAngleDirection(pose.torso - 90),
    up: getAngleDirection(pose.torso),
    right: RIGHT,
  };
  const turned = rotateTransform(pitched, pitched.up, pose.pelvisTurn ?? 0);
  return rotateTransform(turned, FORWARD, pose.tilt ?? 0);
}

function getNextVertebra(previous: Transform, pose: Pose): Transform {
  const {spineBend = 0, sideBend = 0, twist = 0} = pose;
  const bent = rotateTransform(previous, previous.right, -spineBend / SPINE_SEGMENT_COUNT);
  const leaned = rotateTransform(bent, bent.front, sideBend / SPINE_SEGMENT_COUNT);
  const twisted = rotateTransform(leaned, leaned.up, twist / SPINE_SEGMENT_COUNT);
  return {...twisted, origin: toScenePoint(twisted, [0, BODY.torso / SPINE_SEGMENT_COUNT, 0])};
}

function getHead(chest: Transform, headBend: number): Transform {
  const neck = rotateTransform(chest, chest.right, -headBend);
  const neckBase = toScenePoint(chest, [1, NECK_BASE_HEIGHT, 0]);
  return {...neck, origin: movePoint(neckBase, neck.up, BODY.shoulderToHead - NECK_BASE_HEIGHT)};
}

export function solveSkeleton(pose: Pose): Skeleton {
  const pelvis = getPelvis(pose);
  const spine = [pelvis];
  let chest = pelvis;
  for (let index = 0; index < SPINE_SEGMENT_COUNT; index++) {
    chest = getNextVertebra(chest, pose);
    spine.push(chest);
  }
  const shrug = pose.shrug ?? 0;
  return {
    spine,
    pelvis,
    chest,
    head: getHead(chest, pose.headBend ?? 0),
    shrug,
    rightArm: solveArm(pose.arms, chest, 1, shrug),
    leftArm: solveArm(pose.leftArm ?? pose.arms, chest, -1, shrug),
    rightLeg: solveLeg(pose.legs, pelvis, 1),
    leftLeg: solveLeg(pose.leftLeg ?? pose.legs, pelvis, -1),
  };
}
