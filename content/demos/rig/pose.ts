import type {Vector} from './vector';

/** Bone lengths and joint offsets in centimetres. */
export const BODY = {
  torso: 50,
  shoulderToHead: 21,
  upperArm: 29,
  forearm: 28,
  thigh: 43,
  shin: 42,
  ankleHeight: 8,
  ankleToToe: 17,
  shoulderOffset: 18,
  hipOffset: 9,
} as const;

/** A free limb, posed by bone angles in degrees (0 forward, 90 up, -90 down). */
export interface AngleLimb {
  kind: 'angles';
  upperAngle: number;
  lowerAngle: number;
  /** Degrees away from the body's midline. */
  upperSpread: number;
  lowerSpread: number;
  /** Degrees that the toes point away from the shin. */
  plantarFlexion: number;
}

/** A limb solved by inverse kinematics. In `target` and `pole`, +z is away from the midline. */
export interface TargetLimb {
  /** `chest` coordinates start between the shoulders and rotate with the upper spine. */
  kind: 'scene' | 'chest';
  /** The centre of the hand, or the tip of the shoe's sole. */
  target: Vector;
  /** The direction that the elbow or knee points in. Defaults to the sagittal plane. */
  pole?: Vector;
  /** The side-view angle of the foot or of a flat hand. A hand without it is a fist. */
  endAngle?: number;
  /** Degrees that the toes turn away from the midline. */
  toeOut?: number;
  /** True if the limb bears on a surface. It moves between two such targets in an arc. */
  isPlanted?: boolean;
}

export type Limb = AngleLimb | TargetLimb;

/** One body position. Angles are in degrees and optional values default to 0. */
export interface Pose {
  hip: Vector;
  /** The spine's angle at the pelvis: 90 upright, 0 face down, 180 face up. */
  torso: number;
  /** Rotation of the whole trunk towards the figure's right. */
  tilt?: number;
  /** Rotation of the pelvis about the spine, towards the figure's left. */
  pelvisTurn?: number;
  /** Forward flexion over the spine's length; negative arches the back. */
  spineBend?: number;
  sideBend?: number;
  /** Rotation of the shoulders against the pelvis, towards the figure's left. */
  twist?: number;
  /** Forward flexion of the neck. */
  headBend?: number;
  /** Centimetres that the shoulders are raised. */
  shrug?: number;
  /** Both arms, or only the right one if `leftArm` is set. */
  arms: Limb;
  leftArm?: Limb;
  /** Both legs, or only the right one if `leftLeg` is set. */
  legs: Limb;
  leftLeg?: Limb;
}

export interface Keyframe extends Pose {
  /** Duration of the move to the next keyframe. */
  moveMs?: number;
  /** Pause before that move. */
  holdMs?: number;
  /** True if the motion passes through this keyframe without slowing down. */
  isWaypoint?: boolean;
}
