import {BODY, type AngleLimb, type Limb, type TargetLimb} from './pose';
import {
  addVectors,
  getAngleDirection,
  getCrossProduct,
  getDirection,
  getDistance,
  getPerpendicular,
  mirrorVector,
  movePoint,
  normalizeVector,
  rotateVector,
  scaleVector,
  UP,
  type Vector,
} from './vector';

/** A position with three orthonormal axes. */
export interface Transform {
  origin: Vector;
  front: Vector;
  up: Vector;
  right: Vector;
}

export interface SolvedLimb {
  /** Shoulder or hip. */
  root: Vector;
  /** Elbow or knee. */
  middle: Vector;
  /** Hand centre or ankle. */
  end: Vector;
  /** The axis that the middle joint bends about; the figure's right in a neutral stance. */
  hingeAxis: Vector;
  /** Centimetres by which the limb misses its target. */
  reachError: number;
}

export interface SolvedArm extends SolvedLimb {
  /** The direction of the fingers if the hand is flat. */
  palmDirection?: Vector;
}

export interface SolvedLeg extends SolvedLimb {
  toe: Vector;
  footDirection: Vector;
  footUp: Vector;
}

interface Chain {
  root: Vector;
  upperLength: number;
  lowerLength: number;
  /** 1 if the lower bone folds forward (elbow), -1 if it folds backward (knee). */
  bendSign: number;
  side: number;
  parent: Transform;
}

/** Converts `[front, up, right]` components in `transform` to a scene direction. */
function toSceneDirection(transform: Transform, [front, up, right]: Vector): Vector {
  const sagittal = movePoint(scaleVector(transform.front, front), transform.up, up);
  return movePoint(sagittal, transform.right, right);
}

export function toScenePoint(transform: Transform, point: Vector): Vector {
  return addVectors(transform.origin, toSceneDirection(transform, point));
}

function solveAngles(chain: Chain, limb: AngleLimb): SolvedLimb {
  const upper = getAngleDirection(limb.upperAngle, limb.upperSpread * chain.side);
  const lower = getAngleDirection(limb.lowerAngle, limb.lowerSpread * chain.side);
  const middle = movePoint(chain.root, upper, chain.upperLength);
  // A straight limb defines no bend plane, so the unrotated axis is blended in.
  const straightAxis = getCrossProduct(upper, getAngleDirection(limb.upperAngle + 90));
  const bendAxis = scaleVector(getCrossProduct(upper, lower), chain.bendSign);
  return {
    root: chain.root,
    middle,
    end: movePoint(middle, lower, chain.lowerLength),
    hingeAxis: normalizeVector(movePoint(bendAxis, straightAxis, 0.25)),
    reachError: 0,
  };
}

function solveTarget(chain: Chain, target: Vector, pole: Vector | undefined): SolvedLimb {
  const {root, upperLength, lowerLength, bendSign} = chain;
  const direction = getDirection(root, target);
  const targetDistance = getDistance(root, target);
  const distance = Math.min(targetDistance, upperLength + lowerLength);
  const sagittalPole = scaleVector(getCrossProduct(direction, chain.parent.right), bendSign);
  const bendDirection = getPerpendicular(pole ?? sagittalPole, direction);
  const alongDistance = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const bendDistance = Math.sqrt(Math.max(0, upperLength ** 2 - alongDistance ** 2));
  return {
    root,
    middle: movePoint(movePoint(root, direction, alongDistance), bendDirection, bendDistance),
    end: movePoint(root, direction, distance),
    hingeAxis: scaleVector(getCrossProduct(bendDirection, direction), bendSign),
    reachError: targetDistance - distance,
  };
}

function getSceneTarget(chain: Chain, limb: TargetLimb): {target: Vector; pole?: Vector} {
  const target = mirrorVector(limb.target, chain.side);
  const pole = limb.pole && mirrorVector(limb.pole, chain.side);
  if (limb.kind === 'scene') {
    return {target, pole};
  }
  return {
    target: toScenePoint(chain.parent, target),
    pole: pole && toSceneDirection(chain.parent, pole),
  };
}

/** Solves the right (`side` 1) or left (`side` -1) arm. */
export function solveArm(limb: Limb, chest: Transform, side: number, shrug: number): SolvedArm {
  const chain: Chain = {
    root: toScenePoint(chest, [0, shrug, BODY.shoulderOffset * side]),
    upperLength: BODY.upperArm,
    lowerLength: BODY.forearm,
    bendSign: 1,
    side,
    parent: chest,
  };
  if (limb.kind === 'angles') {
    return solveAngles(chain, limb);
  }
  const {target, pole} = getSceneTarget(chain, limb);
  const palmDirection = limb.endAngle === undefined ? undefined : getAngleDirection(limb.endAngle);
  return {...solveTarget(chain, target, pole), palmDirection};
}

function attachFoot(leg: SolvedLimb, footDirection: Vector, footUp: Vector): SolvedLeg {
  const sole = movePoint(leg.end, footUp, -BODY.ankleHeight);
  return {...leg, footDirection, footUp, toe: movePoint(sole, footDirection, BODY.ankleToToe)};
}

/** Solves the right (`side` 1) or left (`side` -1) leg. */
export function solveLeg(limb: Limb, pelvis: Transform, side: number): SolvedLeg {
  const chain: Chain = {
    root: toScenePoint(pelvis, [0, 0, BODY.hipOffset * side]),
    upperLength: BODY.thigh,
    lowerLength: BODY.shin,
    bendSign: -1,
    side,
    parent: pelvis,
  };
  if (limb.kind === 'angles') {
    const leg = solveAngles(chain, limb);
    const shinUp = getDirection(leg.end, leg.middle);
    const ankleAxis = getPerpendicular(leg.hingeAxis, shinUp);
    const footUp = rotateVector(shinUp, ankleAxis, -limb.plantarFlexion);
    return attachFoot(leg, getCrossProduct(footUp, ankleAxis), footUp);
  }
  const {target, pole} = getSceneTarget(chain, limb);
  const footAngle = limb.endAngle ?? 0;
  const footTurn = -(limb.toeOut ?? 0) * side;
  const footDirection = rotateVector(getAngleDirection(footAngle), UP, footTurn);
  const footUp = rotateVector(getAngleDirection(footAngle + 90), UP, footTurn);
  const sole = movePoint(target, footDirection, -BODY.ankleToToe);
  const leg = solveTarget(chain, movePoint(sole, footUp, BODY.ankleHeight), pole);
  return attachFoot(leg, footDirection, footUp);
}
