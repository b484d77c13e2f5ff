import {z} from 'zod/v3';
import {idSchema, nameSchema, syncedRecordSchema} from './common';
import {MAX_DISTANCE_METERS, MAX_REPS, MAX_SECONDS, MAX_SETS} from './target';

export const EQUIPMENT = [
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'bench',
  'pullup_bar',
  'cable',
  'machine',
  'cardio_machine',
  'jump_rope',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];
export const equipmentListSchema = z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length);

export const MUSCLES = [
  'chest',
  'shoulders',
  'triceps',
  'biceps',
  'forearms',
  'lats',
  'upper_back',
  'traps',
  'lower_back',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'hip_flexors',
  'calves',
] as const;
export type Muscle = (typeof MUSCLES)[number];
const muscleListSchema = z.array(z.enum(MUSCLES)).max(MUSCLES.length);

export const MOVEMENT_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'hip_extension',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'chest_fly',
  'shoulder_raise',
  'rear_shoulder',
  'shrug',
  'elbow_flexion',
  'elbow_extension',
  'knee_extension',
  'knee_flexion',
  'hip_abduction',
  'hip_adduction',
  'calf_raise',
  'core_flexion',
  'core_stability',
  'core_rotation',
  'back_extension',
  'carry',
  'conditioning',
  'steady_cardio',
  'warmup',
  'stretch',
  'other',
] as const;
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];

export const EXERCISE_CATEGORIES = ['strength', 'core', 'cardio', 'warmup', 'mobility'] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Experience = (typeof EXPERIENCE_LEVELS)[number];

export const METRICS = ['reps', 'time', 'distance'] as const;
export type Metric = (typeof METRICS)[number];

export const MAX_INSTRUCTIONS_LENGTH = 2000;

const exerciseBaseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(EXERCISE_CATEGORIES),
  /** Everything that the exercise requires; empty for bodyweight. */
  equipment: equipmentListSchema,
  /** Primary muscles, the most loaded first. */
  muscles: muscleListSchema,
  movementPattern: z.enum(MOVEMENT_PATTERNS),
  /** One step per line. */
  instructions: z.string().max(MAX_INSTRUCTIONS_LENGTH),
  metric: z.enum(METRICS),
  /** True for a lift with an external load; false for bodyweight, band and cardio exercises. */
  needsWeight: z.boolean(),
  /** True if the logged weight is assistance, so that less is harder. */
  isAssisted: z.boolean().optional(),
  defaultSets: z.number().int().min(1).max(MAX_SETS),
  defaultReps: z.number().int().min(1).max(MAX_REPS).optional(),
  defaultSeconds: z.number().int().min(1).max(MAX_SECONDS).optional(),
  defaultDistanceMeters: z.number().min(1).max(MAX_DISTANCE_METERS).optional(),
});

/** A catalog exercise. */
export const exerciseSchema = exerciseBaseSchema.extend({
  /** An HTTPS image or video, or empty for the bundled demonstration with the exercise's id. */
  mediaUrl: z.union([z.literal(''), z.string().url().startsWith('https://')]),
  secondaryMuscles: muscleListSchema,
  aliases: z.array(nameSchema),
  formCues: z.array(z.string().min(1)),
  commonMistakes: z.array(z.string().min(1)),
  /** The lowest experience level that the planner gives this exercise to. */
  difficulty: z.enum(EXPERIENCE_LEVELS),
  /** True if the target applies to each side. */
  isPerSide: z.boolean().optional(),
});
export type Exercise = z.infer<typeof exerciseSchema> & {isCustom?: boolean};

export const customExerciseSchema = exerciseBaseSchema
  .merge(syncedRecordSchema)
  .extend({importId: idSchema.optional()});
export type CustomExercise = z.infer<typeof customExerciseSchema>;

/** Catalog and custom exercises by id. */
export type ExerciseMap = ReadonlyMap<string, Exercise>;

export function createExerciseMap(exercises: readonly Exercise[]): ExerciseMap {
  return new Map(exercises.map(exercise => [exercise.id, exercise]));
}
