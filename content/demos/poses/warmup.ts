import type {DemoMap} from '../demo';
import {createTube} from '../equipment/furniture';
import {CAMERAS} from '../render/camera';
import type {Keyframe} from '../rig/pose';
import {getPolarPoint} from '../rig/vector';
import {createRotation, HANDS_ON_HIPS, HIGH_PLANK, STANDING} from './basePoses';
import {createGaitDemo, RUN} from './gait';
import {
  bendLimb,
  liftToes,
  plantFoot,
  plantHand,
  plantToes,
  pointToes,
  reachFromChest,
  reachPoint,
} from './limbs';

const JACK_FLIGHT: Keyframe = {
  ...STANDING,
  hip: [0, 102, 0],
  arms: bendLimb(-88, -88, 85, 95),
  legs: liftToes(12, 7, -20, 24),
  moveMs: 230,
  isWaypoint: true,
};

const INCHWORM_FOLD: Keyframe = {
  hip: [-92, 89, 0],
  torso: -22,
  spineBend: 34,
  arms: plantHand(-40),
  legs: plantToes(-70, 0),
  moveMs: 330,
};
const INCHWORM_REACH: Keyframe = {
  ...INCHWORM_FOLD,
  hip: [-96, 91.5, 0],
  torso: -4,
  spineBend: 26,
  arms: bendLimb(-84, -80, 2),
  isWaypoint: true,
};
/** Each entry moves one hand, while the hips lower towards a plank. */
const INCHWORM_WALK: Keyframe[] = [
  {
    ...INCHWORM_FOLD,
    isWaypoint: true,
    hip: [-76, 90, 0],
    torso: -36,
    spineBend: 22,
    arms: plantHand(-14),
    leftArm: plantHand(-40),
  },
  {
    ...INCHWORM_FOLD,
    isWaypoint: true,
    hip: [-50, 87, 0],
    torso: -38,
    spineBend: 8,
    arms: plantHand(-14),
    leftArm: plantHand(14),
    legs: plantToes(-70, -24),
  },
  {
    ...INCHWORM_FOLD,
    isWaypoint: true,
    hip: [-12, 73, 0],
    torso: -23,
    spineBend: 0,
    arms: plantHand(61),
    leftArm: plantHand(14),
    legs: plantToes(-70, -55),
  },
];

export const WARMUP_DEMOS: DemoMap = {
  warm_up_jog: createGaitDemo({
    ...RUN,
    strideMs: 880,
    amplitude: 0.72,
    torso: 86,
    armSwing: 24,
    flightHipY: 92.5,
  }),
  jumping_jack: {
    keyframes: [
      {
        ...STANDING,
        hip: [0, 91, 0],
        arms: bendLimb(-88, -88, 10),
        legs: plantToes(14, -4, 9),
        moveMs: 230,
      },
      JACK_FLIGHT,
      {
        ...STANDING,
        hip: [0, 86, 0],
        arms: bendLimb(-88, -88, 150, 178),
        legs: plantToes(14, -4, 40),
        moveMs: 230,
      },
      JACK_FLIGHT,
    ],
    camera: CAMERAS.front,
    thumbnailIndex: 2,
  },
  arm_circles: {
    keyframes: createRotation(1400, degrees => ({
      ...STANDING,
      arms: reachFromChest(getPolarPoint([0, 0, 56], degrees, 42), [-0.3, -0.3, -1]),
    })),
    camera: {yaw: 60, pitch: 6},
    thumbnailIndex: 3,
  },
  leg_swings: {
    keyframes: [
      {...STANDING, torso: 84, legs: bendLimb(-122, -150, 4)},
      {...STANDING, torso: 86, legs: pointToes(bendLimb(-76, -112, 8), -22), isWaypoint: true},
      {...STANDING, torso: 95, legs: bendLimb(-16, -20, 4)},
      {...STANDING, torso: 86, legs: pointToes(bendLimb(-76, -112, 8), -22), isWaypoint: true},
    ].map(keyframe => ({
      ...keyframe,
      arms: HANDS_ON_HIPS,
      leftArm: reachPoint([22, 132, 58]),
      leftLeg: plantFoot(-2),
      moveMs: 340,
    })),
    props: [
      createTube([
        [22, 2.4, -60],
        [22, 180, -60],
      ]),
    ],
    camera: CAMERAS.nearSide,
    thumbnailIndex: 2,
  },
  inchworm: {
    keyframes: [
      {...STANDING, hip: [-85, 92.8, 0], legs: plantToes(-70, 0), moveMs: 600, holdMs: 200},
      {...INCHWORM_REACH, moveMs: 200},
      INCHWORM_FOLD,
      ...INCHWORM_WALK,
      {...HIGH_PLANK, moveMs: 330, holdMs: 400},
      ...[...INCHWORM_WALK].reverse(),
      {...INCHWORM_FOLD, moveMs: 200},
      {...INCHWORM_REACH, moveMs: 600},
    ],
    camera: CAMERAS.nearSide,
    thumbnailIndex: 4,
  },
};
