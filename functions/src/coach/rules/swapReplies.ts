import {
  isWithinExperience,
  sortStandardFirst,
} from '../../../../src/domain/planner/exerciseSelection';
import {getDefaultTarget} from '../../../../src/domain/prescription';
import {findSubstitutes, hasRequiredEquipment} from '../../../../src/domain/substitutes';
import type {ContextTask} from '../../../../src/models/coach';
import type {Equipment, Exercise} from '../../../../src/models/exercise';
import type {ChangeDraft, ReplyDraft} from '../coachEngine';
import {findMentionedItem} from './exerciseMentions';
import {askForExercise, findNamedTask, NO_PLAN_REPLY, type Question} from './question';

const EQUIPMENT_PATTERNS: readonly (readonly [Equipment, RegExp])[] = [
  ['dumbbell', /\b(dumb+ells?|dbs?)\b/],
  ['barbell', /\b(barbells?|rack)\b/],
  ['kettlebell', /\b(kettlebells?|kbs?)\b/],
  ['band', /\bbands?\b/],
  ['bench', /\bbench\b(?! press)/],
  ['pullup_bar', /\bpull.?up bar\b/],
  ['cable', /\bcables?\b/],
  ['machine', /(?<!cable )\bmachines?\b/],
];
const OWNED_CLAUSE =
  /\b(?:(?:only|just) (?:have|has|got)|all i have|nothing but)\b[^.?!]*|\b\w*(?:bell|band|machine|cable)s? only\b|\b(?:only|just) (?:a |some )?(?:dumb|kettle|band)[^.?!]*/;
const MISSING_CLAUSE =
  /(?:\b(?:no|without)|n'?t (?:have|own|got))\b[^.?!,]*|[^.?!,]*\b(?:taken|broken|occupied|busy)\b/;
const NO_EQUIPMENT =
  /\b(no|without( any)?|any) (gym|equipment|weights)\b|\b(bodyweight only|only bodyweight|hotel room|at home)\b/;
const TEMPORARY =
  /\b(today|tonight|tomorrow|this (week|time|session)|taken|busy|occupied|travel\w*|hotel)\b/;
const SEVERAL_DAYS = /\b(week|travel\w*|holiday|vacation|trip|days)\b/;

function listEquipment(clause = ''): Equipment[] {
  return EQUIPMENT_PATTERNS.filter(([, pattern]) => pattern.test(clause)).map(([item]) => item);
}

/** Returns the part of the user's equipment that the message leaves, if it restricts any. */
function findAvailableEquipment({normalizedText, context}: Question): Equipment[] | undefined {
  const ownedItems = listEquipment(normalizedText.match(OWNED_CLAUSE)?.[0]);
  const missingItems = listEquipment(normalizedText.match(MISSING_CLAUSE)?.[0]);
  if (ownedItems.length > 0) {
    return context.equipment.filter(
      item => ownedItems.includes(item) && !missingItems.includes(item),
    );
  }
  if (missingItems.length > 0) {
    return context.equipment.filter(item => !missingItems.includes(item));
  }
  return NO_EQUIPMENT.test(normalizedText) ? [] : undefined;
}

function listSubstitutes(
  exercise: Exercise | undefined,
  equipment: readonly Equipment[],
  excludedIds: readonly string[],
  {allowedExercises, context}: Question,
): Exercise[] {
  // Equally close substitutes keep this order.
  const candidates = sortStandardFirst(allowedExercises);
  return (exercise ? findSubstitutes(exercise, candidates, equipment) : []).filter(
    other => isWithinExperience(other, context.experience) && !excludedIds.includes(other.id),
  );
}

/** Keeps the sets. A heavy lift's low reps would be too few for a lighter exercise. */
function createSwap({id, target}: ContextTask, exercise: Exercise): ChangeDraft {
  const defaultTarget = getDefaultTarget(exercise);
  const sets = Math.min(target.sets, defaultTarget.sets + 1);
  return {taskId: id, after: {exerciseId: exercise.id, target: {...defaultTarget, sets}}};
}

export function proposeSwap(question: Question): ReplyDraft {
  const equipment = findAvailableEquipment(question);
  const task = findNamedTask(question);
  const isSingleSwap = task && (!equipment || !SEVERAL_DAYS.test(question.normalizedText));
  if (isSingleSwap) {
    return swapTask(task, equipment ?? question.context.equipment, question);
  }
  if (equipment) {
    return swapByEquipment(equipment, question);
  }
  const exercise = question.mentions[0]?.exercise;
  const names = listSubstitutes(exercise, question.context.equipment, [], question)
    .slice(0, 3)
    .map(({name}) => name);
  return exercise && names.length > 0
    ? {
        text: `${exercise.name} isn't in your next seven days. Good alternatives: ${names.join(', ')}.`,
      }
    : askForExercise(
        'Which exercise would you like to swap?',
        question.tasks,
        name => `Swap ${name}`,
      );
}

function swapTask(task: ContextTask, equipment: Equipment[], question: Question): ReplyDraft {
  const {context, catalog, mentions, allowedExercises, normalizedText} = question;
  const session = context.sessions.find(({tasks}) => tasks.includes(task));
  const usedIds = session?.tasks.map(({exerciseId}) => exerciseId) ?? [];
  const requested = mentions
    .filter(mention => mention !== mentions.find(other => findMentionedItem([task], other)))
    .find(({exercise}) => !usedIds.includes(exercise.id))?.exercise;
  const substitutes = listSubstitutes(catalog.get(task.exerciseId), equipment, usedIds, question);
  const isAllowed = requested !== undefined && allowedExercises.includes(requested);
  const replacement = isAllowed ? requested : substitutes[0];
  if (!replacement) {
    return {
      text: `I can't find a good replacement for ${task.name} with that equipment. You can pick any exercise from the task's menu in Today.`,
    };
  }
  const isTemporary = TEMPORARY.test(normalizedText);
  const refusal =
    requested && !isAllowed ? `${requested.name} needs equipment that isn't in your profile. ` : '';
  return {
    text: isAllowed
      ? `Sure, here is ${replacement.name} in place of ${task.name}.`
      : `${refusal}${replacement.name} trains the same muscles as ${task.name}, with equipment that you have.`,
    choices: substitutes
      .filter(other => other !== replacement)
      .slice(0, 2)
      .map(({name}) => `Swap ${task.name} for ${name}${isTemporary ? ' this time' : ''}`),
    proposal: {
      kind: 'tasks',
      scope: isTemporary ? 'once' : 'always',
      changes: [createSwap(task, replacement)],
    },
  };
}

function swapByEquipment(equipment: Equipment[], question: Question): ReplyDraft {
  const {context, catalog, namedSession, normalizedText} = question;
  if (/\bnext (week|month)\b/.test(normalizedText)) {
    return {
      text: 'I can change only the next seven days. Tell me what you have when the day comes, and I will swap the rest.',
    };
  }
  const nextSessions = namedSession ? [namedSession] : context.sessions.slice(0, 1);
  const sessions = SEVERAL_DAYS.test(normalizedText) ? context.sessions : nextSessions;
  const changes: ChangeDraft[] = [];
  for (const {tasks} of sessions) {
    const usedIds = tasks.map(({exerciseId}) => exerciseId);
    for (const task of tasks) {
      const exercise = catalog.get(task.exerciseId);
      if (exercise && !hasRequiredEquipment(exercise, equipment)) {
        const [substitute] = listSubstitutes(exercise, equipment, usedIds, question);
        changes.push(substitute ? createSwap(task, substitute) : {taskId: task.id});
        usedIds.push(substitute?.id ?? task.exerciseId);
      }
    }
  }
  if (changes.length === 0) {
    const text = `You can do ${sessions.length > 1 ? 'everything this week' : sessions[0]?.name} with what you have, so nothing needs to change.`;
    return sessions.length > 0 ? {text} : NO_PLAN_REPLY;
  }
  return {
    text: 'These train the same muscles with what you have. Your usual plan comes back afterwards.',
    proposal: {kind: 'tasks', scope: 'once', changes},
  };
}
