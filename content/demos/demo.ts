import type {Camera} from './render/camera';
import type {Shape} from './render/shapes';
import type {Keyframe} from './rig/pose';
import type {Skeleton} from './rig/skeleton';
import type {Vector} from './rig/vector';

/** Draws one piece of equipment. `phase` is the position in the loop, from 0 to 1. */
export type Prop = (skeleton: Skeleton, phase: number) => Shape[];

export interface Demo {
  /** Played in order, then back to the first. */
  keyframes: Keyframe[];
  props?: Prop[];
  /** Defaults to `CAMERAS.angled`. */
  camera?: Camera;
  /** The point that the hip orbits, so that a straight body stays straight between keyframes. */
  pivot?: Vector;
  /** Index of the keyframe that the thumbnail shows. Defaults to 1. */
  thumbnailIndex?: number;
  /** True if the feet move along the floor on purpose: a gait on the spot, or a slide. */
  hasSlidingFeet?: boolean;
}

/** Demos by exercise id. */
export type DemoMap = Readonly<Record<string, Demo>>;
