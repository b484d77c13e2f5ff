import type {DemoMap} from '../demo';
import {createWall} from '../equipment/furniture';
import {CAMERAS} from '../render/camera';
import type {Pose} from '../rig/pose';
import {getPolarPoint} from '../rig/vector';
import {
  ALL_FOURS,
  alternateSides,
  createHold,
  createRepetition,
  HANDS_ON_HIPS,
  KNEE,
  PRONE,
  STANDING,
  SUPINE,
} from './basePoses';
import {
  bendLimb,
  plantFoot,
  plantHand,
  plantToes,
  pointToes,
  pressWall,
  reachAnkle,
  reachPoint,
} from './limbs';

const STRAIGHT_LYING_LEG = pointToes(bendLimb(-2), 15);
const DOWNWARD_DOG: Pose = {
  hip: [-5.9, 80, 0],
  torso: -45.5,
  headBend: 26,
  arms: plantHand(68),
  legs: plantToes(-36, -4),
  leftLeg: plantToes(-36, -30),
};

export const MOBILITY_DEMOS: DemoMap = {
  cat_cow: {
    keyframes: createRepetition(
      {...ALL_FOURS, torso: -12, spineBend: -46, headBend: -22},
      {torso: 50, spineBend: 68, headBend: 28},
      1400,
    ),
    camera: CAMERAS.nearSide,
  },
  childs_pose: {
    keyframes: createHold(
      {...ALL_FOURS, torso: 8, arms: plantHand(65)},
      {
        hip: getPolarPoint(KNEE, 148, 43),
        torso: 16,
        spineBend: 42,
        headBend: -12,
        legs: pointToes(bendLimb(-32, -180), 60),
      },
    ),
    pivot: KNEE,
    camera: CAMERAS.nearSide,
  },
  downward_dog: {
    keyframes: alternateSides([{...DOWNWARD_DOG, holdMs: 400}]),
    camera: CAMERAS.nearSide,
  },
  cobra_stretch: {
    keyframes: createHold(
      {...PRONE, arms: {...plantHand(48, 23), pole: [-1, 0.6, 0.2]}},
      {torso: 10, spineBend: -58, headBend: -6},
    ),
    camera: CAMERAS.nearSide,
  },
  hip_flexor_stretch: {
    keyframes: createHold(
      {
        hip: getPolarPoint(KNEE, 90, 43),
        torso: 90,
        arms: bendLimb(-80, -60, 8),
        leftArm: HANDS_ON_HIPS,
        legs: pointToes(bendLimb(-90, -180), 60),
        leftLeg: plantFoot(54),
      },
      {
        hip: getPolarPoint(KNEE, 66, 43),
        spineBend: -10,
        arms: bendLimb(96, 100),
        legs: pointToes(bendLimb(-114, -180), 60),
      },
    ),
    pivot: KNEE,
    camera: CAMERAS.nearSide,
  },
  hamstring_stretch: {
    keyframes: createHold(
      {
        hip: [0, 11, 0],
        torso: 90,
        arms: reachPoint([38, 19, 15]),
        legs: reachAnkle([84.7, 7, 9], 85),
      },
      {torso: 54, spineBend: 28, arms: reachPoint([85, 20, 15])},
    ),
    camera: CAMERAS.nearSide,
  },
  quad_stretch: {
    keyframes: createHold(
      {
        ...STANDING,
        arms: reachPoint([-24, 92, 14]),
        leftArm: bendLimb(-10, 0, 12),
        legs: pointToes(bendLimb(-84, -238), 45),
        leftLeg: plantFoot(-2),
      },
      {arms: reachPoint([-23, 93, 14]), legs: pointToes(bendLimb(-100, -258), 45)},
    ),
    camera: CAMERAS.nearSide,
  },
  calf_stretch: {
    keyframes: createHold(
      {
        hip: [-12, 86, 0],
        torso: 78,
        arms: pressWall(58, 132),
        legs: plantFoot(-45),
        leftLeg: plantFoot(18),
      },
      {hip: [0, 79.8, 0], torso: 66},
    ),
    pivot: [-45, 8, 0],
    props: [createWall(58)],
    camera: CAMERAS.rearSide,
  },
  chest_stretch: {
    keyframes: createHold(
      {...STANDING, arms: bendLimb(-108, -106, -10, -20)},
      {spineBend: -12, headBend: -6, arms: bendLimb(-136, -136, -12, -18)},
    ),
    camera: {yaw: 20, pitch: 6},
  },
  knee_to_chest: {
    keyframes: createHold(
      {
        ...SUPINE,
        arms: reachPoint([-6, 46, 17]),
        leftArm: reachPoint([-8, 45, -1]),
        legs: pointToes(bendLimb(102, -12), 20),
        leftLeg: STRAIGHT_LYING_LEG,
      },
      {
        arms: reachPoint([-22, 45, 15]),
        leftArm: reachPoint([-22, 46, -3]),
        legs: pointToes(bendLimb(134, 0), 20),
      },
    ),
    camera: CAMERAS.nearSide,
  },
};
