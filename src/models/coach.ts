import {z} from 'zod/v3';
import {dateSchema, epochMsSchema, idSchema, nameSchema} from './common';
import {equipmentListSchema, EXPERIENCE_LEVELS} from './exercise';
import {GOAL_TYPES} from './goal';
import {profileSchema, UNIT_SYSTEMS} from './profile';
import {programPlanSchema, programSchema} from './program';
import {MAX_REST_SECONDS, targetSchema} from './target';

export const MAX_MESSAGE_LENGTH = 2000;
export const DAILY_MESSAGE_LIMIT = 50;
export const DAILY_GENERATION_LIMIT = 5;
/** The coach sees and changes the plan for this many days, starting today. */
export const PLAN_DAY_COUNT = 7;
export const MAX_CONTEXT_SESSIONS = 14;
export const MAX_CONTEXT_TASKS = 30;
export const MAX_CONTEXT_LINE_LENGTH = 400;

export const engineKindSchema = z.enum(['rules', 'language_model']);
export type EngineKind = z.infer<typeof engineKindSchema>;

const goalListSchema = z.array(z.enum(GOAL_TYPES)).max(GOAL_TYPES.length);
/** Display text that the app has formatted in the user's units. */
const lineSchema = z.string().max(MAX_CONTEXT_LINE_LENGTH);
const countSchema = z.number().int().nonnegative();

const taskStateSchema = z.object({exerciseId: idSchema, name: nameSchema, target: targetSchema});
export type TaskState = z.infer<typeof taskStateSchema>;

const contextTaskSchema = taskStateSchema.extend({
  id: idSchema,
  restSeconds: z.number().int().min(0).max(MAX_REST_SECONDS).optional(),
  targetText: lineSchema,
  /** Why the target differs from the last session's. */
  changeText: lineSchema.optional(),
});
export type ContextTask = z.infer<typeof contextTaskSchema>;

const contextSessionSchema = z.object({
  groupId: z.string().min(1).max(256),
  date: dateSchema,
  name: nameSchema,
  isProgram: z.boolean(),
  canMove: z.boolean(),
  /** Only the tasks that have not been started. */
  tasks: z.array(contextTaskSchema).min(1).max(MAX_CONTEXT_TASKS),
});
export type ContextSession = z.infer<typeof contextSessionSchema>;

/** Everything that the coach learns about the user. It has no field for health data. */
export const coachContextSchema = z.object({
  today: dateSchema,
  unit: z.enum(UNIT_SYSTEMS),
  experience: z.enum(EXPERIENCE_LEVELS),
  equipment: equipmentListSchema,
  goals: goalListSchema,
  sessions: z.array(contextSessionSchema).max(MAX_CONTEXT_SESSIONS),
  /** The latest exercise first; its results oldest first. */
  recentExercises: z
    .array(z.object({exerciseId: idSchema, name: nameSchema, results: z.array(lineSchema).max(4)}))
    .max(MAX_CONTEXT_TASKS),
  latestWorkout: z
    .object({
      name: nameSchema,
      date: dateSchema,
      review: z.array(lineSchema).max(MAX_CONTEXT_TASKS),
    })
    .optional(),
  streakLength: countSchema,
  longestStreakLength: countSchema,
  doneTaskCount: countSchema,
});
export type CoachContext = z.infer<typeof coachContextSchema>;

const taskChangeSchema = z.object({
  taskId: idSchema,
  date: dateSchema,
  before: taskStateSchema,
  /** Absent if the task is removed. */
  after: taskStateSchema.optional(),
});
export type TaskChange = z.infer<typeof taskChangeSchema>;

const tasksProposalSchema = z.object({
  kind: z.literal('tasks'),
  /** `once` changes the tasks of their dates; `always` changes their workouts. */
  scope: z.enum(['once', 'always']),
  changes: z.array(taskChangeSchema).min(1),
});
export type TasksProposal = z.infer<typeof tasksProposalSchema>;

const moveProposalSchema = z.object({
  kind: z.literal('move'),
  /** `once` moves one session of a workout; `always` changes a training day of a program. */
  scope: z.enum(['once', 'always']),
  groupId: contextSessionSchema.shape.groupId,
  name: nameSchema,
  fromDate: dateSchema,
  toDate: dateSchema,
});
export type MoveProposal = z.infer<typeof moveProposalSchema>;

const proposalSchema = z.discriminatedUnion('kind', [tasksProposalSchema, moveProposalSchema]);
export type Proposal = z.infer<typeof proposalSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  createdAt: epochMsSchema,
  engine: engineKindSchema.optional(),
  /** Messages that the user can send with one tap. */
  choices: z.array(z.string()).optional(),
  proposal: proposalSchema.optional(),
  proposalStatus: z.enum(['pending', 'applied', 'dismissed']).optional(),
  isReported: z.boolean().optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatMessageUpdate = Pick<ChatMessage, 'proposalStatus' | 'isReported'>;

export const coachStatusSchema = z.object({
  engine: engineKindSchema,
  remainingMessageCount: countSchema,
  remainingGenerationCount: countSchema,
});
export type CoachStatus = z.infer<typeof coachStatusSchema>;

export const coachRequestSchema = z.object({
  /** A repeated id returns the stored reply. */
  messageId: z.string().uuid(),
  text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  context: coachContextSchema,
  /** The server passes a message to a language model only if this names it. */
  consentedEngine: engineKindSchema,
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

export const coachResponseSchema = z.object({
  /** The user's message and the reply. */
  messages: z.array(chatMessageSchema),
  status: coachStatusSchema,
});
export type CoachResponse = z.infer<typeof coachResponseSchema>;

export const programOptionsSchema = profileSchema
  .pick({experience: true, equipment: true, sessionMinutes: true})
  .extend({
    goals: goalListSchema.min(1),
    availableDays: profileSchema.shape.availableDays
      .min(1)
      .refine(days => new Set(days).size === days.length),
  });
export type ProgramOptions = z.infer<typeof programOptionsSchema>;

export const generationRequestSchema = z.object({
  /** A repeated id returns the stored program. */
  programId: z.string().uuid(),
  /** The program that the new one must differ from. */
  previousProgramId: z.string().uuid().optional(),
  options: programOptionsSchema,
});
export type GenerationRequest = z.infer<typeof generationRequestSchema>;

export const generatedProgramSchema = programSchema.merge(programPlanSchema);

export const generationResponseSchema = z.object({
  program: generatedProgramSchema,
  status: coachStatusSchema,
});
export type GenerationResponse = z.infer<typeof generationResponseSchema>;
