import type {Demo, Prop} from '../demo';
import {createBarbell} from '../equipment/weights';
import {createBench, createTubePair} from '../equipment/furniture';
import {CAMERAS} from '../render/camera';
import type {Pose} from '../rig/pose';
import {BENCH_LYING, createArmRepetition, createRepetition} from './basePoses';
import {bendLimb, pointToes, reachPoint} from './limbs';

export const FLAT_BENCH = createBench(-88, 16);

/** Returns a barbell bench press with each hand `gripOffset` from the midline. */
export function createBenchPress(gripOffset: number, elbowFlare: number): Demo {
  const lockoutY = 55 + Math.sqrt(56.7 ** 2 - (gripOffset - 18) ** 2);
  const pole = [0.7, -1, elbowFlare] as const;
  return {
    keyframes: createArmRepetition(
      BENCH_LYING,
      reachPoint([-48, lockoutY, gripOffset], pole),
      reachPoint([-32, 70, gripOffset], pole),
    ),
    props: [FLAT_BENCH, createBarbell(19)],
    thumbnailIndex: 0,
  };
}

const DIP_BAR_HEIGHT = 118;

export const DIP_BARS: Prop = createTubePair([
  [-22, DIP_BAR_HEIGHT, 27],
  [52, DIP_BAR_HEIGHT, 27],
  [52, 2.4, 27],
  [-22, 2.4, 27],
]);

export const DIP_SUPPORT: Pose = {
  hip: [-4, 125.5, 0],
  torso: 84,
  arms: reachPoint([0, DIP_BAR_HEIGHT + 1, 27], [-1, 0.3, 0.15]),
  legs: pointToes(bendLimb(-85, -150)),
};

export function createDip(bottom: Partial<Pose>): Demo {
  return {
    keyframes: createRepetition(DIP_SUPPORT, bottom),
    props: [DIP_BARS],
    camera: CAMERAS.angled,
  };
}
