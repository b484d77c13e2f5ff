import type {DemoMap} from '../demo';
import {BENCH_HEIGHT, createCrossBench} from '../equipment/furniture';
import {createDumbbells} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import type {Keyframe, Pose} from '../rig/pose';
import {createRepetition, HANDS_ON_HIPS, HANGING_ARMS, STANDING} from './basePoses';
import {plantFoot, plantToes, plantTurnedFoot, reachAnkle, reachFromChest} from './limbs';

const CLASPED_HANDS = reachFromChest([24, -8, 4], [0, -1, 0.5]);

/** Returns a lunge that steps from `start` to `landing`, lowers to `bottom` and returns. */
function createLunge(start: Pose, landing: Partial<Pose>, bottom: Partial<Pose>): Keyframe[] {
  const waypoint: Keyframe = {...start, ...landing, moveMs: 560, isWaypoint: true};
  return [
    {...start, moveMs: 560, holdMs: 300},
    waypoint,
    {...waypoint, ...bottom, holdMs: 120, isWaypoint: false},
    waypoint,
  ];
}

const STEP_START: Pose = {
  ...STANDING,
  hip: [4, 92, 0],
  torso: 84,
  legs: plantFoot(40, 10, BENCH_HEIGHT),
  leftLeg: plantFoot(-2),
};
const STEP_PUSH: Keyframe = {
  ...STEP_START,
  hip: [16, 100, 0],
  torso: 72,
  leftLeg: plantToes(15, -48),
  moveMs: 380,
  isWaypoint: true,
};
const STEP_RISE: Keyframe = {
  ...STEP_PUSH,
  hip: [32, 128, 0],
  torso: 80,
  leftLeg: reachAnkle([4, 62, 10], -35),
};

export const LUNGE_DEMOS: DemoMap = {
  split_squat: {
    keyframes: createRepetition(
      {
        hip: [-2, 83, 0],
        torso: 88,
        arms: HANDS_ON_HIPS,
        legs: plantFoot(34),
        leftLeg: plantToes(-50, -52),
      },
      {hip: [-6, 52, 0], leftLeg: plantToes(-50, -78)},
    ),
    camera: CAMERAS.nearSide,
  },
  reverse_lunge: {
    keyframes: createLunge(
      {...STANDING, arms: CLASPED_HANDS},
      {hip: [-30, 80, 0], torso: 84, leftLeg: plantToes(-84, -58)},
      {hip: [-38, 52, 0], leftLeg: plantToes(-84, -78)},
    ),
    camera: CAMERAS.nearSide,
    thumbnailIndex: 2,
  },
  lateral_lunge: {
    keyframes: createLunge(
      {
        ...STANDING,
        arms: CLASPED_HANDS,
        legs: plantTurnedFoot(-2, 10, 10),
        leftLeg: plantTurnedFoot(-2, 10, 10),
      },
      {hip: [-5, 81, 30], torso: 80, legs: plantTurnedFoot(-2, 78, 10)},
      {hip: [-24, 55, 56], torso: 56, headBend: -20},
    ),
    camera: {yaw: 76, pitch: 8},
    thumbnailIndex: 2,
  },
  dumbbell_lunge: {
    keyframes: createLunge(
      {...STANDING, leftLeg: plantFoot(-2)},
      {hip: [46, 78, 0], legs: plantFoot(92), leftLeg: plantToes(15, -42)},
      {hip: [56, 52, 0], leftLeg: plantToes(15, -78)},
    ),
    props: [createDumbbells('forward')],
    camera: CAMERAS.nearSide,
    thumbnailIndex: 2,
  },
  bulgarian_split_squat: {
    keyframes: createRepetition(
      {
        hip: [8, 89, 0],
        torso: 82,
        arms: HANGING_ARMS,
        legs: plantFoot(28),
        leftLeg: reachAnkle([-46, 54, 10], -135),
      },
      {hip: [-5, 53, 0], torso: 76},
    ),
    props: [createCrossBench(-64), createDumbbells('forward')],
    camera: CAMERAS.nearSide,
  },
  step_up: {
    keyframes: [
      {...STEP_START, moveMs: 380, holdMs: 250},
      STEP_PUSH,
      STEP_RISE,
      {
        ...STEP_START,
        hip: [41, 136.8, 0],
        torso: 90,
        leftLeg: plantFoot(40, 10, BENCH_HEIGHT),
        moveMs: 380,
        holdMs: 300,
      },
      STEP_RISE,
      STEP_PUSH,
    ],
    props: [createCrossBench(46)],
    camera: CAMERAS.nearSide,
  },
};
