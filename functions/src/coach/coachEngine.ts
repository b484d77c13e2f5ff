import type {
  ChatMessage,
  CoachContext,
  EngineKind,
  ProgramOptions,
} from '../../../src/models/coach';
import type {Exercise, ExerciseMap} from '../../../src/models/exercise';
import type {ProgramPlan} from '../../../src/models/program';
import type {Target} from '../../../src/models/target';

export interface ReplyInput {
  text: string;
  /** The earlier messages, oldest first. */
  conversation: readonly Pick<ChatMessage, 'role' | 'text'>[];
  context: CoachContext;
  catalog: ExerciseMap;
  /** The only exercises that a proposal may introduce. */
  allowedExercises: readonly Exercise[];
}

export interface ChangeDraft {
  taskId: string;
  /** Absent to remove the task. */
  after?: {exerciseId: string; target: Target};
}

export type ProposalDraft =
  | {kind: 'tasks'; scope: 'once' | 'always'; changes: ChangeDraft[]}
  | {kind: 'move'; groupId: string; fromDate: string; toDate: string};

export interface ReplyDraft {
  text: string;
  choices?: string[];
  proposal?: ProposalDraft;
}

export interface PlanInput {
  options: ProgramOptions;
  allowedExercises: readonly Exercise[];
  /** The plan that the user has rejected. */
  previousPlan?: ProgramPlan;
  seed: number;
}

/** An engine's output is untrusted: the callers validate it before it is stored. */
export interface CoachEngine {
  kind: EngineKind;
  createReply(input: ReplyInput): Promise<ReplyDraft>;
  createPlan(input: PlanInput): Promise<ProgramPlan>;
}
