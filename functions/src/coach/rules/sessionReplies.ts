import {addDays} from '../../../../src/domain/dates';
import {estimateMinutes} from '../../../../src/domain/duration';
import {isSameTarget} from '../../../../src/domain/progression';
import {applyStep} from '../../../../src/domain/targetStep';
import type {ContextSession, ContextTask} from '../../../../src/models/coach';
import type {Target} from '../../../../src/models/target';
import type {ChangeDraft, ReplyDraft} from '../coachEngine';
import {listMoveDates} from '../validateProposal';
import {
  findNamedTask,
  formatDay,
  formatWeekday,
  listWorkTasks,
  MAX_CHOICE_COUNT,
  NO_PLAN_REPLY,
  type Question,
} from './question';

const DEFAULT_SHORTER_RATIO = 2 / 3;
const MIN_SETS = 2;
const MIN_STEADY_SECONDS = 300;

function getSession({namedSession, context}: Question): ContextSession | undefined {
  return namedSession ?? context.sessions[0];
}

/** Returns the changes from `tasks` to `adjustedTasks`, which lacks the removed ones. */
function listChanges(tasks: ContextTask[], adjustedTasks: ContextTask[]): ChangeDraft[] {
  return tasks.flatMap(({id: taskId, exerciseId, target}) => {
    const adjusted = adjustedTasks.find(({id}) => id === taskId);
    if (!adjusted) {
      return [{taskId}];
    }
    return isSameTarget(adjusted.target, target)
      ? []
      : [{taskId, after: {exerciseId, target: adjusted.target}}];
  });
}

function shortenTarget(target: Target): Target | undefined {
  if (target.sets > MIN_SETS) {
    return {...target, sets: target.sets - 1};
  }
  const {seconds = 0, distanceMeters = 0} = target;
  if (seconds > MIN_STEADY_SECONDS) {
    return {...target, seconds: seconds - 60};
  }
  return distanceMeters > 1000 ? {...target, distanceMeters: distanceMeters - 250} : undefined;
}

/** Takes sets or time from the last exercises first, and then drops them. The first one stays. */
function shortenTasks(
  session: ContextSession,
  question: Question,
  isShortEnough: (tasks: ContextTask[]) => boolean,
): ContextTask[] {
  const workIds = listWorkTasks(session, question).map(({id}) => id);
  let tasks = session.tasks;
  while (!isShortEnough(tasks)) {
    const workTasks = tasks.filter(({id}) => workIds.includes(id));
    const reducible = workTasks.findLast(({target}) => shortenTarget(target));
    const target = reducible && shortenTarget(reducible.target);
    if (target) {
      tasks = tasks.map(task => (task === reducible ? {...task, target} : task));
    } else if (workTasks.length > 1) {
      tasks = tasks.filter(task => task !== workTasks.at(-1));
    } else {
      break;
    }
  }
  return tasks;
}

export function proposeShorterSession(question: Question): ReplyDraft {
  const {normalizedText, catalog, context} = question;
  const session = getSession(question);
  if (!session) {
    return NO_PLAN_REPLY;
  }
  const getMinutes = (tasks: ContextTask[]): number =>
    estimateMinutes(
      tasks.map(task => ({...task, ...task.target})),
      catalog,
    );
  const minutes = getMinutes(session.tasks);
  const statedMinutes = normalizedText.replace('half an hour', '30 min').match(/(\d+).?min/)?.[1];
  const maxMinutes = Number(statedMinutes ?? minutes * DEFAULT_SHORTER_RATIO);
  const tasks = shortenTasks(session, question, other => getMinutes(other) <= maxMinutes);
  const changes = listChanges(session.tasks, tasks);
  const title = `${session.name} ${formatDay(session.date, context.today)}`;
  if (changes.length === 0) {
    return {text: `${title} takes only about ${minutes} min, so I'd leave it as it is.`};
  }
  return {
    text: `This takes ${title} from about ${minutes} min to ${getMinutes(tasks)} min. The warm-up and the first lifts matter most, so I trimmed from the end.`,
    proposal: {kind: 'tasks', scope: 'once', changes},
  };
}

/** Adjusts the named exercise, or else every exercise of the session, by one step. */
export function proposeEffortChange(
  question: Question,
  adjustment: 'increase' | 'decrease',
): ReplyDraft {
  const {catalog, context} = question;
  const session = getSession(question);
  if (!session) {
    return NO_PLAN_REPLY;
  }
  const namedTask = findNamedTask(question);
  const [mention] = question.mentions;
  if (mention && !namedTask) {
    return {
      text: `${mention.exercise.name} isn't in your next seven days. Should I adjust ${session.name} instead?`,
      choices: [adjustment === 'increase' ? 'Make it harder' : 'Make it easier'],
    };
  }
  const tasks = namedTask ? [namedTask] : listWorkTasks(session, question);
  const isHarder = adjustment === 'increase';
  const adjustedTasks = tasks.map(task => {
    const isAssisted = catalog.get(task.exerciseId)?.isAssisted;
    const target = applyStep(task.target, {adjustment, unitSystem: context.unit, isAssisted});
    const sets = !isHarder && target.sets > MIN_SETS ? target.sets - 1 : target.sets;
    return {...task, target: {...target, sets}};
  });
  const changes = listChanges(tasks, adjustedTasks);
  const title = namedTask?.name ?? `${session.name} ${formatDay(session.date, context.today)}`;
  if (changes.length === 0) {
    return {text: `There's nothing in ${title} that I can make ${isHarder ? 'harder' : 'easier'}.`};
  }
  return {
    text: isHarder
      ? `Here is ${title} one step harder. Keep a rep or two in reserve, and rate your effort so that the targets keep following you.`
      : `Here is a lighter take on ${title}. An easy session still counts, and your usual targets come back next time.`,
    proposal: {kind: 'tasks', scope: isHarder ? 'always' : 'once', changes},
  };
}

export function proposeMove(question: Question): ReplyDraft {
  const {context, dates, normalizedText} = question;
  const hasOnlyDestination =
    dates.length === 1 &&
    /\b(to|until|till) (today|tomorrow|\w+day)\b|\binstead\b/.test(normalizedText);
  const session = hasOnlyDestination
    ? (context.sessions.find(({name}) => normalizedText.includes(name.toLowerCase())) ??
      context.sessions[0])
    : question.namedSession;
  if (!session) {
    const choices = context.sessions
      .filter(({canMove}) => canMove)
      .slice(0, MAX_CHOICE_COUNT)
      .map(({name, date}) => `Move ${formatWeekday(date)}'s ${name}`);
    return choices.length > 0 ? {text: 'Which session should move?', choices} : NO_PLAN_REPLY;
  }
  const {groupId, name, date: fromDate} = session;
  const freeDates = listMoveDates(session, context);
  const toDate = hasOnlyDestination ? dates[0] : dates.slice(1).findLast(date => date !== fromDate);
  if (freeDates.length === 0) {
    return {text: `I can't move ${name}: it's already under way, or every other day has it too.`};
  }
  if (!toDate || !freeDates.includes(toDate)) {
    return {
      text: `${toDate ? `${formatWeekday(toDate)} already has a session. ` : ''}Which day suits you for ${name}?`,
      choices: freeDates.map(
        date => `Move ${formatWeekday(fromDate)}'s ${name} to ${formatWeekday(date)}`,
      ),
    };
  }
  const nearbyDates = [addDays(toDate, -1), toDate, addDays(toDate, 1)];
  const hasNearbySession = context.sessions.some(
    other => other !== session && nearbyDates.includes(other.date),
  );
  const sentences = [
    session.isProgram
      ? `This makes ${formatWeekday(toDate)} a training day of your program instead of ${formatWeekday(fromDate)}. If it's a one-off, you can simply miss the day: the session waits for your next one.`
      : `This moves ${name} to ${formatWeekday(toDate)}, just this once.`,
    hasNearbySession && 'It lands close to another session, so go lighter if you are still sore.',
  ];
  return {
    text: sentences.filter(Boolean).join(' '),
    proposal: {kind: 'move', groupId, fromDate, toDate},
  };
}
