import {createSeat} from '../equipment/furniture';
import {createWeightStack} from '../equipment/machines';
import type {Pose} from '../rig/pose';
import {bendLimb, plantHand, reachPoint} from './limbs';

export const LEG_MACHINE_SEATED: Pose = {
  hip: [0, 66, 0],
  torso: 102,
  arms: reachPoint([-8, 60, 27]),
  legs: bendLimb(0, -90),
};

export const HIP_MACHINE_CLOSED: Pose = {...LEG_MACHINE_SEATED, legs: bendLimb(0, -88, 6, 0)};
export const HIP_MACHINE_OPEN: Pose = {...LEG_MACHINE_SEATED, legs: bendLimb(0, -88, 46, 2)};
export const HIP_MACHINE = {
  props: [createSeat(LEG_MACHINE_SEATED.hip, 102), createWeightStack(-58, 0, 160)],
  camera: {yaw: 72, pitch: 20},
};

/** On the right side with the head towards +z, so a limb spread of -90 points at the feet. */
export const SIDE_LYING: Pose = {
  hip: [0, 17.5, 0],
  torso: 90,
  tilt: 82,
  arms: reachPoint([0, 17, 70], [1, -0.22, 0.15]),
  leftArm: {...plantHand(24, -34), pole: [0, 1, 1]},
  legs: bendLimb(-90, -90, -89),
  leftLeg: bendLimb(-90, -90, 83),
};
