import type {Prop} from '../demo';
import {PALETTE} from '../render/palette';
import {createCuboid, createPath, createRod, type Shape} from '../render/shapes';
import {getPolarPoint, interpolateVector, mirrorVector, type Vector} from '../rig/vector';

export const BENCH_HEIGHT = 44;
const PAD_THICKNESS = 6;
const TUBE_RADIUS = 2.4;
/** From the spine or hip joint to the centre of a pad that supports it. */
const PAD_OFFSET = 13.5;

/** Returns a tube from `top` to the floor, with a crosswise foot. */
function createPostShapes([x, y, z]: Vector): Shape[] {
  return [
    createRod([x, y, z], [x, TUBE_RADIUS, z], TUBE_RADIUS, PALETTE.frame),
    createRod([x, TUBE_RADIUS, z - 17], [x, TUBE_RADIUS, z + 17], TUBE_RADIUS, PALETTE.frame),
  ];
}

/** A pad whose centre line runs `from` `to`, on one post. */
export function createPad(from: Vector, to: Vector, width = 30): Prop {
  const [x, y, z] = interpolateVector(from, to, 0.5);
  return () => [
    createCuboid(from, to, PAD_THICKNESS, width, PALETTE.weight),
    ...createPostShapes([x, y - 2, z]),
  ];
}

export function createBench(startX: number, endX: number, z = 0): Prop {
  const y = BENCH_HEIGHT - PAD_THICKNESS / 2;
  return () => [
    createCuboid([startX, y, z], [endX, y, z], PAD_THICKNESS, 28, PALETTE.weight),
    ...createPostShapes([startX + 10, y, z]),
    ...createPostShapes([endX - 10, y, z]),
  ];
}

/** A bench whose length runs from the figure's left to its right. */
export function createCrossBench(x: number, height = BENCH_HEIGHT): Prop {
  const y = height - PAD_THICKNESS / 2;
  return () => [
    createCuboid([x - 15, y, 0], [x + 15, y, 0], PAD_THICKNESS, 80, PALETTE.weight),
    ...[1, -1].flatMap(side =>
      createPath(
        [
          [x - 13, 2.4, 32 * side],
          [x - 8, y, 32 * side],
          [x + 8, y, 32 * side],
          [x + 13, 2.4, 32 * side],
        ],
        TUBE_RADIUS,
        PALETTE.frame,
      ),
    ),
  ];
}

/** A seat under `hip`, with a backrest if `backAngle` is given. */
export function createSeat(hip: Vector, backAngle?: number): Prop {
  const y = hip[1] - PAD_OFFSET;
  const props = [createPad([hip[0] - 14, y, 0], [hip[0] + 22, y, 0], 34)];
  if (backAngle !== undefined) {
    const base = getPolarPoint(hip, backAngle + 90, PAD_OFFSET);
    props.push(createPad(base, getPolarPoint(base, backAngle, 78), 28));
  }
  return (skeleton, phase) => props.flatMap(prop => prop(skeleton, phase));
}

/** A solid block on the floor: a box, a step or a wall. */
export function createBlock(startX: number, endX: number, height: number, width = 60): Prop {
  return () => [
    createCuboid([startX, height / 2, 0], [endX, height / 2, 0], height, width, PALETTE.frame),
  ];
}

export function createWall(startX: number, height = 180): Prop {
  return createBlock(startX, startX + 5, height, 56);
}

/** A static tube through `points`. */
export function createTube(points: Vector[]): Prop {
  return () => createPath(points, TUBE_RADIUS, PALETTE.frame);
}

/** A static tube through `points`, and its mirror image on the figure's left. */
export function createTubePair(points: Vector[]): Prop {
  const mirroredPoints = points.map(point => mirrorVector(point, -1));
  return () =>
    [points, mirroredPoints].flatMap(path => createPath(path, TUBE_RADIUS, PALETTE.frame));
}

/** A cylindrical pad that is centred on `center` and lies along z. */
export function createRoller([x, y, z]: Vector, halfLength = 18): Prop {
  return () => [createRod([x, y, z - halfLength], [x, y, z + halfLength], 5.5, PALETTE.weight)];
}

/** A horizontal bar at x = 0, on brackets from two uprights at `uprightX`. */
export function createHighBar(height: number, uprightX: number): Prop {
  const supports = createTubePair([
    [uprightX, TUBE_RADIUS, 50],
    [uprightX, height, 50],
    [0, height, 50],
  ]);
  return (skeleton, phase) => [
    ...supports(skeleton, phase),
    createRod([0, height, -56], [0, height, 56], 1.8, PALETTE.weight),
  ];
}
