import type {DemoMap} from '../demo';
import {
  createCableBar,
  createCableHandle,
  createCableRope,
  createUnderfootBand,
} from '../equipment/cables';
import {
  BENCH_HEIGHT,
  createCrossBench,
  createPad,
  createSeat,
  createTube,
} from '../equipment/furniture';
import {createHandLevers, createKneeLever, createWeightStack} from '../equipment/machines';
import {createBarbell, createCuppedDumbbell, createDumbbells} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import type {Pose} from '../rig/pose';
import {getPolarPoint, type Vector} from '../rig/vector';
import {createBenchPress, createDip, DIP_BARS, DIP_SUPPORT, FLAT_BENCH} from './baseDemos';
import {
  BENCH_LYING,
  createArmRepetition,
  createRepetition,
  HANDS_ON_HIPS,
  KNEE,
  KNEELING_LEGS,
  SEATED,
  SPLIT_STANDING,
  STANDING,
} from './basePoses';
import {bendLimb, plantFoot, plantHand, pointToes} from './limbs';

const CURL = createArmRepetition(STANDING, bendLimb(-86, -68, 9), bendLimb(-82, 52, 7, 2));
const BAR_CURL = createArmRepetition(STANDING, bendLimb(-84, -72, 5), bendLimb(-80, 52, 5));
const PREACHER_BODY: Pose = {...SEATED, torso: 78};
const PREACHER_CURL = createArmRepetition(PREACHER_BODY, bendLimb(-42, -30), bendLimb(-42, 78));
const PREACHER_BENCH = [createSeat(SEATED.hip), createPad([17, 87, 0], [33, 72.5, 0], 52)];
const PUSHDOWN_BODY: Pose = {...STANDING, hip: [-7, 91.5, 0], torso: 80};
const PUSHDOWN = createArmRepetition(
  PUSHDOWN_BODY,
  bendLimb(-86, 22, 3, -8),
  bendLimb(-84, -76, 3, -8),
);
const HIGH_PULLEY: Vector = [38, 192, 0];
const PUSHDOWN_TOWER = [
  createWeightStack(68, 0, 196),
  createTube([
    [68, 196, 0],
    [38, 196, 0],
  ]),
];
const UPRIGHT_DIP_BOTTOM: Partial<Pose> = {hip: [2, 99, 0], torso: 76};

export const ARM_DEMOS: DemoMap = {
  dumbbell_curl: {
    keyframes: CURL,
    props: [createDumbbells('lateral')],
    camera: {yaw: 34, pitch: 6},
  },
  hammer_curl: {keyframes: CURL, props: [createDumbbells('neutral')]},
  incline_dumbbell_curl: {
    keyframes: createArmRepetition(
      {...SEATED, torso: 125},
      bendLimb(-92, -88, 12),
      bendLimb(-88, 45, 12),
    ),
    props: [createSeat(SEATED.hip, 125), createDumbbells('lateral')],
  },
  barbell_curl: {keyframes: BAR_CURL, props: [createBarbell(14, 50)], camera: CAMERAS.diagonal},
  preacher_curl: {
    keyframes: PREACHER_CURL,
    props: [...PREACHER_BENCH, createBarbell(12, 42)],
    thumbnailIndex: 0,
  },
  machine_preacher_curl: {
    keyframes: PREACHER_CURL,
    props: [
      ...PREACHER_BENCH,
      createHandLevers([32, 84.5, 29]),
      createWeightStack(84, -30, 135),
      createTube([
        [32, 84.5, -29],
        [70, 84.5, -16],
      ]),
    ],
    camera: CAMERAS.side,
  },
  cable_curl: {
    keyframes: BAR_CURL,
    props: [createWeightStack(84, 0, 185), createCableBar([68, 14, 0], 30)],
  },
  cable_hammer_curl: {
    keyframes: createArmRepetition(STANDING, bendLimb(-82, -66, 0, -18), bendLimb(-78, 50, 0, -12)),
    props: [createWeightStack(84, -30, 185), createCableRope([68, 14, -14])],
    camera: {yaw: 36, pitch: 6},
  },
  band_curl: {keyframes: CURL, props: [createUnderfootBand()], camera: {yaw: 38, pitch: 6}},
  dip: createDip(UPRIGHT_DIP_BOTTOM),
  assisted_dip: {
    keyframes: createRepetition({...DIP_SUPPORT, legs: KNEELING_LEGS}, UPRIGHT_DIP_BOTTOM),
    props: [DIP_BARS, createWeightStack(72, 0, 185), createKneeLever([72, 62, 0], -8, -8.6)],
  },
  bench_dip: {
    keyframes: createRepetition(
      {
        hip: [15, 53.5, 0],
        torso: 98,
        arms: {...plantHand(-8, 22, BENCH_HEIGHT), pole: [-1, 0.3, 0.1]},
        legs: plantFoot(76),
      },
      {hip: [15, 27, 0], torso: 92},
    ),
    props: [createCrossBench(-13)],
    camera: CAMERAS.nearSide,
  },
  sphinx_push_up: {
    keyframes: createRepetition(
      {
        hip: getPolarPoint(KNEE, 16.5, 43),
        torso: 16.5,
        arms: {...plantHand(108, 18), pole: [-1, -1, 0]},
        legs: pointToes(bendLimb(196.5, 165)),
      },
      {hip: getPolarPoint(KNEE, 30.7, 43), torso: 30.7, legs: pointToes(bendLimb(210.7, 165))},
    ),
    pivot: KNEE,
    camera: CAMERAS.side,
    thumbnailIndex: 0,
  },
  close_grip_bench_press: {...createBenchPress(17, 0.25), camera: {yaw: -56, pitch: 20}},
  skull_crusher: {
    keyframes: createArmRepetition(BENCH_LYING, bendLimb(100, 102), bendLimb(106, 202)),
    props: [FLAT_BENCH, createBarbell(12, 42)],
    camera: CAMERAS.nearSide,
  },
  triceps_pushdown: {
    keyframes: PUSHDOWN,
    props: [...PUSHDOWN_TOWER, createCableBar(HIGH_PULLEY, 26)],
    camera: CAMERAS.rearSide,
    thumbnailIndex: 0,
  },
  rope_pushdown: {
    keyframes: createArmRepetition(
      PUSHDOWN_BODY,
      bendLimb(-86, 22, 0, -26),
      bendLimb(-82, -72, 3, 4),
    ),
    props: [...PUSHDOWN_TOWER, createCableRope(HIGH_PULLEY)],
    camera: {yaw: 30, pitch: 6},
  },
  single_arm_pushdown: {
    keyframes: PUSHDOWN.map(keyframe => ({...keyframe, leftArm: HANDS_ON_HIPS})),
    props: [...PUSHDOWN_TOWER, createCableHandle(HIGH_PULLEY, 'right')],
    camera: {yaw: -26, pitch: 6},
  },
  cable_triceps_extension: {
    keyframes: createArmRepetition(
      {...SPLIT_STANDING, torso: 62},
      bendLimb(52, 172, -2, -20),
      bendLimb(48, 54, -2, -8),
    ),
    props: [createWeightStack(-78, 0, 190), createCableRope([-64, 165, 0])],
    camera: CAMERAS.side,
  },
  dumbbell_triceps_extension: {
    keyframes: createArmRepetition(STANDING, bendLimb(88, 94, -6, -22), bendLimb(94, 208, -4, -24)),
    props: [createCuppedDumbbell()],
    camera: CAMERAS.rearSide,
  },
  machine_triceps_extension: {
    keyframes: createArmRepetition({...SEATED, torso: 86}, bendLimb(-26, 84), bendLimb(-26, -20)),
    props: [
      createSeat(SEATED.hip, 88),
      createPad([16, 90, 0], [34, 81, 0], 50),
      createHandLevers([29.5, 92, 29]),
      createWeightStack(-48, 0),
    ],
    camera: CAMERAS.side,
  },
};
