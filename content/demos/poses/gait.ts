import type {Demo, Prop} from '../demo';
import {CAMERAS} from '../render/camera';
import type {AngleLimb, Keyframe, Pose} from '../rig/pose';
import {solveSkeleton} from '../rig/skeleton';
import {movePoint} from '../rig/vector';
import {bendLimb, pointToes} from './limbs';

const SAMPLE_COUNT = 16;
const SOLE_LENGTH = 23;

/** Degrees at eight evenly spaced phases of one stride, starting at foot strike. */
interface LegCycle {
  hipFlexion: number[];
  kneeFlexion: number[];
  plantarFlexion: number[];
}

const RUN_CYCLE: LegCycle = {
  hipFlexion: [28, 15, -12, -26, -15, 12, 42, 43],
  kneeFlexion: [18, 42, 25, 22, 72, 108, 92, 45],
  plantarFlexion: [2, -22, -12, 25, 25, 15, 5, 0],
};

const WALK_CYCLE: LegCycle = {
  hipFlexion: [22, 18, 4, -10, -18, -6, 18, 28],
  kneeFlexion: [4, 18, 10, 6, 12, 50, 60, 26],
  plantarFlexion: [2, 0, -6, -12, -4, 12, 0, 0],
};

export interface Gait {
  cycle: LegCycle;
  strideMs: number;
  /** Scales every leg angle. */
  amplitude: number;
  torso: number;
  armSwing: number;
  elbowFlexion: number;
  /** The hip's mean height for a gait with a flight phase. */
  flightHipY?: number;
  surfaceY?: number;
}

/** Returns the periodic Catmull-Rom value of `values` at `sampleIndex` of twice as many samples. */
function sampleCycle(values: number[], sampleIndex: number): number {
  const getValue = (offset: number): number =>
    values.at((Math.floor(sampleIndex / 2) + offset) % values.length) ?? 0;
  return sampleIndex % 2 === 0
    ? getValue(0)
    : (9 * (getValue(0) + getValue(1)) - getValue(-1) - getValue(2)) / 16;
}

function createLeg({cycle, amplitude}: Gait, sampleIndex: number): AngleLimb {
  const thighAngle = -90 + amplitude * sampleCycle(cycle.hipFlexion, sampleIndex);
  const shinAngle = thighAngle - amplitude * sampleCycle(cycle.kneeFlexion, sampleIndex);
  return pointToes(
    bendLimb(thighAngle, shinAngle),
    amplitude * sampleCycle(cycle.plantarFlexion, sampleIndex),
  );
}

function createArm({armSwing, elbowFlexion}: Gait, sampleIndex: number): AngleLimb {
  const swing = -armSwing * Math.cos((2 * Math.PI * (sampleIndex + 1)) / SAMPLE_COUNT);
  const upperAngle = -90 - elbowFlexion / 8 + swing;
  return bendLimb(upperAngle, upperAngle + elbowFlexion + swing / 4, 9, elbowFlexion > 45 ? -6 : 7);
}

/** Returns the hip height at which the lowest point of either sole touches y = 0. */
function getGroundedHipY(pose: Pose): number {
  const {rightLeg, leftLeg} = solveSkeleton(pose);
  const soleEnds = [rightLeg, leftLeg].flatMap(leg => [
    leg.toe,
    movePoint(leg.toe, leg.footDirection, -SOLE_LENGTH),
  ]);
  return pose.hip[1] - Math.min(...soleEnds.map(point => point[1]));
}

/** Returns one stride on the spot, with each arm swinging against the leg on its side. */
export function createStride(gait: Gait): Keyframe[] {
  return Array.from({length: SAMPLE_COUNT}, (_, index) => {
    const oppositeIndex = index + SAMPLE_COUNT / 2;
    const pose: Pose = {
      hip: [0, 0, 0],
      torso: gait.torso,
      arms: createArm(gait, index),
      leftArm: createArm(gait, oppositeIndex),
      legs: createLeg(gait, index),
      leftLeg: createLeg(gait, oppositeIndex),
    };
    const bounce = 3.5 * gait.amplitude * Math.cos((4 * Math.PI * (index - 6.2)) / SAMPLE_COUNT);
    const hipY =
      Math.max(getGroundedHipY(pose), (gait.flightHipY ?? 0) + bounce) + (gait.surfaceY ?? 0);
    return {...pose, hip: [0, hipY, 0], moveMs: gait.strideMs / SAMPLE_COUNT, isWaypoint: true};
  });
}

export function createGaitDemo(gait: Gait, props: Prop[] = []): Demo {
  return {
    keyframes: createStride(gait),
    props,
    camera: CAMERAS.nearSide,
    thumbnailIndex: gait.flightHipY ? 6 : 0,
    hasSlidingFeet: true,
  };
}

export const RUN: Gait = {
  cycle: RUN_CYCLE,
  strideMs: 800,
  amplitude: 1,
  torso: 82,
  armSwing: 38,
  elbowFlexion: 88,
  flightHipY: 90,
};
export const WALK: Gait = {
  cycle: WALK_CYCLE,
  strideMs: 1250,
  amplitude: 1,
  torso: 89,
  armSwing: 18,
  elbowFlexion: 16,
};
