import type {Keyframe, Limb, Pose, TargetLimb} from '../rig/pose';
import {getPolarPoint, type Vector} from '../rig/vector';
import {
  bendLimb,
  getAnkle,
  plantFoot,
  plantHand,
  plantToes,
  plantTurnedFoot,
  pointToes,
  reachFromChest,
} from './limbs';

const ROTATION_SAMPLE_COUNT = 20;

/** Hip to ankle with the knee straight but not locked. */
export const LEG_LENGTH = 84.85;
/** The knee's position in every kneeling pose. */
export const KNEE: Vector = [0, 5.7, 0];

export const CROSSED_ARMS = reachFromChest([15, -6, -7], [0.5, -1, 0.6]);
export const HANGING_ARMS = bendLimb(-90, -87, 8);
export const HANDS_ON_HIPS = reachFromChest([3, -38, 18], [-0.7, 0, 1]);
export const HANDS_BEHIND_HEAD = reachFromChest([-7, 20, 9], [0.6, 0, 1]);
export const KNEELING_LEGS = pointToes(bendLimb(-90, -180), 60);

export const STANDING_ANKLE: Vector = [-2, 8, 0];
export const STANDING: Pose = {
  hip: [0, 92.8, 0],
  torso: 90,
  arms: HANGING_ARMS,
  legs: plantFoot(-2),
};
export const WIDE_STANDING: Pose = {
  ...STANDING,
  hip: [-1, 92.4, 0],
  legs: plantTurnedFoot(-3, 17, 18),
};
export const SPLIT_STANDING: Pose = {
  ...STANDING,
  hip: [0, 87, 0],
  torso: 82,
  legs: plantToes(-24, -25),
  leftLeg: plantFoot(24),
};
/** Knees soft and back flat, for rows. */
export const BENT_OVER: Pose = {...STANDING, hip: [-26, 83, 0], torso: 28, headBend: -12};
export const SQUAT_BOTTOM: Partial<Pose> = {hip: [-25, 45, 0], torso: 56, headBend: -18};

export const SEATED: Pose = {
  hip: [0, 55, 0],
  torso: 90,
  arms: HANGING_ARMS,
  legs: plantFoot(42, 15),
};
export const KNEELING: Pose = {
  hip: [0, 48.7, 0],
  torso: 90,
  arms: HANGING_ARMS,
  legs: KNEELING_LEGS,
};
export const ALL_FOURS: Pose = {...KNEELING, torso: 13.5, arms: plantHand(49, 18)};

/** Face up with the knees bent and the head towards -x. */
export const SUPINE: Pose = {
  hip: [0, 11, 0],
  torso: 180,
  arms: {...plantHand(5, 28), pole: [0, 0, 1]},
  legs: plantFoot(48),
};
/** Face down with the head towards +x. */
export const PRONE: Pose = {
  hip: [0, 11, 0],
  torso: 2,
  headBend: -8,
  arms: bendLimb(-5, -5, 12),
  legs: pointToes(bendLimb(-175, -178), 62),
};
export const BENCH_LYING: Pose = {...SUPINE, hip: [0, 55, 0], legs: plantFoot(42, 22)};
export const INCLINE_SEATED: Pose = {...SEATED, torso: 146, legs: plantFoot(44, 20)};

export const PLANK_FEET = plantToes(-70, -82);

/** Returns a body that is straight from the ankles of `legs` to the head, at `angle`. */
export function createStraightBody(legs: TargetLimb, angle: number, arms: Limb): Pose {
  return {hip: getPolarPoint(getAnkle(legs), angle, LEG_LENGTH), torso: angle, arms, legs};
}

export const HIGH_PLANK = createStraightBody(PLANK_FEET, 18.4, plantHand(61));

/** Returns the keyframes of one repetition: `start`, then `start` with `changes`, and back. */
export function createRepetition(start: Pose, changes: Partial<Pose>, moveMs?: number): Keyframe[] {
  return [
    {...start, moveMs, holdMs: 220},
    {...start, ...changes, moveMs, holdMs: 120},
  ];
}

/** Returns a repetition in which only the arms move. */
export function createArmRepetition(body: Pose, startArms: Limb, endArms: Limb): Keyframe[] {
  return createRepetition({...body, arms: startArms}, {arms: endArms});
}

/** Returns a repetition that passes through `middle` in both directions. */
export function createCurvedRepetition(
  start: Pose,
  middle: Partial<Pose>,
  end: Partial<Pose>,
  moveMs = 520,
): Keyframe[] {
  const waypoint: Keyframe = {...start, ...middle, moveMs, isWaypoint: true};
  return [
    {...start, moveMs, holdMs: 220},
    waypoint,
    {...start, ...end, moveMs, holdMs: 160},
    waypoint,
  ];
}

/** Returns the keyframes of easing from `start` into a position and staying there. */
export function createHold(start: Pose, changes: Partial<Pose>): Keyframe[] {
  return [
    {...start, holdMs: 300},
    {...start, ...changes, holdMs: 2200},
  ];
}

/** Returns the keyframes of a static position with visible breathing. */
export function createBreathing(pose: Pose): Keyframe[] {
  const [x, y, z] = pose.hip;
  const inhaled: Pose = {...pose, hip: [x, y + 0.6, z], headBend: (pose.headBend ?? 0) - 4};
  return [pose, inhaled].map(keyframe => ({...keyframe, moveMs: 320, holdMs: 900}));
}

/** Returns `pose` with its left and right sides exchanged. */
function swapSides<T extends Pose>(pose: T): T {
  return {
    ...pose,
    twist: -(pose.twist ?? 0),
    arms: pose.leftArm ?? pose.arms,
    leftArm: pose.arms,
    legs: pose.leftLeg ?? pose.legs,
    leftLeg: pose.legs,
  };
}

/** Returns `keyframes` followed by the same on the other side. */
export function alternateSides(keyframes: Keyframe[]): Keyframe[] {
  return [...keyframes, ...keyframes.map(swapSides)];
}

/** Returns a constant-speed loop through `createPose(degrees)` for one full turn. */
export function createRotation(loopMs: number, createPose: (degrees: number) => Pose): Keyframe[] {
  return Array.from({length: ROTATION_SAMPLE_COUNT}, (_, index) => ({
    ...createPose((360 * index) / ROTATION_SAMPLE_COUNT),
    moveMs: loopMs / ROTATION_SAMPLE_COUNT,
    isWaypoint: true,
  }));
}
