import type {Slug} from 'react-native-body-highlighter';
import type {Muscle} from '../../models/exercise';

/** From 0 (not worked) to 1 (most worked). */
export type MuscleIntensities = Partial<Record<Muscle, number>>;

/** Every region of the drawing. It has none for the lats or hip flexors, so they share one. */
const MUSCLES_BY_REGION: Record<Slug, readonly Muscle[]> = {
  abs: ['abs'],
  adductors: ['adductors', 'hip_flexors'],
  biceps: ['biceps'],
  calves: ['calves'],
  chest: ['chest'],
  deltoids: ['shoulders'],
  forearm: ['forearms'],
  gluteal: ['glutes'],
  hamstring: ['hamstrings'],
  'lower-back': ['lower_back'],
  obliques: ['obliques'],
  quadriceps: ['quads'],
  trapezius: ['traps', 'upper_back'],
  triceps: ['triceps'],
  'upper-back': ['lats', 'upper_back'],
  ankles: [],
  feet: [],
  hair: [],
  hands: [],
  head: [],
  knees: [],
  neck: [],
  tibialis: [],
};

/** Returns every region with the highest intensity among its muscles. */
export function getRegionIntensities(
  intensities: MuscleIntensities,
): {slug: Slug; intensity: number}[] {
  return Object.entries(MUSCLES_BY_REGION).map(([slug, muscles]) => ({
    slug: slug as Slug,
    intensity: Math.min(1, Math.max(0, ...muscles.map(muscle => intensities[muscle] ?? 0))),
  }));
}
