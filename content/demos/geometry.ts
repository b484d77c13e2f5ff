import type {Demo} from './demo';
import {createShapes} from './render/scene';
import {getLimbs} from './rig/interpolatePose';
import type {Limb} from './rig/pose';
import type {Skeleton} from './rig/skeleton';
import {sampleFrames} from './rig/timeline';
import {getDistance, type Vector} from './rig/vector';

const LIMB_NAMES = ['rightArm', 'leftArm', 'rightLeg', 'leftLeg'] as const;
type LimbName = (typeof LIMB_NAMES)[number];

/** Heights in centimetres below which a hand's centre or a toe touches the floor. */
const CONTACT_HEIGHTS = {rightArm: 4.5, leftArm: 4.5, rightLeg: 0.5, leftLeg: 0.5};

function getContactPoint(skeleton: Skeleton, name: LimbName): Vector {
  const limb = skeleton[name];
  return 'toe' in limb ? limb.toe : limb.end;
}

function isSameSceneTarget(a: Limb, b: Limb): boolean {
  return a.kind === 'scene' && b.kind === 'scene' && getDistance(a.target, b.target) < 0.01;
}

/** Returns the largest distance in centimetres by which a limb misses its target in any frame. */
export function getMaxReachError(demo: Demo): number {
  return Math.max(
    ...sampleFrames(demo).flatMap(({skeleton}) =>
      LIMB_NAMES.map(name => skeleton[name].reachError),
    ),
  );
}

/**
 * Returns the largest distance in centimetres that a supporting hand or foot moves between two
 * frames. A limb supports if it touches the floor in both, or if its keyframes share a target.
 */
export function getMaxSlideDistance(demo: Demo): number {
  const frames = sampleFrames(demo);
  const distances = frames.flatMap((frame, index) => {
    const nextFrame = frames[(index + 1) % frames.length] ?? frame;
    const from = demo.keyframes[frame.keyframeIndex];
    const to = demo.keyframes[(frame.keyframeIndex + 1) % demo.keyframes.length];
    return LIMB_NAMES.map(name => {
      const point = getContactPoint(frame.skeleton, name);
      const nextPoint = getContactPoint(nextFrame.skeleton, name);
      const isOnFloor =
        !demo.hasSlidingFeet && Math.max(point[1], nextPoint[1]) < CONTACT_HEIGHTS[name];
      const isHeld = from && to && isSameSceneTarget(getLimbs(from)[name], getLimbs(to)[name]);
      return isOnFloor || isHeld ? getDistance(point, nextPoint) : 0;
    });
  });
  return Math.max(...distances);
}

/** Returns how far in centimetres the figure's or the equipment's surface sinks below the floor. */
export function getMaxFloorPenetration(demo: Demo): number {
  let lowestY = 0;
  for (const shape of sampleFrames(demo).flatMap(frame => createShapes(demo, frame, []))) {
    for (const ring of shape.rings) {
      lowestY = ring.reduce((lowest, point) => (point[1] < lowest ? point[1] : lowest), lowestY);
    }
  }
  return -lowestY;
}
