import type {DemoMap} from '../demo';
import {createShoulderBand} from '../equipment/cables';
import {
  createCrossBench,
  createPad,
  createRoller,
  createSeat,
  createTube,
} from '../equipment/furniture';
import {createAnkleRoller, createKneePads, createWeightStack} from '../equipment/machines';
import {
  createBarbell,
  createDumbbells,
  createHangingKettlebell,
  createSwungKettlebell,
} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import {PALETTE} from '../render/palette';
import {createCuboid} from '../render/shapes';
import type {Keyframe, Pose} from '../rig/pose';
import {getPolarPoint, type Vector} from '../rig/vector';
import {
  createCurvedRepetition,
  createRepetition,
  STANDING,
  STANDING_ANKLE,
  SUPINE,
  WIDE_STANDING,
} from './basePoses';
import {
  HIP_MACHINE,
  HIP_MACHINE_CLOSED,
  HIP_MACHINE_OPEN,
  LEG_MACHINE_SEATED,
  SIDE_LYING,
} from './legBases';
import {
  bendLimb,
  plantFoot,
  plantTurnedFoot,
  reachAnkle,
  reachFromChest,
  reachPoint,
} from './limbs';

const LOCKOUT: Pose = {...STANDING, hip: [-2, 92.8, 0], arms: bendLimb(-79, -79, 6)};
const HINGE: Partial<Pose> = {hip: [-29, 84, 0], torso: 16, headBend: -10};
const ROMANIAN_DEADLIFT = createRepetition(
  LOCKOUT,
  {...HINGE, arms: bendLimb(-102, -102, 6)},
  1150,
);

const FLOOR_SHOULDERS: Vector = [-50, 11, 0];
const BRIDGE: Partial<Pose> = {
  hip: getPolarPoint(FLOOR_SHOULDERS, 27, 50),
  torso: 207,
  headBend: 32,
};
const BRIDGE_START: Pose = {...SUPINE, legs: plantFoot(38)};
const BENCH_SHOULDERS: Vector = [-50, 50, 0];

const SWING_DRIVE: Keyframe = {
  ...WIDE_STANDING,
  hip: [-8, 90, 0],
  torso: 70,
  arms: bendLimb(-72, -72, -13),
  moveMs: 380,
  isWaypoint: true,
};

export const HIP_DEMOS: DemoMap = {
  deadlift: {
    keyframes: createCurvedRepetition(
      {...STANDING, hip: [-36, 60.5, 0], torso: 22, headBend: -12, arms: bendLimb(-93, -93, 6)},
      {hip: [-30, 82, 0], torso: 33, arms: bendLimb(-95, -95, 6)},
      {...LOCKOUT, headBend: 0},
      580,
    ),
    pivot: STANDING_ANKLE,
    props: [createBarbell()],
    camera: {yaw: 28, pitch: 6},
    thumbnailIndex: 0,
  },
  sumo_deadlift: {
    keyframes: createRepetition(
      {
        hip: [-24, 45.7, 0],
        torso: 42,
        headBend: -22,
        arms: bendLimb(-93, -93, -3),
        legs: plantTurnedFoot(-3, 42, 40),
      },
      {hip: [-3, 86, 0], torso: 90, headBend: 0, arms: bendLimb(-78, -78, -3)},
      1100,
    ),
    props: [createBarbell(22.5, 74)],
    camera: {yaw: 68, pitch: 8},
    thumbnailIndex: 0,
  },
  romanian_deadlift: {
    keyframes: ROMANIAN_DEADLIFT,
    pivot: STANDING_ANKLE,
    props: [createBarbell(19)],
  },
  dumbbell_romanian_deadlift: {
    keyframes: ROMANIAN_DEADLIFT,
    pivot: STANDING_ANKLE,
    props: [createDumbbells('lateral')],
    camera: CAMERAS.nearSide,
  },
  single_leg_deadlift: {
    keyframes: createRepetition(
      {...STANDING, leftLeg: bendLimb(-92, -142)},
      {hip: [-12, 90.5, 0], torso: 8, arms: bendLimb(-90, -90), leftLeg: bendLimb(-174, -176)},
      1200,
    ),
    camera: CAMERAS.nearSide,
  },
  kettlebell_deadlift: {
    keyframes: createRepetition(
      {
        ...WIDE_STANDING,
        hip: [-35, 63, 0],
        torso: 25,
        headBend: -12,
        arms: bendLimb(-95, -95, -13),
        legs: plantTurnedFoot(-3, 21, 18),
      },
      {hip: [-2, 91.8, 0], torso: 90, headBend: 0, arms: bendLimb(-73, -73, -13)},
    ),
    pivot: STANDING_ANKLE,
    props: [createHangingKettlebell('both')],
    camera: {yaw: 36, pitch: 6},
    thumbnailIndex: 0,
  },
  kettlebell_swing: {
    keyframes: [
      {
        ...WIDE_STANDING,
        hip: [-28, 79, 0],
        torso: 26,
        headBend: -15,
        arms: bendLimb(-128, -128, -13),
        moveMs: 380,
      },
      SWING_DRIVE,
      {...WIDE_STANDING, torso: 92, arms: bendLimb(-4, -4, -13), moveMs: 380},
      SWING_DRIVE,
    ],
    props: [createSwungKettlebell()],
    thumbnailIndex: 2,
  },
  band_good_morning: {
    keyframes: createRepetition(
      {...STANDING, arms: reachFromChest([14, -3, 14], [0, -1, 0.4])},
      {...HINGE, torso: 20},
      1150,
    ),
    pivot: STANDING_ANKLE,
    props: [createShoulderBand()],
    camera: CAMERAS.nearSide,
  },
  glute_bridge: {
    keyframes: createRepetition(BRIDGE_START, BRIDGE),
    pivot: FLOOR_SHOULDERS,
    camera: CAMERAS.nearSide,
  },
  single_leg_glute_bridge: {
    keyframes: createRepetition(
      {...BRIDGE_START, leftLeg: bendLimb(52)},
      {...BRIDGE, leftLeg: bendLimb(32)},
    ),
    pivot: FLOOR_SHOULDERS,
    camera: CAMERAS.nearSide,
  },
  hip_thrust: {
    keyframes: createRepetition(
      {
        hip: getPolarPoint(BENCH_SHOULDERS, -38, 50),
        torso: 142,
        headBend: 8,
        arms: reachFromChest([12, -49, 30], [-1, 0, 0.6]),
        legs: plantFoot(42, 14),
      },
      {hip: getPolarPoint(BENCH_SHOULDERS, 0, 50), torso: 180, headBend: 28},
    ),
    pivot: BENCH_SHOULDERS,
    props: [createCrossBench(-62, 39), createBarbell(20)],
  },
  lying_leg_curl: {
    keyframes: createRepetition(
      {
        hip: [0, 72, 0],
        torso: -8,
        headBend: -14,
        arms: reachPoint([68, 38, 20]),
        legs: bendLimb(-172, -176),
      },
      {legs: bendLimb(-172, -285)},
    ),
    props: [
      createPad([-38, 56, 0], [0, 59.5, 0]),
      createPad([0, 59.5, 0], [56, 50, 0]),
      createAnkleRoller(-1),
      createWeightStack(104, 0, 125),
      createTube([
        [68, 38, 24],
        [68, 38, -24],
        [68, 38, 0],
        [28, 38, 0],
      ]),
    ],
    camera: CAMERAS.nearSide,
  },
  seated_leg_curl: {
    keyframes: createRepetition(
      {...LEG_MACHINE_SEATED, legs: bendLimb(0, -8)},
      {legs: bendLimb(0, -108)},
    ),
    props: [
      createSeat(LEG_MACHINE_SEATED.hip, 102),
      createAnkleRoller(-1),
      createRoller([33, 78, 0]),
      createWeightStack(-58, 0),
    ],
    camera: CAMERAS.nearSide,
    thumbnailIndex: 0,
  },
  sliding_leg_curl: {
    keyframes: createRepetition(
      {
        ...SUPINE,
        hip: getPolarPoint(FLOOR_SHOULDERS, 7, 50),
        torso: 187,
        headBend: 9,
        legs: reachAnkle([82, 11, 10], 62),
      },
      {...BRIDGE, legs: reachAnkle([38, 12, 10], 28)},
      1100,
    ),
    pivot: FLOOR_SHOULDERS,
    props: [
      ({rightLeg: {end}}) => [
        createCuboid([end[0] - 12, 1, 0], [end[0] + 18, 1, 0], 2, 42, PALETTE.band),
      ],
    ],
    camera: {yaw: 10, pitch: 10},
    hasSlidingFeet: true,
  },
  hip_abduction: {
    ...HIP_MACHINE,
    keyframes: createRepetition(HIP_MACHINE_CLOSED, HIP_MACHINE_OPEN),
    props: [...HIP_MACHINE.props, createKneePads(1)],
  },
  side_lying_leg_raise: {
    keyframes: createRepetition(SIDE_LYING, {leftLeg: bendLimb(-90, -90, 128)}),
    camera: {yaw: 90, pitch: 28},
  },
};
