import type {Muscle} from '../../../src/models/exercise';
import {BODY} from '../rig/pose';
import {SPINE_SEGMENT_COUNT, type Skeleton} from '../rig/skeleton';
import {toScenePoint, type SolvedArm, type SolvedLeg} from '../rig/solveLimb';
import {
  getCrossProduct,
  getDirection,
  getPerpendicular,
  interpolateNumber,
  interpolateVector,
  movePoint,
  RIGHT,
  type Vector,
} from '../rig/vector';
import type {Camera} from './camera';
import {createHighlightTest, type HighlightTest} from './muscles';
import {PALETTE} from './palette';
import {PROFILES, type Profile} from './profiles';
import {createRing, createRod, createSphere, type Shape} from './shapes';

const SHORTS_END_ON_THIGH = 0.38;
const SHORTS_END_ON_TORSO = 0.17;
const SHOULDER_GIRDLE_START = 0.9;
const SHOULDER_GIRDLE_LIFT_RATIO = 0.75;
/** Beyond this camera yaw neither side of the body is the far one. */
const MAX_SIDE_VIEW_YAW = 45;

type SurfaceColor = (fraction: number, angle: number) => number;

function createProfileColor(profile: Profile, getColor: SurfaceColor): Shape['color'] {
  return (ringIndex, angle) => {
    const start = profile[Math.floor(ringIndex)]?.[0] ?? 0;
    const end = profile[Math.ceil(ringIndex)]?.[0] ?? start;
    return getColor(interpolateNumber(start, end, ringIndex % 1), angle);
  };
}

function createBone(
  from: Vector,
  to: Vector,
  hingeAxis: Vector,
  profile: Profile,
  getColor: SurfaceColor,
): Shape {
  const direction = getDirection(from, to);
  const side = getPerpendicular(hingeAxis, direction);
  const front = getCrossProduct(side, direction);
  return {
    rings: profile.map(([fraction, ...radii]) =>
      createRing(interpolateVector(from, to, fraction), front, side, radii),
    ),
    color: createProfileColor(profile, getColor),
  };
}

function createSkinColor(
  isHighlighted: HighlightTest,
  color: number,
  shortsEnd = -Infinity,
): SurfaceColor {
  return (fraction, angle) => {
    if (isHighlighted(fraction, angle)) {
      return PALETTE.muscle;
    }
    return fraction < shortsEnd ? PALETTE.clothing : color;
  };
}

function createTorso({spine, chest, shrug}: Skeleton, muscles: readonly Muscle[]): Shape {
  const rings = PROFILES.torso.map(([fraction, ...radii]) => {
    const index = Math.max(
      0,
      Math.min(SPINE_SEGMENT_COUNT, Math.round(fraction * SPINE_SEGMENT_COUNT)),
    );
    const vertebra = spine[index] ?? chest;
    const lift = fraction >= SHOULDER_GIRDLE_START ? shrug * SHOULDER_GIRDLE_LIFT_RATIO : 0;
    const center = movePoint(
      vertebra.origin,
      vertebra.up,
      (fraction - index / SPINE_SEGMENT_COUNT) * BODY.torso + lift,
    );
    return createRing(center, vertebra.front, vertebra.right, radii);
  });
  const getColor = createSkinColor(
    createHighlightTest(muscles, 'torso', 1),
    PALETTE.torso,
    SHORTS_END_ON_TORSO,
  );
  return {rings, color: createProfileColor(PROFILES.torso, getColor)};
}

/** The hair and nose show which way the figure faces. */
function createHead({head, chest}: Skeleton): Shape[] {
  const getColor: SurfaceColor = (fraction, angle) => {
    const backness = Math.min(angle, 360 - angle) / 180;
    const hairline = 0.2 + 0.5 / (1 + Math.exp(-14 * (backness - 0.52)));
    return fraction < hairline ? PALETTE.clothing : PALETTE.arm;
  };
  return [
    createBone(
      toScenePoint(head, [0, 11.5, 0]),
      toScenePoint(head, [1.5, -11.5, 0]),
      head.right,
      PROFILES.head,
      getColor,
    ),
    createRod(toScenePoint(head, [9, 0, 0]), toScenePoint(head, [10.2, -2.4, 0]), 1.4, PALETTE.arm),
    createRod(chest.origin, toScenePoint(head, [-1, -5, 0]), 4.8, PALETTE.leg),
  ];
}

function createHand({end, palmDirection}: SolvedArm, color: number): Shape {
  if (!palmDirection) {
    return createSphere(end, 4, color);
  }
  const palm = movePoint(end, getCrossProduct(palmDirection, RIGHT), 1.4);
  return createBone(
    palm,
    movePoint(palm, palmDirection, 13),
    RIGHT,
    PROFILES.flatHand,
    () => color,
  );
}

function createArm(
  arm: SolvedArm,
  side: number,
  color: number,
  muscles: readonly Muscle[],
): Shape[] {
  const upperArmColor = createSkinColor(createHighlightTest(muscles, 'upperArm', side), color);
  const forearmColor = createSkinColor(createHighlightTest(muscles, 'forearm', side), color);
  return [
    createBone(arm.root, arm.middle, arm.hingeAxis, PROFILES.upperArm, upperArmColor),
    createBone(arm.middle, arm.end, arm.hingeAxis, PROFILES.forearm, forearmColor),
    createHand(arm, color),
  ];
}

function createShoe({toe, footDirection, footUp}: SolvedLeg): Shape {
  const soleThickness = 1.8;
  const tip = movePoint(toe, footUp, soleThickness);
  const heel = movePoint(tip, footDirection, -BODY.ankleToToe - 6);
  const getColor: SurfaceColor = (_, angle) =>
    angle > 100 && angle < 260 ? PALETTE.sole : PALETTE.clothing;
  return createBone(heel, tip, getCrossProduct(footDirection, footUp), PROFILES.shoe, getColor);
}

function createLeg(
  leg: SolvedLeg,
  side: number,
  color: number,
  muscles: readonly Muscle[],
): Shape[] {
  const thighColor = createSkinColor(
    createHighlightTest(muscles, 'thigh', side),
    color,
    SHORTS_END_ON_THIGH,
  );
  const shinColor = createSkinColor(createHighlightTest(muscles, 'shin', side), color);
  return [
    createBone(leg.root, leg.middle, leg.hingeAxis, PROFILES.thigh, thighColor),
    createBone(leg.middle, leg.end, leg.hingeAxis, PROFILES.shin, shinColor),
    createShoe(leg),
  ];
}

/** Returns the mannequin with `muscles` highlighted. In a side view its far limbs are darker. */
export function createFigure(
  skeleton: Skeleton,
  muscles: readonly Muscle[],
  camera: Camera,
): Shape[] {
  const isSideView = Math.abs(camera.yaw) < MAX_SIDE_VIEW_YAW;
  return [
    createTorso(skeleton, muscles),
    ...createHead(skeleton),
    ...createArm(skeleton.rightArm, 1, PALETTE.arm, muscles),
    ...createArm(skeleton.leftArm, -1, isSideView ? PALETTE.farLimb : PALETTE.arm, muscles),
    ...createLeg(skeleton.rightLeg, 1, PALETTE.leg, muscles),
    ...createLeg(skeleton.leftLeg, -1, isSideView ? PALETTE.farLimb : PALETTE.leg, muscles),
  ];
}
