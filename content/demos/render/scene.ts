import type {Muscle} from '../../../src/models/exercise';
import type {Demo} from '../demo';
import type {Frame} from '../rig/timeline';
import type {Vector} from '../rig/vector';
import {CAMERAS, createProjection} from './camera';
import {createFigure} from './figure';
import {PALETTE} from './palette';
import {createRing, type Shape} from './shapes';

const SHADOW_OPACITY = 0.2;
/** Only what is below this height, in centimetres, widens the floor shadow. */
const SHADOW_CASTER_HEIGHT = 30;
const SHADOW_MARGIN = 9;

export interface Bounds {
  min: Vector;
  max: Vector;
}

export function getBounds(points: Vector[]): Bounds {
  const min: [number, number, number] = [Infinity, Infinity, Infinity];
  const max: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  for (const point of points) {
    for (const axis of [0, 1, 2] as const) {
      min[axis] = Math.min(min[axis], point[axis]);
      max[axis] = Math.max(max[axis], point[axis]);
    }
  }
  return {min, max};
}

export function getPoints(shapes: Shape[]): Vector[] {
  return shapes.flatMap(shape => shape.rings.flat());
}

/** Returns the figure and equipment of one frame in scene coordinates. */
export function createShapes(demo: Demo, frame: Frame, muscles: readonly Muscle[]): Shape[] {
  return [
    ...createFigure(frame.skeleton, muscles, demo.camera ?? CAMERAS.angled),
    ...(demo.props ?? []).flatMap(prop => prop(frame.skeleton, frame.phase)),
  ];
}

function createShadow(shapes: Shape[]): Shape {
  const points = getPoints(shapes);
  const casterHeight = getBounds(points).min[1] + SHADOW_CASTER_HEIGHT;
  const {min, max} = getBounds(points.filter(point => point[1] < casterHeight));
  const center: Vector = [(min[0] + max[0]) / 2, 0, (min[2] + max[2]) / 2];
  const radiusX = (max[0] - min[0]) / 2 + SHADOW_MARGIN;
  const radiusZ = (max[2] - min[2]) / 2 + SHADOW_MARGIN;
  const outline = createRing(center, [1, 0, 0], [0, 0, 1], [radiusX, radiusX, radiusZ]);
  return {
    rings: [outline.map(() => center), outline],
    color: PALETTE.shadow,
    opacity: SHADOW_OPACITY,
  };
}

/** Returns the camera-space shapes of each of `frames`, all over one static floor shadow. */
export function createScenes(demo: Demo, frames: Frame[], muscles: readonly Muscle[]): Shape[][] {
  const projectPoint = createProjection(demo.camera ?? CAMERAS.angled);
  const scenes = frames.map(frame => createShapes(demo, frame, muscles));
  const shadow = createShadow(scenes.flat());
  return scenes.map(shapes =>
    [...shapes, shadow].map(shape => ({
      ...shape,
      rings: shape.rings.map(ring => ring.map(projectPoint)),
    })),
  );
}
