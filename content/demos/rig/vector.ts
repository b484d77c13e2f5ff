/** Centimetres: x is forward, y is up from the floor and z is the figure's right. */
export type Vector = readonly [x: number, y: number, z: number];

export const FORWARD: Vector = [1, 0, 0];
export const UP: Vector = [0, 1, 0];
export const RIGHT: Vector = [0, 0, 1];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `origin + direction * distance`. */
export function movePoint(origin: Vector, direction: Vector, distance: number): Vector {
  return [
    origin[0] + direction[0] * distance,
    origin[1] + direction[1] * distance,
    origin[2] + direction[2] * distance,
  ];
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getDistance(a: Vector, b: Vector): number {
  return Math.hypot(...subtractVectors(a, b));
}

/** Returns the unit vector, or the zero vector if `vector` has no length. */
export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (Math.sqrt(getDotProduct(vector, vector)) || 1));
}

export function getDirection(from: Vector, to: Vector): Vector {
  return normalizeVector(subtractVectors(to, from));
}

/** Returns the unit component of `vector` that is perpendicular to the unit vector `axis`. */
export function getPerpendicular(vector: Vector, axis: Vector): Vector {
  return normalizeVector(movePoint(vector, axis, -getDotProduct(vector, axis)));
}

/** Rotates `vector` counterclockwise about the unit vector `axis`. */
export function rotateVector(vector: Vector, axis: Vector, degrees: number): Vector {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  const inPlane = movePoint(scaleVector(vector, cosine), getCrossProduct(axis, vector), sine);
  return movePoint(inPlane, axis, getDotProduct(axis, vector) * (1 - cosine));
}

/** Returns the unit vector at `angle` in the side view (0 forward, 90 up), `spread` towards +z. */
export function getAngleDirection(angle: number, spread = 0): Vector {
  const sagittalLength = Math.cos(toRadians(spread));
  return [
    Math.cos(toRadians(angle)) * sagittalLength,
    Math.sin(toRadians(angle)) * sagittalLength,
    Math.sin(toRadians(spread)),
  ];
}

/** Returns the point `distance` from `origin` at `angle` in the side view. */
export function getPolarPoint(origin: Vector, angle: number, distance: number): Vector {
  return movePoint(origin, getAngleDirection(angle), distance);
}

/** Multiplies z by `side`: 1 for the right side, -1 for the left. */
export function mirrorVector(vector: Vector, side: number): Vector {
  return [vector[0], vector[1], vector[2] * side];
}

export function interpolateNumber(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

export function interpolateVector(from: Vector, to: Vector, progress: number): Vector {
  return movePoint(from, subtractVectors(to, from), progress);
}
