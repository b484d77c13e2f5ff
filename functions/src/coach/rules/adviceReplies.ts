import {RESET_LOAD_RATIO} from '../../../../src/domain/progression';
import {floorToWeightStep} from '../../../../src/domain/targetStep';
import type {ReplyDraft} from '../coachEngine';
import {findMentionedItem} from './exerciseMentions';
import {askForExercise, findNamedTask, formatDay, type Question} from './question';

const COMMON_EXERCISES = ['Back squat', 'Push-up', 'Deadlift', 'Plank'].map(name => ({name}));
const PROGRESSION_RULE =
  'A target goes up one step after you hit it twice in a row at effort 3 or less. It comes down one step after a session at effort 5, or after two misses in a row.';

function formatList(heading: string, lines: readonly string[]): string {
  return lines.length > 0 ? [heading, ...lines.map(line => `• ${line}`)].join('\n') : '';
}

function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

function formatResults(exerciseId: string, {context}: Question): string {
  const recent = context.recentExercises.find(other => other.exerciseId === exerciseId);
  return formatList('Your recent sessions:', recent?.results ?? []);
}

export function giveFormAdvice({mentions, tasks, catalog}: Question): ReplyDraft {
  const [mention] = mentions;
  if (!mention) {
    const catalogTasks = tasks.filter(({exerciseId}) => catalog.has(exerciseId));
    return askForExercise(
      'Which exercise? Pick one, or name any exercise in the library.',
      catalogTasks.length > 0 ? catalogTasks : COMMON_EXERCISES,
      name => `Form tips for ${name}`,
    );
  }
  // A single word such as "squat" means the user's own variation, unless it is a full name.
  const isShortName =
    mention.words.length === 1 && mention.words[0] !== mention.exercise.name.toLowerCase();
  const plannedId = isShortName ? findMentionedItem(tasks, mention)?.exerciseId : undefined;
  const {name, instructions, formCues, commonMistakes} =
    catalog.get(plannedId ?? '') ?? mention.exercise;
  return {
    text: joinParagraphs(
      `${name}: ${instructions.replaceAll('\n', ' ')}`,
      formatList('Focus on:', formCues),
      formatList('Watch out for:', commonMistakes),
    ),
  };
}

export function explainTarget(question: Question): ReplyDraft {
  const task = findNamedTask(question);
  if (!task) {
    const changedFirst = [...question.tasks.filter(other => other.changeText), ...question.tasks];
    const {choices} = askForExercise('', changedFirst, name => `Explain my ${name} target`);
    return {text: PROGRESSION_RULE, choices};
  }
  return {
    text: joinParagraphs(
      `Your next ${task.name} target is ${task.targetText}. ${task.changeText ?? 'Nothing in your log has moved it yet'}.`,
      formatResults(task.exerciseId, question),
      PROGRESSION_RULE,
    ),
  };
}

export function adviseOnStall(question: Question): ReplyDraft {
  const task = findNamedTask(question);
  const exerciseId = task?.exerciseId ?? question.mentions[0]?.exercise.id;
  const basics =
    'Rest two to three minutes between hard sets, keep a rep or two in reserve, and check that you are sleeping and eating enough.';
  if (!exerciseId) {
    const text = `Stalls are normal. ${basics} Which lift is stuck?`;
    const {choices} = askForExercise(text, question.tasks, name => `My ${name} has stalled`);
    return {text, choices};
  }
  const results = formatResults(exerciseId, question);
  const currentKg = question.catalog.get(exerciseId)?.isAssisted ? 0 : (task?.target.weightKg ?? 0);
  const weightKg = floorToWeightStep(currentKg * RESET_LOAD_RATIO, question.context.unit);
  if (!task || weightKg === 0) {
    const advice = `Stalls are normal. Spread the same work over more, shorter sets for two weeks, then try again. ${basics}`;
    return {text: joinParagraphs(results, advice), choices: task && [`Swap ${task.name}`]};
  }
  const after = {exerciseId, target: {...task.target, weightKg}};
  return {
    text: joinParagraphs(
      results,
      `If ${task.name} hasn't moved for three sessions, take about 10% off and build back up with clean, fast reps. ${basics}`,
    ),
    proposal: {kind: 'tasks', scope: 'always', changes: [{taskId: task.id, after}]},
  };
}

export function reviewLatestWorkout({context: {latestWorkout}}: Question): ReplyDraft {
  if (!latestWorkout) {
    return {text: "You haven't logged a workout lately. Finish one and I'll review it here."};
  }
  return {
    text:
      formatList(`After ${latestWorkout.name}, here is what comes next:`, latestWorkout.review) ||
      `${latestWorkout.name} is logged, and none of its targets need to change.`,
    choices: ['Explain a target', 'A lift has stalled'],
  };
}

export function giveMotivation({context}: Question): ReplyDraft {
  const {doneTaskCount, streakLength, longestStreakLength, recentExercises, today} = context;
  const [session] = context.sessions;
  const [recent] = recentExercises;
  const facts = [
    doneTaskCount > 0
      ? `You've ticked off ${doneTaskCount} ${doneTaskCount === 1 ? 'task' : 'tasks'} so far.`
      : 'Everyone starts at zero, and one task is enough to start a streak.',
    streakLength > 1 && `You're on a ${streakLength}-day streak.`,
    longestStreakLength > Math.max(streakLength, 1) &&
      `Your best streak is ${longestStreakLength} days, so you know you can do it.`,
    recent?.results.length && `Your latest ${recent.name} was on ${recent.results.at(-1)}.`,
  ];
  const nextStep = session
    ? `Next up is ${session.name} ${formatDay(session.date, today)}. Commit to the first exercise only: starting is the hard part.`
    : 'Add one small task to Today and tick it off. Five minutes counts.';
  return {
    text: joinParagraphs(facts.filter(Boolean).join(' '), nextStep),
    choices: session && ['Make it shorter', 'Make it easier'],
  };
}

export function referToGenerator(): ReplyDraft {
  return {
    text: 'For a whole new plan, tap New program at the top of this tab. It builds one from your goals, equipment and days, and you see every session before you accept it.',
  };
}

export function listAbilities(question: Question): ReplyDraft {
  const name = findNamedTask(question)?.name;
  if (name) {
    return {
      text: `What would you like to do with ${name}?`,
      choices: [`Form tips for ${name}`, `Swap ${name}`, `Explain my ${name} target`],
    };
  }
  return {
    text: 'I can help with form, swap exercises, make a session shorter, easier or harder, move a day, explain a target, or get a stalled lift moving. Which is closest?',
    choices: [
      question.mentions[0] ? `Form tips for ${question.mentions[0].exercise.name}` : 'Form tips',
      'Swap an exercise',
      'Make it shorter',
      'Make it easier',
      'Make it harder',
      'Move a day',
      'Explain a target',
      'A lift has stalled',
    ],
  };
}
