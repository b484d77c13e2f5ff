import type {Demo, DemoMap, Prop} from '../demo';
import {createCableHandle, createUnderarmBand} from '../equipment/cables';
import {
  BENCH_HEIGHT,
  createBlock,
  createCrossBench,
  createSeat,
  createTube,
} from '../equipment/furniture';
import {createHandLevers, createWeightStack} from '../equipment/machines';
import {createBarbell, createDumbbells} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import type {TargetLimb} from '../rig/pose';
import {getPolarPoint, UP, type Vector} from '../rig/vector';
import {createBenchPress, createDip, FLAT_BENCH} from './baseDemos';
import {
  BENCH_LYING,
  createArmRepetition,
  createRepetition,
  createStraightBody,
  INCLINE_SEATED,
  KNEE,
  PLANK_FEET,
  SEATED,
  SPLIT_STANDING,
  SUPINE,
} from './basePoses';
import {
  bendLimb,
  getAnkle,
  plantHand,
  plantToes,
  pointToes,
  reachFromChest,
  reachPoint,
} from './limbs';

const PUSH_UP_ELBOWS: Vector = [-1, 0.5, 0.5];
const PRESS_ELBOWS: Vector = [0.6, -1, 0.8];

function createPushUp(
  feet: TargetLimb,
  hand: TargetLimb,
  topAngle: number,
  bottomAngle: number,
  props: Prop[] = [],
): Demo {
  const arms = {...hand, pole: PUSH_UP_ELBOWS};
  return {
    keyframes: createRepetition(
      createStraightBody(feet, topAngle, arms),
      createStraightBody(feet, bottomAngle, arms),
    ),
    pivot: getAnkle(feet),
    props,
    thumbnailIndex: 0,
  };
}

export const CHEST_DEMOS: DemoMap = {
  push_up: createPushUp(PLANK_FEET, plantHand(57, 25), 18.1, 1.5),
  knee_push_up: {
    keyframes: createRepetition(
      {
        hip: getPolarPoint(KNEE, 35.5, 43),
        torso: 35.5,
        arms: {...plantHand(77, 25), pole: PUSH_UP_ELBOWS},
        legs: pointToes(bendLimb(215.5, 155)),
      },
      {hip: getPolarPoint(KNEE, 11, 43), torso: 11, legs: pointToes(bendLimb(191, 150))},
    ),
    pivot: KNEE,
    thumbnailIndex: 0,
  },
  incline_push_up: createPushUp(plantToes(-70, -62), plantHand(50, 24, 46), 38.2, 23, [
    createBlock(42, 80, 46),
  ]),
  decline_push_up: createPushUp(
    plantToes(-70, -95, 10, BENCH_HEIGHT),
    plantHand(64, 25),
    -0.4,
    -14,
    [createCrossBench(-72)],
  ),
  bench_press: createBenchPress(35, 0.8),
  incline_bench_press: {
    keyframes: createArmRepetition(
      INCLINE_SEATED,
      reachPoint([-39, 137.3, 34], PRESS_ELBOWS),
      reachPoint([-26, 94, 34], PRESS_ELBOWS),
    ),
    props: [createSeat(SEATED.hip, INCLINE_SEATED.torso), createBarbell(19)],
    thumbnailIndex: 0,
  },
  dumbbell_bench_press: {
    keyframes: createArmRepetition(
      BENCH_LYING,
      reachPoint([-48, 111.7, 18], PRESS_ELBOWS),
      reachPoint([-37, 72, 39], PRESS_ELBOWS),
    ),
    props: [FLAT_BENCH, createDumbbells('lateral')],
    thumbnailIndex: 0,
  },
  incline_dumbbell_press: {
    keyframes: createArmRepetition(
      INCLINE_SEATED,
      reachPoint([-39, 139.7, 18], PRESS_ELBOWS),
      reachPoint([-29, 97, 39], PRESS_ELBOWS),
    ),
    props: [createSeat(SEATED.hip, INCLINE_SEATED.torso), createDumbbells('lateral')],
    thumbnailIndex: 0,
  },
  dumbbell_floor_press: {
    keyframes: createArmRepetition(SUPINE, bendLimb(86, 90, 2), bendLimb(-16, 90, 45, 0)),
    props: [createDumbbells('lateral')],
    thumbnailIndex: 0,
  },
  dumbbell_fly: {
    keyframes: createArmRepetition(BENCH_LYING, bendLimb(86, 86, 2, -20), bendLimb(86, 86, 94, 66)),
    props: [FLAT_BENCH, createDumbbells('forward')],
    camera: {yaw: -62, pitch: 22},
  },
  machine_chest_press: {
    keyframes: createArmRepetition(
      {...SEATED, torso: 96},
      reachPoint([14, 96, 31], [-1, -0.6, 0.7]),
      reachPoint([50, 97, 26], [-1, -0.6, 0.7]),
    ),
    props: [
      createSeat(SEATED.hip, 96),
      createWeightStack(-50, 0, 165),
      createTube([
        [-50, 165, 0],
        [32, 165, 0],
      ]),
      createHandLevers([32, 165, 38]),
    ],
  },
  incline_machine_press: {
    keyframes: createArmRepetition(
      {...SEATED, torso: 120},
      reachPoint([-5, 102, 32], [-0.4, -1, 0.7]),
      reachPoint([18, 134, 25], [-0.4, -1, 0.7]),
    ),
    props: [
      createSeat(SEATED.hip, 120),
      createWeightStack(-80, 0, 165),
      createTube([
        [-80, 165, 0],
        [-58, 165, 0],
      ]),
      createHandLevers([-58, 165, 38]),
    ],
  },
  machine_chest_fly: {
    keyframes: createArmRepetition(SEATED, bendLimb(-8, -4, 88, 66), bendLimb(-8, -4, 0, -24)),
    props: [
      createSeat(SEATED.hip, 90),
      createWeightStack(-42, 0, 160),
      createTube([
        [-42, 160, 0],
        [0, 160, 0],
      ]),
      createHandLevers([0, 160, 18], UP),
    ],
    camera: {yaw: 74, pitch: 10},
    thumbnailIndex: 0,
  },
  cable_crossover: {
    keyframes: createArmRepetition(
      {...SPLIT_STANDING, torso: 76},
      bendLimb(-30, 0, 86, 66),
      bendLimb(-52, -36, 0, -28),
    ),
    props: [
      createWeightStack(-20, 104, 190),
      createWeightStack(-20, -104, 190),
      createCableHandle([-20, 184, 90], 'right'),
      createCableHandle([-20, 184, -90], 'left'),
    ],
    camera: CAMERAS.front,
    thumbnailIndex: 0,
  },
  band_chest_press: {
    keyframes: createArmRepetition(
      SPLIT_STANDING,
      reachFromChest([14, -11, 27], [-1, -0.7, 0.5]),
      reachFromChest([56.5, 2, 18], [-1, -0.7, 0.5]),
    ),
    props: [
      createTube([
        [-75, 2.4, 0],
        [-75, 165, 0],
      ]),
      createUnderarmBand([-75, 124, 0]),
    ],
  },
  chest_dip: createDip({
    hip: [-13, 109, 0],
    torso: 50,
    headBend: -10,
    legs: pointToes(bendLimb(-95, -175)),
  }),
};
