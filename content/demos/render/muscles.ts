import type {Muscle} from '../../../src/models/exercise';

export type Segment = 'torso' | 'upperArm' | 'forearm' | 'thigh' | 'shin';

/** An oval highlight, mirrored about its segment's front. */
interface Patch {
  muscle: Muscle;
  segment: Segment;
  /** Fractions of the segment's length, from the hip, shoulder, elbow or knee. */
  start: number;
  end: number;
  /** Degrees around the segment: 0 is its front and 180 its back. */
  angle: number;
  halfWidth: number;
  /** The outline's superellipse exponent. Defaults to 2, an ellipse. */
  squareness?: number;
  /** Limits the highlight to one side of a limb. */
  surface?: 'inner' | 'outer';
}

const PATCHES: readonly Patch[] = [
  {
    muscle: 'chest',
    segment: 'torso',
    start: 0.68,
    end: 0.97,
    angle: 38,
    halfWidth: 36,
    squareness: 3.2,
  },
  {muscle: 'abs', segment: 'torso', start: 0.17, end: 0.68, angle: 0, halfWidth: 58, squareness: 3},
  {muscle: 'obliques', segment: 'torso', start: 0.17, end: 0.64, angle: 68, halfWidth: 30},
  {muscle: 'lats', segment: 'torso', start: 0.34, end: 0.88, angle: 116, halfWidth: 34},
  {muscle: 'upper_back', segment: 'torso', start: 0.62, end: 1, angle: 180, halfWidth: 66},
  {muscle: 'traps', segment: 'torso', start: 0.97, end: 1.17, angle: 120, halfWidth: 70},
  {muscle: 'lower_back', segment: 'torso', start: 0.17, end: 0.6, angle: 146, halfWidth: 30},
  {
    muscle: 'glutes',
    segment: 'torso',
    start: -0.21,
    end: 0.14,
    angle: 130,
    halfWidth: 68,
    squareness: 2.6,
  },
  {
    muscle: 'glutes',
    segment: 'thigh',
    start: -0.24,
    end: 0.2,
    angle: 140,
    halfWidth: 90,
    surface: 'outer',
  },
  {muscle: 'shoulders', segment: 'upperArm', start: -0.4, end: 0.28, angle: 90, halfWidth: 150},
  {muscle: 'biceps', segment: 'upperArm', start: 0.28, end: 0.92, angle: 0, halfWidth: 96},
  {muscle: 'triceps', segment: 'upperArm', start: 0.28, end: 0.92, angle: 180, halfWidth: 104},
  {muscle: 'forearms', segment: 'forearm', start: 0.06, end: 0.72, angle: 75, halfWidth: 55},
  {muscle: 'quads', segment: 'thigh', start: 0.28, end: 0.94, angle: 0, halfWidth: 84},
  {muscle: 'hamstrings', segment: 'thigh', start: 0.28, end: 0.92, angle: 180, halfWidth: 96},
  {
    muscle: 'adductors',
    segment: 'thigh',
    start: 0.2,
    end: 0.78,
    angle: 62,
    halfWidth: 46,
    surface: 'inner',
  },
  {muscle: 'hip_flexors', segment: 'thigh', start: -0.06, end: 0.36, angle: 0, halfWidth: 76},
  {muscle: 'calves', segment: 'shin', start: 0.08, end: 0.64, angle: 180, halfWidth: 104},
];

/** Tests a surface point. `angle` is from 0 to 360, and below 180 on the figure's right. */
export type HighlightTest = (fraction: number, angle: number) => boolean;

/** Returns the test for `muscles` on one `segment` of the right (`side` 1) or left (-1) side. */
export function createHighlightTest(
  muscles: readonly Muscle[],
  segment: Segment,
  side: number,
): HighlightTest {
  const patches = PATCHES.filter(
    patch => patch.segment === segment && muscles.includes(patch.muscle),
  );
  return (fraction, angle) =>
    patches.some(patch => {
      const surface = angle < 180 === side > 0 ? 'outer' : 'inner';
      if (patch.surface && patch.surface !== surface) {
        return false;
      }
      const along = (2 * fraction - patch.start - patch.end) / (patch.end - patch.start);
      const around = (Math.min(angle, 360 - angle) - patch.angle) / patch.halfWidth;
      const {squareness = 2} = patch;
      return Math.abs(along) ** squareness + Math.abs(around) ** squareness < 1;
    });
}
