import type {DemoMap} from '../demo';
import {createAnchoredBand, createCableBar, createUnderfootBand} from '../equipment/cables';
import {
  BENCH_HEIGHT,
  createBench,
  createHighBar,
  createPad,
  createRoller,
  createSeat,
  createTube,
} from '../equipment/furniture';
import {createHandLevers, createKneeLever, createWeightStack} from '../equipment/machines';
import {
  createBarbell,
  createDumbbells,
  createHangingKettlebell,
  createLandmine,
} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import type {Pose} from '../rig/pose';
import type {Vector} from '../rig/vector';
import {
  BENT_OVER,
  createArmRepetition,
  createRepetition,
  CROSSED_ARMS,
  createStraightBody,
  HANGING_ARMS,
  KNEELING,
  KNEELING_LEGS,
  PRONE,
  SEATED,
  STANDING,
} from './basePoses';
import {
  bendLimb,
  getAnkle,
  plantFoot,
  plantHand,
  plantToes,
  pointToes,
  reachAnkle,
  reachFromChest,
  reachPoint,
} from './limbs';

const BAR_HEIGHT = 215;
const WIDE_ELBOWS: Vector = [0.2, -1, 0.8];
const NARROW_ELBOWS: Vector = [0.7, -1, 0.25];
const HANGING: Pose = {
  hip: [-3, 112.8, 0],
  torso: 96,
  arms: reachPoint([0, BAR_HEIGHT, 37], WIDE_ELBOWS),
  legs: pointToes(bendLimb(-86, -112)),
};
const PULL_UP_TOP: Partial<Pose> = {hip: [-5, 159, 0], torso: 102};
const PULLDOWN_SEAT = [
  createSeat(SEATED.hip),
  createRoller([30, 68, 0]),
  createTube([
    [30, 66, 0],
    [30, 2.4, 0],
  ]),
];
const PULLDOWN_TOWER = [
  createWeightStack(78, 0, 195),
  createTube([
    [78, 195, 0],
    [6, 195, 0],
  ]),
];
const ROW_ELBOWS: Vector = [-1, 0.6, 0.25];
const INVERTED_ROW_HEELS = reachAnkle([100, 9.5, 10], 70);
const INVERTED_ROW_GRIP = reachPoint([0, 92, 30], [0.6, -1, 0.7]);
const BACK_EXTENSION_FEET = reachAnkle([-60, 30, 10], -45);

export const BACK_DEMOS: DemoMap = {
  pull_up: {
    keyframes: createRepetition(HANGING, PULL_UP_TOP),
    props: [createHighBar(BAR_HEIGHT, 25)],
    camera: {yaw: -72, pitch: 6},
  },
  chin_up: {
    keyframes: createRepetition(
      {...HANGING, hip: [-3, 109.4, 0], arms: reachPoint([0, BAR_HEIGHT, 17], NARROW_ELBOWS)},
      PULL_UP_TOP,
    ),
    props: [createHighBar(BAR_HEIGHT, 55)],
    camera: CAMERAS.rearSide,
  },
  assisted_pull_up: {
    keyframes: createRepetition({...HANGING, legs: KNEELING_LEGS}, PULL_UP_TOP),
    props: [
      createHighBar(BAR_HEIGHT, 50),
      createWeightStack(62, 0, BAR_HEIGHT),
      createKneeLever([62, 84, 0], -8, -8.6),
    ],
    camera: CAMERAS.rearAngled,
  },
  lat_pulldown: {
    keyframes: createRepetition(
      {...SEATED, torso: 95, arms: reachPoint([6, 156, 39], WIDE_ELBOWS)},
      {torso: 105, arms: reachPoint([3, 105, 39], [-0.3, -1, 0.6])},
    ),
    props: [...PULLDOWN_SEAT, ...PULLDOWN_TOWER, createCableBar([6, 192, 0], 56)],
    camera: CAMERAS.rear,
  },
  close_grip_lat_pulldown: {
    keyframes: createRepetition(
      {...SEATED, torso: 95, arms: reachPoint([8, 158.5, 7], NARROW_ELBOWS)},
      {torso: 108, arms: reachPoint([6, 102, 7], [0, -1, 0.5])},
    ),
    props: [...PULLDOWN_SEAT, ...PULLDOWN_TOWER, createCableBar([6, 192, 0], 12)],
    camera: CAMERAS.rearSide,
  },
  machine_lat_pulldown: {
    keyframes: createArmRepetition(
      {...SEATED, torso: 94},
      reachPoint([10, 157, 33], WIDE_ELBOWS),
      reachPoint([10, 104, 35], WIDE_ELBOWS),
    ),
    props: [...PULLDOWN_SEAT, createWeightStack(84, 0, 132), createHandLevers([84, 132, 30])],
    camera: CAMERAS.rearAngled,
    thumbnailIndex: 0,
  },
  band_lat_pulldown: {
    keyframes: createArmRepetition(
      KNEELING,
      reachPoint([26, 148, 24], WIDE_ELBOWS),
      reachPoint([12, 98, 33], [-0.3, -1, 0.5]),
    ),
    props: [
      createTube([
        [62, 2.4, 0],
        [62, 195, 0],
      ]),
      createAnchoredBand([62, 188, 0]),
    ],
    camera: CAMERAS.rearAngled,
  },
  prone_pulldown: {
    keyframes: createRepetition(
      {...PRONE, spineBend: -8, arms: reachFromChest([0, 55, 29], [-0.2, -0.5, 1])},
      {spineBend: -20, arms: reachFromChest([-3, 2, 38], [-0.2, -1, 0.5])},
    ),
    camera: {yaw: 18, pitch: 38},
  },
  barbell_row: {
    keyframes: createArmRepetition(
      BENT_OVER,
      reachPoint([15, 50.4, 26], ROW_ELBOWS),
      reachPoint([4, 83, 26], ROW_ELBOWS),
    ),
    props: [createBarbell(19)],
    camera: CAMERAS.rearAngled,
  },
  dumbbell_row: {
    keyframes: createArmRepetition(
      {
        hip: [0, 90, 0],
        torso: 16,
        arms: HANGING_ARMS,
        leftArm: plantHand(54, 14, BENCH_HEIGHT),
        legs: plantFoot(-8, 22),
        leftLeg: pointToes(bendLimb(-70, -180), 60),
      },
      reachPoint([48, 47.2, 22], ROW_ELBOWS),
      reachPoint([24, 82, 25], ROW_ELBOWS),
    ),
    props: [createBench(-38, 76, -11), createDumbbells('forward', 'right')],
    camera: CAMERAS.side,
  },
  bent_over_dumbbell_row: {
    keyframes: createArmRepetition(
      BENT_OVER,
      reachPoint([18, 50, 23], ROW_ELBOWS),
      reachPoint([-2, 83, 26], ROW_ELBOWS),
    ),
    props: [createDumbbells('forward')],
    camera: CAMERAS.rearSide,
  },
  kettlebell_row: {
    keyframes: createArmRepetition(
      {
        hip: [-14, 76, 0],
        torso: 28,
        arms: HANGING_ARMS,
        leftArm: reachPoint([30, 60, 10], [-1, 0, 0.6]),
        legs: plantToes(-48, -30),
        leftLeg: plantFoot(24),
      },
      reachPoint([30, 43, 22], ROW_ELBOWS),
      reachPoint([10, 76, 27], ROW_ELBOWS),
    ),
    props: [createHangingKettlebell('right')],
    camera: CAMERAS.side,
  },
  t_bar_row: {
    keyframes: createArmRepetition(
      {...BENT_OVER, torso: 34, legs: plantFoot(-2, 22)},
      reachPoint([16, 56, 5], [-1, 0.5, 0.6]),
      reachPoint([6, 83, 5], [-1, 0.5, 0.6]),
    ),
    props: [createLandmine([-120, 3, 0])],
  },
  seated_cable_row: {
    keyframes: createRepetition(
      {
        ...SEATED,
        torso: 80,
        arms: reachPoint([59, 81, 6], [-0.6, -1, 0.5]),
        legs: reachAnkle([74, 34, 12], 62),
      },
      {torso: 96, arms: reachPoint([16, 77, 7], [-1, -0.5, 0.6])},
    ),
    props: [
      createBench(-24, 48),
      createPad([78, 20, 0], [94, 50, 0], 40),
      createWeightStack(128, 0),
      createCableBar([116, 72, 0], 11),
    ],
    camera: CAMERAS.rearSide,
  },
  machine_row: {
    keyframes: createArmRepetition(
      {...SEATED, torso: 84},
      reachPoint([59, 92, 24], [-0.6, -1, 0.4]),
      reachPoint([18, 88, 26], [-1, -0.5, 0.4]),
    ),
    props: [
      createSeat(SEATED.hip),
      createPad([18, 74, 0], [21, 104, 0], 22),
      createWeightStack(92, 0),
      createHandLevers([42, 3, 30], [0, -1, 0]),
    ],
    camera: CAMERAS.rearAngled,
  },
  band_row: {
    keyframes: createArmRepetition(
      {hip: [0, 11, 0], torso: 90, arms: HANGING_ARMS, legs: reachAnkle([82, 8, 10], 80)},
      reachPoint([51, 37, 17], [-0.6, -1, 0.3]),
      reachPoint([11, 35, 21], [-1, -0.5, 0.3]),
    ),
    props: [createUnderfootBand()],
    camera: CAMERAS.rearSide,
  },
  inverted_row: {
    keyframes: createRepetition(
      createStraightBody(INVERTED_ROW_HEELS, 164.2, INVERTED_ROW_GRIP),
      createStraightBody(INVERTED_ROW_HEELS, 151, INVERTED_ROW_GRIP),
    ),
    pivot: getAnkle(INVERTED_ROW_HEELS),
    props: [createHighBar(92, -48)],
  },
  dumbbell_shrug: {
    keyframes: createRepetition(
      {...STANDING, shrug: -1, arms: bendLimb(-90, -90, 9)},
      {shrug: 9},
      700,
    ),
    props: [createDumbbells('forward')],
    camera: {yaw: -68, pitch: 8},
  },
  back_extension: {
    keyframes: createRepetition(
      {
        ...createStraightBody(BACK_EXTENSION_FEET, 45, CROSSED_ARMS),
        torso: -42,
        spineBend: 10,
      },
      {torso: 45, spineBend: 0},
    ),
    props: [
      createPad([-13, 60, 0], [1, 74, 0], 38),
      createPad([-74, 30, 0], [-52, 8, 0], 38),
      createRoller([-60, 43, 0]),
      createTube([
        [-63, 19, 0],
        [-6, 56, 0],
      ]),
    ],
  },
  superman: {
    keyframes: createRepetition(PRONE, {
      torso: 4,
      spineBend: -26,
      arms: bendLimb(22, 24, 12),
      legs: pointToes(bendLimb(-194, -197), 62),
    }),
  },
};
