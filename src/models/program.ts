import {z} from 'zod/v3';
import {idSchema, nameSchema} from './common';
import {equipmentListSchema, EXPERIENCE_LEVELS} from './exercise';
import {GOAL_TYPES} from './goal';
import {taskTemplateSchema} from './workout';

export const PROGRAM_CATEGORIES = [
  'strength',
  'endurance',
  'weight_loss',
  'hiit',
  'special',
] as const;
export type ProgramCategory = (typeof PROGRAM_CATEGORIES)[number];

export const MAX_PROGRAM_WEEKS = 52;

const taskListSchema = z.array(taskTemplateSchema).min(1).max(40);

export const routineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  description: z.string(),
  goals: z.array(z.enum(GOAL_TYPES)).min(1),
  experience: z.enum(EXPERIENCE_LEVELS),
  coverExerciseId: idSchema,
  tasks: taskListSchema,
});
export type Routine = z.infer<typeof routineSchema>;

export const programSessionSchema = z.object({name: nameSchema, tasks: taskListSchema});
export type ProgramSession = z.infer<typeof programSessionSchema>;

/** `sessions` is one week of training, repeated `weekCount` times. */
export const programBlockSchema = z.object({
  name: nameSchema.optional(),
  weekCount: z.number().int().min(1).max(MAX_PROGRAM_WEEKS),
  sessions: z.array(programSessionSchema).min(1).max(7),
});
export type ProgramBlock = z.infer<typeof programBlockSchema>;

export const programPlanSchema = z.object({blocks: z.array(programBlockSchema).min(1)});
export type ProgramPlan = z.infer<typeof programPlanSchema>;

/** The public description of a program. Its plan is a separate document that may require PRO. */
export const programSchema = z.object({
  id: idSchema,
  title: nameSchema,
  description: z.string(),
  category: z.enum(PROGRAM_CATEGORIES),
  experience: z.enum(EXPERIENCE_LEVELS),
  equipment: equipmentListSchema,
  weeks: z.number().int().min(1).max(MAX_PROGRAM_WEEKS),
  sessionsPerWeek: z.number().int().min(1).max(7),
  sessionMinutes: z.number().int().positive(),
  coverExerciseId: idSchema,
  isPro: z.boolean(),
  /** The uid that a generated program belongs to. */
  generatedFor: idSchema.optional(),
});
export type Program = z.infer<typeof programSchema>;
export type ProgramWithPlan = Program & ProgramPlan;
