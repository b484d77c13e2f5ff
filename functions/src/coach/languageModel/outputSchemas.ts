import {z} from 'zod/v3';
import {MAX_MESSAGE_LENGTH} from '../../../../src/models/coach';
import {targetSchema} from '../../../../src/models/target';

export const replyOutputSchema = z.object({
  text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  proposal: z
    .discriminatedUnion('kind', [
      z.object({
        kind: z.literal('tasks'),
        scope: z.enum(['once', 'always']),
        changes: z.array(
          z.object({
            taskId: z.string(),
            after: z.object({exerciseId: z.string(), target: targetSchema}).optional(),
          }),
        ),
      }),
      z.object({
        kind: z.literal('move'),
        groupId: z.string(),
        fromDate: z.string(),
        toDate: z.string(),
      }),
    ])
    .optional(),
});

const STRING = {type: 'string'};
const INTEGER = {type: 'integer'};
const NULL = {type: 'null'};
const NULLABLE_INTEGER = {type: ['integer', 'null']};
const NULLABLE_NUMBER = {type: ['number', 'null']};
const TARGET_PROPERTIES = {
  sets: INTEGER,
  reps: NULLABLE_INTEGER,
  seconds: NULLABLE_INTEGER,
  distanceMeters: NULLABLE_INTEGER,
};

/** Strict mode requires every property to be listed as required. */
function describeObject(properties: Record<string, object>): object {
  const required = Object.keys(properties);
  return {type: 'object', properties, required, additionalProperties: false};
}

function describeList(properties: Record<string, object>): object {
  return {type: 'array', items: describeObject(properties)};
}

function describeEnum(values: readonly string[]): object {
  return {type: 'string', enum: [...new Set(values)]};
}

export function createReplyJsonSchema(exerciseIds: readonly string[]): object {
  const after = describeObject({
    exerciseId: describeEnum(exerciseIds),
    target: describeObject({...TARGET_PROPERTIES, weightKg: NULLABLE_NUMBER}),
  });
  const tasksProposal = describeObject({
    kind: describeEnum(['tasks']),
    scope: describeEnum(['once', 'always']),
    changes: describeList({taskId: STRING, after: {anyOf: [after, NULL]}}),
  });
  const moveProposal = describeObject({
    kind: describeEnum(['move']),
    groupId: STRING,
    fromDate: STRING,
    toDate: STRING,
  });
  return describeObject({text: STRING, proposal: {anyOf: [tasksProposal, moveProposal, NULL]}});
}

export function createPlanJsonSchema(exerciseIds: readonly string[]): object {
  const tasks = describeList({
    exerciseId: describeEnum(exerciseIds),
    ...TARGET_PROPERTIES,
    restSeconds: NULLABLE_INTEGER,
    loadFactor: NULLABLE_NUMBER,
  });
  const sessions = describeList({name: STRING, tasks});
  return describeObject({blocks: describeList({name: STRING, weekCount: INTEGER, sessions})});
}
