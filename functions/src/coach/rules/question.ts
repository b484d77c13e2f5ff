import {addDays, countDaysBetween, getWeekday} from '../../../../src/domain/dates';
import type {ContextSession, ContextTask} from '../../../../src/models/coach';
import type {ReplyDraft, ReplyInput} from '../coachEngine';
import {findExerciseMentions, findMentionedItem, type ExerciseMention} from './exerciseMentions';
import {normalizeMessage} from './intents';

export const MAX_CHOICE_COUNT = 6;
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const DAY_PATTERN = /\b(today|tonight|tomorrow|(?:sun|mon|tues|wednes|thurs|fri|satur)day)/g;

export const NO_PLAN_REPLY: ReplyDraft = {
  text: "There's nothing left to do in your plan for the next seven days. Schedule a workout or start a program in the Workouts tab, and I can adjust it for you.",
};

/** A message with the exercises and days that it names. */
export interface Question extends ReplyInput {
  normalizedText: string;
  mentions: ExerciseMention[];
  /** In the order of the message. A weekday is its next occurrence, today included. */
  dates: string[];
  /** The session that the message names by its name or day. */
  namedSession?: ContextSession;
  /** The planned tasks without warm-ups and stretches; those of `namedSession` come first. */
  tasks: ContextTask[];
}

export function parseQuestion(input: ReplyInput): Question {
  const {text, context, catalog} = input;
  const normalizedText = normalizeMessage(text);
  const dates = (normalizedText.match(DAY_PATTERN) ?? []).map(day => parseDay(day, context.today));
  const sessionsByName = context.sessions.filter(({name}) =>
    normalizedText.includes(normalizeMessage(name)),
  );
  const candidates = sessionsByName.length > 0 ? sessionsByName : context.sessions;
  const namedSession = candidates.find(({date}) => date === dates[0]) ?? sessionsByName[0];
  const sessions = new Set([...(namedSession ? [namedSession] : []), ...context.sessions]);
  const tasks = [...sessions].flatMap(session => listWorkTasks(session, input));
  const mentions = findExerciseMentions(text, catalog);
  return {...input, normalizedText, mentions, dates, namedSession, tasks};
}

/** Returns the tasks of `session` that are neither a warm-up nor a stretch. */
export function listWorkTasks(
  session: ContextSession,
  {catalog}: Pick<ReplyInput, 'catalog'>,
): ContextTask[] {
  return session.tasks.filter(
    ({exerciseId}) => !['warmup', 'mobility'].includes(catalog.get(exerciseId)?.category ?? ''),
  );
}

/** Returns the first planned task that the message names. It also finds custom exercises. */
export function findNamedTask(question: Question): ContextTask | undefined {
  const {mentions, normalizedText, context} = question;
  const tasks = [...question.tasks, ...context.sessions.flatMap(session => session.tasks)];
  return (
    mentions.map(mention => findMentionedItem(tasks, mention)).find(Boolean) ??
    tasks.find(({name}) => normalizedText.includes(normalizeMessage(name)))
  );
}

/** Asks which of `tasks` the user means, with one choice per exercise. */
export function askForExercise(
  text: string,
  tasks: readonly {name: string}[],
  formatChoice: (name: string) => string,
): ReplyDraft {
  const names = [...new Set(tasks.map(({name}) => name))].slice(0, MAX_CHOICE_COUNT);
  return names.length > 0 ? {text, choices: names.map(formatChoice)} : NO_PLAN_REPLY;
}

export function formatWeekday(date: string): string {
  return WEEKDAY_NAMES[getWeekday(date)] ?? date;
}

/** Returns "today", "tomorrow" or "on Friday". */
export function formatDay(date: string, today: string): string {
  return ['today', 'tomorrow'][countDaysBetween(today, date)] ?? `on ${formatWeekday(date)}`;
}

function parseDay(day: string, today: string): string {
  const weekday = WEEKDAY_NAMES.findIndex(name => name.toLowerCase() === day);
  return weekday === -1
    ? addDays(today, Number(day === 'tomorrow'))
    : addDays(today, (weekday - getWeekday(today) + 7) % 7);
}
