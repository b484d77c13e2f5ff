import type {DemoMap} from '../demo';
import {
  createBand,
  createCableHandle,
  createCableRope,
  createUnderfootBand,
} from '../equipment/cables';
import {createBench, createPad, createSeat, createTube} from '../equipment/furniture';
import {createElbowPads, createHandLevers, createWeightStack} from '../equipment/machines';
import {
  createBarbell,
  createDumbbells,
  createRackedKettlebell,
  createRotatingDumbbells,
} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import {UP} from '../rig/vector';
import {
  BENT_OVER,
  createArmRepetition,
  createCurvedRepetition,
  createRepetition,
  HANDS_ON_HIPS,
  PRONE,
  SEATED,
  SPLIT_STANDING,
  STANDING,
} from './basePoses';
import {bendLimb, getAnkle, plantHand, plantToes, reachFromChest, reachPoint} from './limbs';

/** The forearms stay vertical while the upper arms sweep outwards and up. */
const WIDE_PRESS_BOTTOM = bendLimb(-82, -92, 56, 174);
const WIDE_PRESS_TOP = bendLimb(-90, -92, 172, 184);
const PRESS_TOP = reachFromChest([1, 56.7, 19], [0.3, -0.3, 1]);
const RAISE_BOTTOM = bendLimb(-86, -74, 12, 9);
const RAISE_TOP = bendLimb(-70, -20, 86, 76);
const ARMS_FORWARD = bendLimb(-4, 0, 2, -8);
const ARMS_OPEN = bendLimb(-4, 0, 92, 82);
const PIKE_FEET = plantToes(-50, -50);

export const SHOULDER_DEMOS: DemoMap = {
  overhead_press: {
    keyframes: createCurvedRepetition(
      {...STANDING, torso: 94, arms: reachPoint([9, 145, 29], [0.6, -1, 0.2])},
      {torso: 96, headBend: -8, arms: reachPoint([8, 172, 29], [1, -0.6, 0.5])},
      {torso: 89, arms: reachPoint([1, 198.5, 29], [0.6, -0.2, 1])},
    ),
    props: [createBarbell(17)],
    camera: {yaw: 32, pitch: 6},
    thumbnailIndex: 2,
  },
  dumbbell_shoulder_press: {
    keyframes: createArmRepetition(STANDING, WIDE_PRESS_BOTTOM, WIDE_PRESS_TOP),
    props: [createDumbbells('lateral')],
    camera: CAMERAS.front,
    thumbnailIndex: 0,
  },
  seated_dumbbell_press: {
    keyframes: createArmRepetition({...SEATED, torso: 94}, WIDE_PRESS_BOTTOM, WIDE_PRESS_TOP),
    props: [createSeat(SEATED.hip, 94), createDumbbells('lateral')],
    camera: CAMERAS.diagonal,
    thumbnailIndex: 0,
  },
  arnold_press: {
    keyframes: createCurvedRepetition(
      {...STANDING, arms: reachFromChest([24, 6, 15], [0.4, -1, -0.1])},
      {arms: reachFromChest([10, 20, 43], [0.3, -1, 0.8])},
      {arms: PRESS_TOP},
      600,
    ),
    props: [createRotatingDumbbells()],
    camera: CAMERAS.front,
    thumbnailIndex: 0,
  },
  machine_shoulder_press: {
    keyframes: createArmRepetition(
      {...SEATED, torso: 96},
      reachPoint([8, 113, 36], [0.4, -1, 0.6]),
      reachPoint([7, 158, 30], [0.4, -1, 0.6]),
    ),
    props: [
      createSeat(SEATED.hip, 96),
      createWeightStack(-58, 0, 136),
      createHandLevers([-58, 136, 36]),
    ],
    camera: {yaw: 34, pitch: 8},
  },
  kettlebell_press: {
    keyframes: createArmRepetition(
      {...STANDING, leftArm: HANDS_ON_HIPS},
      reachFromChest([16, 3, 17], [0.3, -1, 0.2]),
      PRESS_TOP,
    ),
    props: [createRackedKettlebell()],
    camera: {yaw: 68, pitch: 6},
  },
  band_overhead_press: {
    keyframes: createArmRepetition(
      STANDING,
      reachFromChest([15, 8, 36], [0.2, -1, 0.5]),
      reachFromChest([11, 54, 31], [0.3, -0.3, 1]),
    ),
    props: [createUnderfootBand()],
    camera: {yaw: 66, pitch: 6},
  },
  pike_push_up: {
    keyframes: createRepetition(
      {
        hip: [-15, 92, 0],
        torso: -46,
        arms: {...plantHand(42, 24), pole: [-1, 0, 0.4]},
        legs: PIKE_FEET,
      },
      {hip: [9.5, 73.6, 0], torso: -50, headBend: -22},
    ),
    pivot: getAnkle(PIKE_FEET),
    camera: CAMERAS.side,
  },
  lateral_raise: {
    keyframes: createArmRepetition(STANDING, RAISE_BOTTOM, RAISE_TOP),
    props: [createDumbbells('forward')],
    camera: {yaw: 74, pitch: 6},
  },
  seated_lateral_raise: {
    keyframes: createArmRepetition(SEATED, RAISE_BOTTOM, RAISE_TOP),
    props: [createBench(-70, 20), createDumbbells('forward')],
    camera: {yaw: 64, pitch: 8},
  },
  cable_lateral_raise: {
    keyframes: createArmRepetition(
      {...STANDING, leftArm: HANDS_ON_HIPS},
      bendLimb(-76, -64, -4, -14),
      RAISE_TOP,
    ),
    props: [createWeightStack(16, -72, 180), createCableHandle([20, 14, -54], 'right')],
    camera: CAMERAS.front,
  },
  machine_lateral_raise: {
    keyframes: createArmRepetition(SEATED, bendLimb(-88, -5, 10, 2), bendLimb(-88, -2, 84, 6)),
    props: [createSeat(SEATED.hip, 90), createWeightStack(-42, 0), createElbowPads()],
    camera: {yaw: 68, pitch: 8},
  },
  prone_y_raise: {
    keyframes: createRepetition(
      {...PRONE, arms: bendLimb(-9, -9, 36)},
      {spineBend: -8, arms: bendLimb(32, 32, 36)},
    ),
    camera: {yaw: 10, pitch: 18},
  },
  prone_t_raise: {
    keyframes: createRepetition(
      {...PRONE, arms: bendLimb(-90, -90, 82)},
      {spineBend: -8, arms: bendLimb(-90, -90, 112)},
    ),
    camera: {yaw: 72, pitch: 20},
  },
  dumbbell_reverse_fly: {
    keyframes: createArmRepetition(
      {...BENT_OVER, torso: 22},
      bendLimb(-90, -86, 4, -10),
      bendLimb(-90, -80, 88, 70),
    ),
    props: [createDumbbells('forward')],
    camera: {yaw: 60, pitch: 14},
  },
  machine_reverse_fly: {
    keyframes: createArmRepetition({...SEATED, torso: 86}, ARMS_FORWARD, ARMS_OPEN),
    props: [
      createSeat(SEATED.hip),
      createPad([17, 72, 0], [19, 104, 0], 22),
      createWeightStack(78, 0, 160),
      createTube([
        [78, 160, 0],
        [4, 160, 0],
      ]),
      createHandLevers([4, 160, 18], UP),
    ],
    camera: CAMERAS.rear,
  },
  cable_reverse_fly: {
    keyframes: createArmRepetition(STANDING, bendLimb(0, 4, -4, -18), ARMS_OPEN),
    props: [
      createWeightStack(92, 62, 190),
      createWeightStack(92, -62, 190),
      createCableHandle([82, 166, -52], 'right'),
      createCableHandle([82, 166, 52], 'left'),
    ],
    camera: {yaw: -80, pitch: 14},
  },
  face_pull: {
    keyframes: createArmRepetition(
      {...SPLIT_STANDING, torso: 93},
      reachFromChest([53, 12, 6], [0, -0.4, 1]),
      reachFromChest([9, 20, 25], [-0.5, -0.3, 1]),
    ),
    props: [createWeightStack(112, 0, 190), createCableRope([100, 165, 0])],
    camera: {yaw: -30, pitch: 8},
  },
  band_pull_apart: {
    keyframes: createArmRepetition(STANDING, bendLimb(-8, -8, 4), bendLimb(-24, -24, 75)),
    props: [createBand(({rightArm, leftArm}) => [rightArm.end, leftArm.end])],
    camera: {yaw: 70, pitch: 10},
  },
};
