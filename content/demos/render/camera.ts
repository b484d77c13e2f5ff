import {RIGHT, rotateVector, UP, FORWARD, getDotProduct, type Vector} from '../rig/vector';

/** An orthographic view. Yaw 0 faces the figure's right side and yaw 90 its front. */
export interface Camera {
  yaw: number;
  pitch: number;
}

export const CAMERAS = {
  side: {yaw: 6, pitch: 5},
  nearSide: {yaw: 12, pitch: 6},
  rearSide: {yaw: -12, pitch: 6},
  angled: {yaw: 24, pitch: 8},
  diagonal: {yaw: 52, pitch: 8},
  front: {yaw: 82, pitch: 6},
  rearAngled: {yaw: -24, pitch: 8},
  rear: {yaw: -58, pitch: 8},
} as const satisfies Record<string, Camera>;

/** Returns a function from scene coordinates to `[right, up, towards the viewer]`. */
export function createProjection({yaw, pitch}: Camera): (point: Vector) => Vector {
  const right = rotateVector(FORWARD, UP, yaw);
  const up = rotateVector(UP, right, -pitch);
  const near = rotateVector(rotateVector(RIGHT, UP, yaw), right, -pitch);
  return point => [
    getDotProduct(point, right),
    getDotProduct(point, up),
    getDotProduct(point, near),
  ];
}
