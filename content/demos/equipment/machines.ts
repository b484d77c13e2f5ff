import type {Prop} from '../demo';
import {PALETTE} from '../render/palette';
import {createCuboid, createDisc, createPath, createRod, type Shape} from '../render/shapes';
import {toScenePoint, type SolvedLimb} from '../rig/solveLimb';
import {
  addVectors,
  getCrossProduct,
  getDirection,
  interpolateVector,
  mirrorVector,
  movePoint,
  RIGHT,
  UP,
  type Vector,
} from '../rig/vector';

const PLATE_COUNT = 8;
const LIFTED_PLATE_COUNT = 4;
const PLATE_PITCH = 5.5;
const STACK_TRAVEL = 26;
const LEVER_RADIUS = 2.2;

/** A weight stack at rest in the loop's first keyframe and at its highest halfway through. */
export function createWeightStack(x: number, z: number, height = 150): Prop {
  return (_skeleton, phase) => {
    const lift = STACK_TRAVEL * Math.sin(Math.PI * phase) ** 2;
    const plates = Array.from({length: PLATE_COUNT}, (_, index) => {
      const y = 7 + index * PLATE_PITCH + (index >= PLATE_COUNT - LIFTED_PLATE_COUNT ? lift : 0);
      return createCuboid([x - 9, y, z], [x + 9, y, z], PLATE_PITCH - 1.3, 18, PALETTE.weight);
    });
    const outline: Vector[] = [
      [x - 14, 2.2, z + 14],
      [x - 14, height, z + 14],
      [x + 14, height, z - 14],
      [x + 14, 2.2, z - 14],
      [x - 14, 2.2, z + 14],
    ];
    return [
      ...plates,
      ...createPath(outline, LEVER_RADIUS, PALETTE.frame),
      createRod([x, 4, z], [x, height, z], 0.8, PALETTE.frame),
    ];
  };
}

/** A lever from `pivot`, and from its mirror image, to a handle along `handleAxis` in each hand. */
export function createHandLevers(pivot: Vector, handleAxis: Vector = RIGHT): Prop {
  return ({rightArm, leftArm}) => [
    createRod(pivot, mirrorVector(pivot, -1), LEVER_RADIUS, PALETTE.frame),
    ...[rightArm, leftArm].flatMap((arm, index) => {
      const side = index === 0 ? 1 : -1;
      const axis = mirrorVector(handleAxis, side);
      const joint = movePoint(arm.end, axis, 10);
      return [
        createRod(mirrorVector(pivot, side), joint, LEVER_RADIUS, PALETTE.weight),
        createRod(joint, movePoint(arm.end, axis, -8), 1.9, PALETTE.weight),
      ];
    }),
  ];
}

function getLowerBoneFront(limb: SolvedLimb): Vector {
  return getCrossProduct(limb.hingeAxis, getDirection(limb.middle, limb.end));
}

/** A roller on a lever from the knee, against the shins (`side` 1) or the calves (`side` -1). */
export function createAnkleRoller(side: number): Prop {
  return ({rightLeg}) => {
    const [x, y] = movePoint(
      interpolateVector(rightLeg.middle, rightLeg.end, 0.84),
      getLowerBoneFront(rightLeg),
      9 * side,
    );
    const [kneeX, kneeY] = rightLeg.middle;
    return [
      createRod([x, y, -17], [x, y, 17], 5.5, PALETTE.weight),
      ...createPath(
        [
          [x, y, -20],
          [kneeX, kneeY, -20],
          [kneeX, LEVER_RADIUS, -20],
        ],
        LEVER_RADIUS,
        PALETTE.frame,
      ),
    ];
  };
}

/** A pad outside (`side` 1) or inside (`side` -1) each knee, on a lever from under the seat. */
export function createKneePads(side: number): Prop {
  return ({rightLeg, leftLeg}) =>
    [rightLeg, leftLeg].flatMap((leg, index) => {
      const pad = movePoint(leg.middle, RIGHT, 9 * side * (index === 0 ? 1 : -1));
      const footrest = movePoint(movePoint(leg.toe, leg.footDirection, -10), UP, -2);
      return [
        createRod(movePoint(pad, UP, 5), movePoint(pad, UP, -12), 4.5, PALETTE.weight),
        ...createPath(
          [[4, 36, 0], movePoint(pad, UP, -14), [pad[0], footrest[1], pad[2]], footrest],
          2,
          PALETTE.frame,
        ),
      ];
    });
}

/** A pad on top of each upper arm, on a lever from behind the shoulder. */
export function createElbowPads(): Prop {
  return ({rightArm, leftArm}) =>
    [rightArm, leftArm].flatMap((arm, index) => {
      const outward = getCrossProduct(getDirection(arm.root, arm.middle), [
        index === 0 ? 1 : -1,
        0,
        0,
      ]);
      const pad = movePoint(interpolateVector(arm.root, arm.middle, 0.85), outward, 9.5);
      const rear = addVectors(pad, [-20, 0, 0]);
      return [
        createRod(addVectors(pad, [-8, 0, 0]), addVectors(pad, [10, 0, 0]), 5.5, PALETTE.weight),
        ...createPath([pad, rear, addVectors(arm.root, [-20, 0, 0])], LEVER_RADIUS, PALETTE.weight),
      ];
    });
}

/** A pad that follows the knees: under them (`offsetY` negative) or on top. */
export function createKneeLever(pivot: Vector, offsetX: number, offsetY: number): Prop {
  return ({rightLeg}) => {
    const center: Vector = [rightLeg.middle[0] + offsetX, rightLeg.middle[1] + offsetY, 0];
    return [
      createCuboid(
        addVectors(center, [-14, 0, 0]),
        addVectors(center, [14, 0, 0]),
        6,
        40,
        PALETTE.weight,
      ),
      createRod(center, pivot, LEVER_RADIUS, PALETTE.frame),
    ];
  };
}

/** A pad on each shoulder, on a lever from `pivot`. */
export function createShoulderPads(pivot: Vector): Prop {
  return ({chest}) =>
    [13, -13].flatMap((offset): Shape[] => {
      const front = toScenePoint(chest, [12, 10, offset]);
      return [
        createRod(toScenePoint(chest, [-8, 10, offset]), front, 4.5, PALETTE.weight),
        createRod(front, [pivot[0], pivot[1], offset], LEVER_RADIUS, PALETTE.frame),
      ];
    });
}

/** A plate-loaded footplate that follows the soles. */
export function createSled(): Prop {
  return ({rightLeg: {toe, footDirection, footUp}}) => {
    const center = movePoint(movePoint([toe[0], toe[1], 0], footDirection, -12), footUp, -2);
    const load = movePoint(movePoint(center, footUp, -34), footDirection, -14);
    return [
      createCuboid(
        movePoint(center, footDirection, -32),
        movePoint(center, footDirection, 22),
        4,
        56,
        PALETTE.weight,
      ),
      createRod(movePoint(center, footDirection, -14), load, LEVER_RADIUS, PALETTE.frame),
      createRod(movePoint(load, RIGHT, -38), movePoint(load, RIGHT, 38), 2.4, PALETTE.frame),
      ...[30, -30].map(offset =>
        createDisc(movePoint(load, RIGHT, offset), RIGHT, 14, 7, PALETTE.weight),
      ),
    ];
  };
}
