import type {Skeleton} from '../rig/skeleton';
import type {SolvedArm} from '../rig/solveLimb';
import {getCrossProduct, getDirection, interpolateVector, type Vector} from '../rig/vector';

export type Sides = 'both' | 'right' | 'left';

export function getArms({rightArm, leftArm}: Skeleton, sides: Sides): SolvedArm[] {
  return {both: [rightArm, leftArm], right: [rightArm], left: [leftArm]}[sides];
}

export function getGripCenter({rightArm, leftArm}: Skeleton): Vector {
  return interpolateVector(rightArm.end, leftArm.end, 0.5);
}

/** Returns the direction of a handle that is held with the thumb up. */
export function getNeutralGripAxis(arm: SolvedArm): Vector {
  return getCrossProduct(arm.hingeAxis, getDirection(arm.middle, arm.end));
}
