import {
  getCrossProduct,
  getDirection,
  getPerpendicular,
  movePoint,
  RIGHT,
  toRadians,
  UP,
  type Vector,
} from '../rig/vector';

/** A surface through rings of equal vertex count. Everything in a demo is made of these. */
export interface Shape {
  rings: Vector[][];
  /** 0xRRGGBB, or a function of the fractional ring index and the degrees around the ring. */
  color: number | ((ringIndex: number, angle: number) => number);
  /** True to shade each face evenly, which keeps edges sharp. */
  isFaceted?: boolean;
  /** From 0 to 1. Defaults to 1. */
  opacity?: number;
}

export type Radii = readonly [front: number, back: number, side: number];

const RING_VERTEX_COUNT = 32;
const UNIT_CIRCLE = Array.from({length: RING_VERTEX_COUNT}, (_, index) => {
  const angle = (2 * Math.PI * index) / RING_VERTEX_COUNT;
  return {cosine: Math.cos(angle), sine: Math.sin(angle)};
});
const CAP_ANGLES = [90, 68, 45, 22];

/** Returns an egg-shaped ring that starts in the `front` direction. */
export function createRing(center: Vector, front: Vector, side: Vector, radii: Radii): Vector[] {
  return UNIT_CIRCLE.map(({cosine, sine}) => {
    const frontDistance = cosine * (cosine > 0 ? radii[0] : radii[1]);
    return movePoint(movePoint(center, front, frontDistance), side, sine * radii[2]);
  });
}

function getRingAxes(axis: Vector, sideHint: Vector = RIGHT): [front: Vector, side: Vector] {
  const isParallel = Math.hypot(...getCrossProduct(axis, sideHint)) < 0.01;
  const side = getPerpendicular(isParallel ? UP : sideHint, axis);
  return [getCrossProduct(side, axis), side];
}

/** Returns a surface of revolution through `[distance from origin along axis, radius]` points. */
export function createLathe(
  origin: Vector,
  axis: Vector,
  profile: readonly (readonly [distance: number, radius: number])[],
  color: number,
): Shape {
  const [front, side] = getRingAxes(axis);
  const rings = profile.map(([distance, radius]) =>
    createRing(movePoint(origin, axis, distance), front, side, [radius, radius, radius]),
  );
  return {rings, color};
}

/** Returns a cylinder with round ends. */
export function createRod(from: Vector, to: Vector, radius: number, color: number): Shape {
  const axis = getDirection(from, to);
  const cap = CAP_ANGLES.concat(0).map(
    angle => [radius * Math.sin(toRadians(angle)), radius * Math.cos(toRadians(angle))] as const,
  );
  const startCap = createLathe(
    from,
    axis,
    cap.map(([depth, width]) => [-depth, width]),
    color,
  );
  const endCap = createLathe(to, axis, [...cap].reverse(), color);
  return {rings: [...startCap.rings, ...endCap.rings], color};
}

/** Returns rods that join consecutive `points`. */
export function createPath(points: Vector[], radius: number, color: number): Shape[] {
  return points
    .slice(1)
    .map((point, index) => createRod(points[index] ?? point, point, radius, color));
}

export function createSphere(center: Vector, radius: number, color: number): Shape {
  return createRod(center, movePoint(center, UP, 0.01), radius, color);
}

/** Returns a cylinder with flat ends. */
export function createDisc(
  center: Vector,
  axis: Vector,
  radius: number,
  thickness: number,
  color: number,
): Shape {
  const half = thickness / 2;
  const profile = [
    [-half, 0],
    [-half, radius],
    [half, radius],
    [half, 0],
  ] as const;
  return {...createLathe(center, axis, profile, color), isFaceted: true};
}

/** Returns a cuboid whose centre line runs `from` `to`, with `width` measured along z. */
export function createCuboid(
  from: Vector,
  to: Vector,
  thickness: number,
  width: number,
  color: number,
): Shape {
  const [front, side] = getRingAxes(getDirection(from, to));
  const corners = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ] as const;
  const createRectangle = (center: Vector, scale: number): Vector[] =>
    corners.map(([a, b]) =>
      movePoint(
        movePoint(center, front, (a * scale * thickness) / 2),
        side,
        (b * scale * width) / 2,
      ),
    );
  const rings = [
    createRectangle(from, 0),
    createRectangle(from, 1),
    createRectangle(to, 1),
    createRectangle(to, 0),
  ];
  return {rings, color, isFaceted: true};
}
