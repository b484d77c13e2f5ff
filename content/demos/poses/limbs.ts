import {BODY, type AngleLimb, type TargetLimb} from '../rig/pose';
import {getPolarPoint, toRadians, type Vector} from '../rig/vector';

/** Height of the hand's centre above the surface that it rests on. */
const HAND_HEIGHT = 4;

/** A free limb. Angles are in the side view; spreads are degrees away from the midline. */
export function bendLimb(
  upperAngle: number,
  lowerAngle = upperAngle,
  upperSpread = 0,
  lowerSpread = upperSpread,
): AngleLimb {
  return {kind: 'angles', upperAngle, lowerAngle, upperSpread, lowerSpread, plantarFlexion: 0};
}

export function pointToes(leg: AngleLimb, plantarFlexion = 35): AngleLimb {
  return {...leg, plantarFlexion};
}

/** A hand at a scene position. */
export function reachPoint(target: Vector, pole?: Vector): TargetLimb {
  return {kind: 'scene', target, pole};
}

/** A hand at `[front, up, outward]` from the point between the shoulders. */
export function reachFromChest(target: Vector, pole?: Vector): TargetLimb {
  return {kind: 'chest', target, pole};
}

/** A flat hand with its fingers forward, on a surface at `surfaceY`. */
export function plantHand(x: number, z = 20, surfaceY = 0): TargetLimb {
  return {kind: 'scene', target: [x, surfaceY + HAND_HEIGHT, z], endAngle: 0, isPlanted: true};
}

/** A flat hand with its fingers up, on a wall at `wallX`. */
export function pressWall(wallX: number, y: number): TargetLimb {
  return {kind: 'scene', target: [wallX - HAND_HEIGHT, y, 18], endAngle: 90, isPlanted: true};
}

/** A foot on its toes, with the sole at `footAngle` (-90 is vertical). */
export function plantToes(toeX: number, footAngle: number, z = 10, surfaceY = 0): TargetLimb {
  return {kind: 'scene', target: [toeX, surfaceY, z], endAngle: footAngle, isPlanted: true};
}

/** A flat foot under an ankle at `ankleX`. */
export function plantFoot(ankleX: number, z = 10, surfaceY = 0): TargetLimb {
  return plantToes(ankleX + BODY.ankleToToe, 0, z, surfaceY);
}

/** A flat foot that is turned out by `toeOut` degrees, with the knee tracking over it. */
export function plantTurnedFoot(ankleX: number, z: number, toeOut: number): TargetLimb {
  const forward = Math.cos(toRadians(toeOut));
  const outward = Math.sin(toRadians(toeOut));
  const toe = plantToes(ankleX + BODY.ankleToToe * forward, 0, z + BODY.ankleToToe * outward);
  return {...toe, toeOut, pole: [forward, 0.3, outward]};
}

/** A foot that is positioned by its ankle. */
export function reachAnkle(ankle: Vector, footAngle: number): TargetLimb {
  const sole = getPolarPoint(ankle, footAngle - 90, BODY.ankleHeight);
  return {
    kind: 'scene',
    target: getPolarPoint(sole, footAngle, BODY.ankleToToe),
    endAngle: footAngle,
  };
}

/** Returns the position of `leg`'s ankle in the plane z = 0. */
export function getAnkle({target, endAngle = 0}: TargetLimb): Vector {
  const sole = getPolarPoint([target[0], target[1], 0], endAngle, -BODY.ankleToToe);
  return getPolarPoint(sole, endAngle + 90, BODY.ankleHeight);
}

/** Returns a foot in the air with its toe at the given position. */
export function liftToes(toeX: number, toeY: number, footAngle: number, z = 10): TargetLimb {
  return {...plantToes(toeX, footAngle, z, toeY), isPlanted: false};
}
