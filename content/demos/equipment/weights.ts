import type {Prop} from '../demo';
import {PALETTE} from '../render/palette';
import {
  createDisc,
  createLathe,
  createPath,
  createRod,
  createSphere,
  type Shape,
} from '../render/shapes';
import {
  FORWARD,
  getDirection,
  movePoint,
  RIGHT,
  rotateVector,
  UP,
  type Vector,
} from '../rig/vector';
import {getArms, getGripCenter, getNeutralGripAxis, type Sides} from './anchors';

const DOWN: Vector = [0, -1, 0];

/** A plate is a see-through ring, so the body stays visible behind it. */
function createPlate(center: Vector, axis: Vector, radius: number): Shape[] {
  const innerRadius = radius - 4;
  const rim = [
    [-2, innerRadius],
    [-2, radius],
    [2, radius],
    [2, innerRadius],
    [-2, innerRadius],
  ] as const;
  return [
    {...createLathe(center, axis, rim, PALETTE.weight), isFaceted: true},
    {
      ...createLathe(
        center,
        axis,
        [
          [0, 0],
          [0, innerRadius],
        ],
        PALETTE.weight,
      ),
      opacity: 0.22,
    },
    createDisc(center, axis, 4, 6, PALETTE.weight),
  ];
}

/** A barbell through both hands. The default plate has the standard 45 cm diameter. */
export function createBarbell(plateRadius = 22.5, plateOffset = 62): Prop {
  return skeleton => {
    const getPoint = (offset: number): Vector => movePoint(getGripCenter(skeleton), RIGHT, offset);
    return [
      createRod(getPoint(-plateOffset - 12), getPoint(plateOffset + 12), 1.6, PALETTE.weight),
      ...createPlate(getPoint(plateOffset), RIGHT, plateRadius),
      ...createPlate(getPoint(-plateOffset), RIGHT, plateRadius),
    ];
  };
}

/** A bar that hinges at `pivot` on the floor and is loaded at the held end. */
export function createLandmine(pivot: Vector): Prop {
  return skeleton => {
    const grip = getGripCenter(skeleton);
    const barPoint = movePoint(grip, DOWN, 7);
    const axis = getDirection(pivot, barPoint);
    return [
      createRod(pivot, movePoint(barPoint, axis, 42), 1.8, PALETTE.weight),
      createRod(grip, barPoint, 1.6, PALETTE.weight),
      createDisc(movePoint(barPoint, axis, 26), axis, 17, 8, PALETTE.weight),
      createDisc(pivot, UP, 9, 2 * pivot[1], PALETTE.frame),
    ];
  };
}

function createDumbbellShapes(center: Vector, axis: Vector): Shape[] {
  return [
    createRod(movePoint(center, axis, -14), movePoint(center, axis, 14), 1.7, PALETTE.frame),
    createDisc(movePoint(center, axis, 10.5), axis, 7.2, 7, PALETTE.weight),
    createDisc(movePoint(center, axis, -10.5), axis, 7.2, 7, PALETTE.weight),
  ];
}

const GRIP_AXES = {
  lateral: (): Vector => RIGHT,
  forward: (): Vector => FORWARD,
  neutral: getNeutralGripAxis,
};

export function createDumbbells(grip: keyof typeof GRIP_AXES, sides: Sides = 'both'): Prop {
  return skeleton =>
    getArms(skeleton, sides).flatMap(arm => createDumbbellShapes(arm.end, GRIP_AXES[grip](arm)));
}

/** Dumbbells that make a half turn between the loop's start and its midpoint. */
export function createRotatingDumbbells(): Prop {
  return ({rightArm, leftArm}, phase) => {
    const turn = 180 * Math.sin(Math.PI * phase) ** 2;
    return [
      ...createDumbbellShapes(rightArm.end, rotateVector(RIGHT, UP, turn)),
      ...createDumbbellShapes(leftArm.end, rotateVector(RIGHT, UP, -turn)),
    ];
  };
}

/** One dumbbell that hangs from both hands by its upper head. */
export function createCuppedDumbbell(): Prop {
  return skeleton => createDumbbellShapes(movePoint(getGripCenter(skeleton), DOWN, 5), UP);
}

function createKettlebellShapes(grip: Vector, direction: Vector, handleAxis: Vector): Shape[] {
  const getPoint = (depth: number, offset: number): Vector =>
    movePoint(movePoint(grip, direction, depth), handleAxis, offset);
  const handle = [
    getPoint(13, -6),
    getPoint(4, -9),
    getPoint(0, -6),
    getPoint(0, 6),
    getPoint(4, 9),
    getPoint(13, 6),
  ];
  return [
    ...createPath(handle, 1.7, PALETTE.weight),
    createSphere(getPoint(18, 0), 10.5, PALETTE.weight),
  ];
}

/** A kettlebell that hangs from both hands or from the right one. Its base is 28.5 cm lower. */
export function createHangingKettlebell(sides: 'both' | 'right'): Prop {
  return skeleton =>
    sides === 'both'
      ? createKettlebellShapes(getGripCenter(skeleton), DOWN, RIGHT)
      : createKettlebellShapes(skeleton.rightArm.end, DOWN, FORWARD);
}

/** A kettlebell that extends the line of both arms. */
export function createSwungKettlebell(): Prop {
  return skeleton => {
    const grip = getGripCenter(skeleton);
    return createKettlebellShapes(grip, getDirection(skeleton.chest.origin, grip), RIGHT);
  };
}

/** A kettlebell that rests on the outside of the right forearm. */
export function createRackedKettlebell(): Prop {
  return ({rightArm, chest}) => {
    const alongForearm = getDirection(rightArm.end, rightArm.middle);
    return createKettlebellShapes(
      rightArm.end,
      rotateVector(alongForearm, chest.front, -45),
      chest.front,
    );
  };
}
