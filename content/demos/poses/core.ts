import type {DemoMap} from '../demo';
import {createCableRope} from '../equipment/cables';
import {
  createHighBar,
  createPad,
  createRoller,
  createSeat,
  createTube,
  createTubePair,
} from '../equipment/furniture';
import {createHandLevers, createWeightStack} from '../equipment/machines';
import {createDumbbells} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import type {Pose} from '../rig/pose';
import {UP} from '../rig/vector';
import {
  ALL_FOURS,
  alternateSides,
  createBreathing,
  createHold,
  createRepetition,
  createStraightBody,
  HANDS_BEHIND_HEAD,
  KNEELING,
  KNEELING_LEGS,
  PLANK_FEET,
  SEATED,
  SUPINE,
  WIDE_STANDING,
} from './basePoses';
import {createStride, WALK} from './gait';
import {bendLimb, pointToes, reachFromChest, reachPoint} from './limbs';

const TABLETOP_LEGS = bendLimb(90, 0);
const DEAD_BUG: Pose = {
  ...SUPINE,
  arms: bendLimb(90),
  leftArm: bendLimb(90),
  legs: TABLETOP_LEGS,
  leftLeg: TABLETOP_LEGS,
};
const BIRD_DOG: Pose = {...ALL_FOURS, leftArm: ALL_FOURS.arms, leftLeg: KNEELING_LEGS};
const HANDS_AT_TEMPLES = reachFromChest([10, 20, 11], [1, -0.6, 0.2]);

export const CORE_DEMOS: DemoMap = {
  plank: {
    keyframes: createBreathing(
      createStraightBody(PLANK_FEET, 6.7, reachPoint([96, 4.2, 12], [-1, -1, 0.1])),
    ),
    camera: CAMERAS.nearSide,
  },
  side_plank: {
    keyframes: createBreathing({
      hip: [0, 37.8, 0],
      torso: 90,
      tilt: 74,
      arms: bendLimb(-90, 0, 0, -20),
      leftArm: bendLimb(90, 90, 4),
      legs: bendLimb(-90, -90, -74),
      leftLeg: bendLimb(-90, -90, 69),
    }),
    camera: {yaw: 80, pitch: 8},
  },
  dead_bug: {
    keyframes: alternateSides(
      createRepetition(DEAD_BUG, {arms: bendLimb(172), leftLeg: bendLimb(12, 8)}, 750),
    ),
    camera: CAMERAS.nearSide,
  },
  bird_dog: {
    keyframes: alternateSides(
      createRepetition(
        BIRD_DOG,
        {arms: bendLimb(8), leftLeg: pointToes(bendLimb(-181, -182), 40)},
        750,
      ),
    ),
    camera: CAMERAS.nearSide,
  },
  hollow_hold: {
    keyframes: createHold(
      {...SUPINE, arms: bendLimb(178, 178, 4), legs: pointToes(bendLimb(-1))},
      {spineBend: 34, headBend: 10, arms: bendLimb(150, 150, 4), legs: pointToes(bendLimb(20))},
    ),
    camera: CAMERAS.nearSide,
  },
  crunch: {
    keyframes: createRepetition(
      {...SUPINE, headBend: 8, arms: HANDS_BEHIND_HEAD},
      {spineBend: 48},
      800,
    ),
    camera: CAMERAS.nearSide,
  },
  sit_up: {
    keyframes: createRepetition(
      {...SUPINE, arms: reachFromChest([15, -4, -7], [0.5, -1, 0.6])},
      {torso: 112, spineBend: 42, headBend: 5},
      1100,
    ),
    camera: CAMERAS.nearSide,
  },
  bicycle_crunch: {
    keyframes: alternateSides([
      {
        ...SUPINE,
        spineBend: 46,
        twist: 42,
        arms: HANDS_BEHIND_HEAD,
        legs: pointToes(bendLimb(20, 16)),
        leftLeg: pointToes(bendLimb(114, 0)),
        moveMs: 800,
        holdMs: 120,
      },
    ]),
    camera: {yaw: 16, pitch: 14},
  },
  lying_leg_raise: {
    keyframes: createRepetition(
      {...SUPINE, legs: pointToes(bendLimb(6))},
      {legs: pointToes(bendLimb(84))},
      1100,
    ),
    camera: CAMERAS.nearSide,
  },
  hanging_leg_raise: {
    keyframes: createRepetition(
      {
        hip: [0, 108.5, 0],
        torso: 90,
        arms: reachPoint([0, 215, 24], [0.3, 0, 1]),
        legs: pointToes(bendLimb(-88)),
      },
      {hip: [2, 111, 0], torso: 112, spineBend: 24, legs: pointToes(bendLimb(6))},
      1100,
    ),
    props: [createHighBar(215, -45)],
  },
  captains_chair_knee_raise: {
    keyframes: createRepetition(
      {
        hip: [0, 108, 0],
        torso: 90,
        arms: bendLimb(-90, 0, 14, 0),
        legs: pointToes(bendLimb(-88, -92)),
      },
      {legs: pointToes(bendLimb(16, -82))},
    ),
    props: [
      createPad([-14, 102, 0], [-14, 165, 0]),
      createTubePair([
        [28, 138, 25],
        [28, 123, 25],
        [-22, 123, 25],
        [-30, 2.4, 25],
        [30, 2.4, 25],
      ]),
    ],
  },
  cable_crunch: {
    keyframes: createRepetition(
      {...KNEELING, torso: 74, spineBend: 8, arms: HANDS_AT_TEMPLES},
      {torso: 54, spineBend: 80, headBend: 10},
    ),
    props: [
      createWeightStack(96, 0, 185),
      createTube([
        [96, 185, 0],
        [62, 185, 0],
      ]),
      createCableRope([62, 181, 0]),
    ],
    camera: CAMERAS.nearSide,
  },
  machine_crunch: {
    keyframes: createRepetition(
      {...SEATED, torso: 96, arms: reachFromChest([14, 14, 20], [1, -1, 0.2])},
      {torso: 88, spineBend: 62},
    ),
    props: [
      createSeat(SEATED.hip, 96),
      createRoller([50, 22, 0]),
      createHandLevers([-4, 74, 26], UP),
      createWeightStack(-54, 0),
    ],
    camera: CAMERAS.nearSide,
  },
  cable_twist: {
    keyframes: createRepetition(
      {
        ...WIDE_STANDING,
        hip: [-2, 89, 0],
        pelvisTurn: 10,
        twist: 42,
        arms: reachFromChest([52, -14, 4], [0, -1, 0.5]),
      },
      {pelvisTurn: -12, twist: -46},
    ),
    props: [createWeightStack(10, -118, 185), createCableRope([18, 126, -102])],
    camera: {yaw: 82, pitch: 12},
  },
  farmers_carry: {
    keyframes: createStride({...WALK, amplitude: 0.9, armSwing: 2, elbowFlexion: 0}),
    props: [createDumbbells('forward')],
    camera: CAMERAS.angled,
    thumbnailIndex: 0,
    hasSlidingFeet: true,
  },
};
