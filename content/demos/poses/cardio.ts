import type {DemoMap} from '../demo';
import {
  BIKE_CRANK,
  createBike,
  createJumpRope,
  createRower,
  createStopwatch,
  createTreadmill,
  TREADMILL_DECK_HEIGHT,
} from '../equipment/cardio';
import {createDumbbells} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import type {Keyframe, Pose, TargetLimb} from '../rig/pose';
import {addVectors, getPolarPoint} from '../rig/vector';
import {
  alternateSides,
  createCurvedRepetition,
  createRotation,
  HIGH_PLANK,
  SQUAT_BOTTOM,
  STANDING,
  WIDE_STANDING,
} from './basePoses';
import {createGaitDemo, RUN, WALK} from './gait';
import {
  bendLimb,
  liftToes,
  plantHand,
  plantToes,
  reachAnkle,
  reachFromChest,
  reachPoint,
} from './limbs';

function reachPedal(crankAngle: number): TargetLimb {
  return reachAnkle(addVectors(getPolarPoint(BIKE_CRANK, crankAngle, 16), [-9, 11, 12]), -14);
}

const ROWER_CATCH: Pose = {
  hip: [18, 43, 0],
  torso: 64,
  arms: reachPoint([88, 64, 20], [-0.6, -1, 0.5]),
  legs: reachAnkle([57, 29, 11], 50),
};
const ROPE_STANCE: Pose = {...STANDING, arms: reachPoint([16, 103, 36], [-1, -0.4, 0.2])};

const BURPEE_CROUCH: Keyframe = {
  hip: [22, 44, 0],
  torso: 12,
  spineBend: 8,
  arms: plantHand(61),
  legs: plantToes(40, -25, 12),
  moveMs: 240,
};
const BURPEE_KICK: Keyframe = {
  ...BURPEE_CROUCH,
  hip: [12, 70, 0],
  torso: -10,
  legs: liftToes(-22, 16, -70, 12),
  isWaypoint: true,
};
const BURPEE_STAND: Keyframe = {
  ...STANDING,
  hip: [19, 84, 0],
  torso: 74,
  arms: bendLimb(-50, -20, 6),
  legs: plantToes(40, 0, 12),
};

export const CARDIO_DEMOS: DemoMap = {
  running: createGaitDemo({...RUN, amplitude: 1.1, flightHipY: 89}),
  timed_run: createGaitDemo(RUN, [createStopwatch()]),
  walking: createGaitDemo(WALK),
  brisk_walk: createGaitDemo({
    ...WALK,
    strideMs: 960,
    amplitude: 1.1,
    torso: 86,
    armSwing: 34,
    elbowFlexion: 85,
  }),
  treadmill_run: createGaitDemo({...RUN, surfaceY: TREADMILL_DECK_HEIGHT}, [createTreadmill()]),
  stationary_bike: {
    keyframes: createRotation(1000, degrees => ({
      hip: [-3, 105, 0],
      torso: 58,
      spineBend: 10,
      headBend: -20,
      arms: reachPoint([55, 116, 18]),
      legs: reachPedal(-degrees),
      leftLeg: reachPedal(180 - degrees),
    })),
    props: [createBike()],
    camera: CAMERAS.nearSide,
  },
  rowing_machine: {
    keyframes: createCurvedRepetition(
      ROWER_CATCH,
      {hip: [-22, 43, 0], torso: 78, arms: reachPoint([40, 69, 20], [-0.6, -1, 0.5])},
      {hip: [-26, 43, 0], torso: 112, arms: reachPoint([-20, 76, 20], [-1, -0.4, 0.5])},
      560,
    ),
    props: [createRower()],
    camera: CAMERAS.nearSide,
  },
  jump_rope: {
    keyframes: [
      {...ROPE_STANCE, hip: [0, 92, 0], legs: plantToes(14, -14, 8), moveMs: 400},
      {
        ...ROPE_STANCE,
        hip: [2, 106, 0],
        legs: liftToes(13, 8, -30, 8),
        arms: reachPoint([16, 108, 36], [-1, -0.4, 0.2]),
        moveMs: 400,
      },
    ],
    props: [createJumpRope()],
    camera: CAMERAS.diagonal,
    thumbnailIndex: 0,
  },
  burpee: {
    keyframes: [
      {...BURPEE_STAND, moveMs: 450},
      BURPEE_CROUCH,
      BURPEE_KICK,
      {...HIGH_PLANK, legs: plantToes(-70, -82, 12), moveMs: 240, holdMs: 300},
      BURPEE_KICK,
      {...BURPEE_CROUCH, moveMs: 360},
      {...BURPEE_STAND, moveMs: 260, isWaypoint: true},
      {
        hip: [26, 118, 0],
        torso: 90,
        arms: bendLimb(78, 84, 10),
        legs: liftToes(36, 17, -45, 12),
        moveMs: 300,
      },
    ],
    camera: CAMERAS.nearSide,
  },
  mountain_climber: {
    keyframes: alternateSides([
      {
        ...HIGH_PLANK,
        hip: [13, 52, 0],
        torso: 9.5,
        legs: liftToes(-4, 7, -95),
        leftLeg: plantToes(-66, -82),
        moveMs: 240,
      },
      {
        ...HIGH_PLANK,
        hip: [12.5, 58, 0],
        torso: 2.5,
        legs: liftToes(-36, 9, -88),
        moveMs: 240,
        isWaypoint: true,
      },
    ]),
    camera: CAMERAS.nearSide,
    thumbnailIndex: 0,
  },
  high_knees: {
    keyframes: alternateSides([
      {
        hip: [2, 97, 0],
        torso: 90,
        arms: bendLimb(-132, -50, 8),
        leftArm: bendLimb(-50, 50, 6),
        legs: liftToes(54, 44, -25),
        leftLeg: plantToes(15, -22),
        moveMs: 210,
      },
      {
        hip: [2, 103, 0],
        torso: 90,
        arms: bendLimb(-92, 0, 8),
        legs: liftToes(22, 14, -28),
        moveMs: 210,
        isWaypoint: true,
      },
    ]),
    camera: CAMERAS.nearSide,
    thumbnailIndex: 0,
  },
  jump_squat: {
    keyframes: [
      {
        ...STANDING,
        ...SQUAT_BOTTOM,
        hip: [-25, 50, 0],
        arms: bendLimb(-128, -115, 12),
        legs: plantToes(15, 0, 15),
        moveMs: 330,
        holdMs: 120,
      },
      {
        hip: [2, 97, 0],
        torso: 84,
        arms: bendLimb(-10, 20, 8),
        legs: plantToes(15, -28, 15),
        moveMs: 260,
        isWaypoint: true,
      },
      {
        hip: [3, 126, 0],
        torso: 90,
        arms: bendLimb(62, 76, 8),
        legs: liftToes(13, 25, -48, 15),
        moveMs: 260,
      },
      {
        hip: [0, 95, 0],
        torso: 84,
        arms: bendLimb(-10, 20, 8),
        legs: plantToes(15, -22, 15),
        moveMs: 560,
        isWaypoint: true,
      },
    ],
    thumbnailIndex: 2,
  },
  dumbbell_thruster: {
    keyframes: createCurvedRepetition(
      {
        ...WIDE_STANDING,
        hip: [-21, 45, 0],
        torso: 66,
        headBend: -12,
        arms: reachFromChest([14, 8, 24], [1, -1, 0.2]),
      },
      {hip: [-3, 90, 0], torso: 87, headBend: 0},
      {
        hip: WIDE_STANDING.hip,
        torso: 90,
        headBend: 0,
        arms: reachFromChest([2, 56.6, 21], [1, 0, 0.5]),
      },
      560,
    ),
    props: [createDumbbells('forward')],
    thumbnailIndex: 0,
  },
};
