import type {DemoMap} from '../demo';
import {createBlock, createSeat, createTubePair, createWall} from '../equipment/furniture';
import {
  createAnkleRoller,
  createKneeLever,
  createKneePads,
  createShoulderPads,
  createSled,
  createWeightStack,
} from '../equipment/machines';
import {createBarbell, createCuppedDumbbell, createHangingKettlebell} from '../equipment/weights';
import {CAMERAS} from '../render/camera';
import type {Keyframe, Limb, Pose} from '../rig/pose';
import {getPolarPoint} from '../rig/vector';
import {
  HIP_MACHINE,
  HIP_MACHINE_CLOSED,
  HIP_MACHINE_OPEN,
  LEG_MACHINE_SEATED,
  SIDE_LYING,
} from './legBases';
import {
  createBreathing,
  createCurvedRepetition,
  createRepetition,
  CROSSED_ARMS,
  LEG_LENGTH,
  KNEE,
  KNEELING,
  SEATED,
  SQUAT_BOTTOM,
  STANDING,
  WIDE_STANDING,
} from './basePoses';
import {
  bendLimb,
  getAnkle,
  plantFoot,
  plantToes,
  pointToes,
  pressWall,
  reachAnkle,
  reachFromChest,
  reachPoint,
} from './limbs';

const UPRIGHT_SQUAT_BOTTOM: Partial<Pose> = {hip: [-20, 43, 0], torso: 68, headBend: -12};
function createSquat(arms: Limb, bottom: Partial<Pose>): Keyframe[] {
  return createRepetition({...WIDE_STANDING, arms}, bottom, 1050);
}

/** Returns a calf raise from `startAngle`, with the hips over the ankles and the knees straight. */
function createCalfRaise(body: Pose, startAngle: number, surfaceY: number): Keyframe[] {
  const createPose = (footAngle: number): Pose => {
    const legs = plantToes(15, footAngle, 9, surfaceY);
    return {...body, hip: getPolarPoint(getAnkle(legs), 90, LEG_LENGTH + 0.1), legs};
  };
  return createCurvedRepetition(
    createPose(startAngle),
    createPose((startAngle - 40) / 2),
    createPose(-40),
    380,
  );
}

export const LEG_DEMOS: DemoMap = {
  bodyweight_squat: {
    keyframes: createSquat(bendLimb(-80, -74, 6), {...SQUAT_BOTTOM, arms: bendLimb(-2, 2)}),
  },
  back_squat: {
    keyframes: createRepetition(
      {
        ...WIDE_STANDING,
        hip: [0, 92.3, 0],
        torso: 82,
        arms: reachFromChest([-9, 3, 41], [-0.5, -1, 0.1]),
      },
      {...SQUAT_BOTTOM, torso: 51},
      1050,
    ),
    props: [createBarbell(20)],
    camera: {yaw: 32, pitch: 6},
  },
  front_squat: {
    keyframes: createSquat(reachFromChest([9, 5, 31], [1, 0.15, -0.3]), {
      ...UPRIGHT_SQUAT_BOTTOM,
      torso: 72,
    }),
    props: [createBarbell(20)],
    camera: {yaw: 32, pitch: 6},
  },
  goblet_squat: {
    keyframes: createSquat(reachFromChest([21, -4, 5], [0, -1, 0.3]), UPRIGHT_SQUAT_BOTTOM),
    props: [createCuppedDumbbell()],
  },
  kettlebell_goblet_squat: {
    keyframes: createSquat(reachFromChest([24, 0, 8], [0, -1, 0.4]), UPRIGHT_SQUAT_BOTTOM),
    props: [createHangingKettlebell('both')],
    camera: {yaw: 64, pitch: 6},
  },
  leg_press: {
    keyframes: createRepetition(
      {
        hip: [0, 42, 0],
        torso: 148,
        headBend: 12,
        arms: reachPoint([4, 38, 26]),
        legs: reachAnkle([57, 102, 14], 130),
      },
      {legs: reachAnkle([36, 81, 14], 130)},
    ),
    props: [
      createSeat([0, 42, 0], 148),
      createSled(),
      createTubePair([
        [20, 2.4, 22],
        [28, 28, 22],
        [122, 122, 22],
        [122, 2.4, 22],
        [20, 2.4, 22],
      ]),
    ],
    camera: CAMERAS.nearSide,
  },
  wall_sit: {
    keyframes: createBreathing({
      hip: [0, 50, 0],
      torso: 90,
      arms: reachPoint([24, 63, 12]),
      legs: plantFoot(43, 12),
    }),
    props: [createWall(-16.5, 150)],
    camera: CAMERAS.nearSide,
  },
  leg_extension: {
    keyframes: createRepetition(
      {...LEG_MACHINE_SEATED, legs: bendLimb(0, -98)},
      {legs: bendLimb(0, -6)},
    ),
    props: [
      createSeat(LEG_MACHINE_SEATED.hip, 102),
      createAnkleRoller(1),
      createWeightStack(-58, 0),
    ],
  },
  reverse_nordic_curl: {
    keyframes: createRepetition(
      {...KNEELING, arms: CROSSED_ARMS},
      {
        hip: getPolarPoint(KNEE, 130, 43),
        torso: 130,
        headBend: 15,
        legs: pointToes(bendLimb(-50, -180), 60),
      },
      1200,
    ),
    pivot: KNEE,
    camera: CAMERAS.nearSide,
  },
  standing_calf_raise: {
    keyframes: createCalfRaise({...STANDING, leftArm: pressWall(52, 130)}, 0, 0),
    thumbnailIndex: 2,
    props: [createWall(52)],
    camera: CAMERAS.rearSide,
  },
  machine_calf_raise: {
    keyframes: createCalfRaise(
      {...STANDING, arms: reachFromChest([26, 8, 16], [0, -1, 0.4])},
      12,
      12,
    ),
    thumbnailIndex: 2,
    props: [
      createBlock(7, 30, 11, 50),
      createShoulderPads([72, 166, 0]),
      createWeightStack(72, 0, 166),
    ],
    camera: CAMERAS.rearSide,
  },
  seated_calf_raise: {
    keyframes: createRepetition(
      {...SEATED, arms: reachPoint([36, 73, 14]), legs: plantToes(57, 12, 10, 10)},
      {arms: reachPoint([36, 84, 14]), legs: plantToes(57, -40, 10, 10)},
      750,
    ),
    props: [
      createSeat(SEATED.hip),
      createBlock(50, 70, 9, 44),
      createKneeLever([96, 48, 0], -6, 9.5),
      createWeightStack(96, 0, 100),
    ],
    camera: CAMERAS.rearSide,
  },
  hip_adduction: {
    ...HIP_MACHINE,
    keyframes: createRepetition(HIP_MACHINE_OPEN, HIP_MACHINE_CLOSED),
    props: [...HIP_MACHINE.props, createKneePads(-1)],
    thumbnailIndex: 0,
  },
  side_lying_adduction: {
    keyframes: createRepetition(
      {...SIDE_LYING, leftLeg: {...plantFoot(24, 34), pole: [0.3, 1, 0]}},
      {legs: bendLimb(-90, -90, -114)},
    ),
    camera: {yaw: 90, pitch: 14},
  },
};
