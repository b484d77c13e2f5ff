import type {AngleLimb, Limb, Pose, TargetLimb} from './pose';
import {solveSkeleton} from './skeleton';
import type {SolvedArm, SolvedLeg} from './solveLimb';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  interpolateNumber,
  interpolateVector,
  mirrorVector,
  movePoint,
  scaleVector,
  toDegrees,
  UP,
  type Vector,
} from './vector';

const MAX_STEP_HEIGHT = 14;
const STEP_HEIGHT_RATIO = 0.3;

const SCALAR_KEYS = [
  'torso',
  'tilt',
  'pelvisTurn',
  'spineBend',
  'sideBend',
  'twist',
  'headBend',
  'shrug',
] as const;
const ANGLE_KEYS = [
  'upperAngle',
  'lowerAngle',
  'upperSpread',
  'lowerSpread',
  'plantarFlexion',
] as const;

function interpolateAngles(from: AngleLimb, to: AngleLimb, progress: number): AngleLimb {
  const limb = {...from};
  for (const key of ANGLE_KEYS) {
    limb[key] = interpolateNumber(from[key], to[key], progress);
  }
  return limb;
}

function interpolateTargets(from: TargetLimb, to: TargetLimb, progress: number): TargetLimb {
  const stepLength = from.isPlanted && to.isPlanted ? getDistance(from.target, to.target) : 0;
  const stepHeight = Math.min(MAX_STEP_HEIGHT, stepLength * STEP_HEIGHT_RATIO);
  const target = interpolateVector(from.target, to.target, progress);
  const nearest = progress < 0.5 ? from : to;
  return {
    kind: from.kind,
    target: movePoint(target, UP, stepHeight * Math.sin(Math.PI * progress)),
    pole:
      from.pole && to.pole
        ? interpolateVector(from.pole, to.pole, progress)
        : (from.pole ?? to.pole),
    endAngle:
      from.endAngle === undefined || to.endAngle === undefined
        ? nearest.endAngle
        : interpolateNumber(from.endAngle, to.endAngle, progress),
    toeOut: interpolateNumber(from.toeOut ?? 0, to.toeOut ?? 0, progress),
  };
}

/** Returns the scene target that reproduces `solved`, the solution of `limb`. */
function toSceneLimb(limb: Limb, solved: SolvedArm | SolvedLeg, side: number): TargetLimb {
  const limbFront = getCrossProduct(solved.hingeAxis, getDirection(solved.root, solved.end));
  const pole = mirrorVector(scaleVector(limbFront, 'toe' in solved ? 1 : -1), side);
  if (limb.kind === 'scene') {
    return {...limb, pole};
  }
  if (!('toe' in solved)) {
    return {kind: 'scene', target: mirrorVector(solved.end, side), pole};
  }
  const endAngle = toDegrees(Math.atan2(solved.footDirection[1], solved.footDirection[0]));
  return {kind: 'scene', target: mirrorVector(solved.toe, side), pole, endAngle};
}

function interpolateLimb(
  from: Pose,
  to: Pose,
  name: 'rightArm' | 'leftArm' | 'rightLeg' | 'leftLeg',
  progress: number,
): Limb {
  const fromLimb = getLimbs(from)[name];
  const toLimb = getLimbs(to)[name];
  if (fromLimb.kind === 'angles' && toLimb.kind === 'angles') {
    return interpolateAngles(fromLimb, toLimb, progress);
  }
  if (fromLimb.kind !== 'angles' && toLimb.kind === fromLimb.kind) {
    return interpolateTargets(fromLimb, toLimb, progress);
  }
  const side = name.startsWith('right') ? 1 : -1;
  return interpolateTargets(
    toSceneLimb(fromLimb, solveSkeleton(from)[name], side),
    toSceneLimb(toLimb, solveSkeleton(to)[name], side),
    progress,
  );
}

/** Returns each limb of `pose`, with the left side defaulting to the right. */
export function getLimbs(
  pose: Pose,
): Record<'rightArm' | 'leftArm' | 'rightLeg' | 'leftLeg', Limb> {
  return {
    rightArm: pose.arms,
    leftArm: pose.leftArm ?? pose.arms,
    rightLeg: pose.legs,
    leftLeg: pose.leftLeg ?? pose.legs,
  };
}

function interpolateHip(from: Vector, to: Vector, progress: number, pivot?: Vector): Vector {
  const hip = interpolateVector(from, to, progress);
  if (!pivot) {
    return hip;
  }
  const radius = interpolateNumber(getDistance(pivot, from), getDistance(pivot, to), progress);
  return movePoint(pivot, getDirection(pivot, hip), radius);
}

/** Blends two poses. The hip moves in a straight line, or in an arc about `pivot`. */
export function interpolatePose(from: Pose, to: Pose, progress: number, pivot?: Vector): Pose {
  const pose: Pose = {
    hip: interpolateHip(from.hip, to.hip, progress, pivot),
    torso: from.torso,
    arms: interpolateLimb(from, to, 'rightArm', progress),
    leftArm: interpolateLimb(from, to, 'leftArm', progress),
    legs: interpolateLimb(from, to, 'rightLeg', progress),
    leftLeg: interpolateLimb(from, to, 'leftLeg', progress),
  };
  for (const key of SCALAR_KEYS) {
    pose[key] = interpolateNumber(from[key] ?? 0, to[key] ?? 0, progress);
  }
  return pose;
}
