import type {Exercise, Experience} from '../../models/exercise';
import {estimateTaskSeconds} from '../duration';
import type {SelectExercise} from './exerciseSelection';
import {
  createPhaseTask,
  isWeightedLift,
  PHASES,
  scaleDefaultAmount,
  type PlannedTask,
} from './phases';
import type {SessionTemplate} from './sessionTemplates';
import type {TrainingFocus} from './trainingFocus';

const MAIN_LIFT_COUNT = 2;
/** These get all of their sets before a further exercise is added. */
const ESSENTIAL_EXERCISE_COUNT = 4;
const MIN_SETS = 2;
const MIN_FINISHER_SESSION_MINUTES = 30;
const COMPOUND_PATTERN = /squat|hinge|lunge|hip_extension|push|pull/;

const VOLUME_BY_EXPERIENCE = {
  beginner: {mainSets: 3, accessorySets: 2, exerciseCount: 7, amountFactor: 1, cardioMinutes: 35},
  intermediate: {
    mainSets: 4,
    accessorySets: 3,
    exerciseCount: 8,
    amountFactor: 1.25,
    cardioMinutes: 45,
  },
  advanced: {mainSets: 5, accessorySets: 3, exerciseCount: 8, amountFactor: 1.5, cardioMinutes: 60},
};

export interface SessionSettings {
  focus: TrainingFocus;
  experience: Experience;
  sessionMinutes: number;
  selectExercise: SelectExercise;
  /** The work that ends a lifting session, for a goal that has no day of its own. */
  finishers: {hasCardio: boolean; hasStretches: boolean};
}

/** Returns the tasks of one session. They fit `sessionMinutes` in every phase. */
export function planSession(template: SessionTemplate, settings: SessionSettings): PlannedTask[] {
  const warmUp = planWarmUp(settings);
  const finisher = planFinisher(template, settings);
  const budgetSeconds = settings.sessionMinutes * 60 - sumSeconds([...warmUp, ...finisher]);
  const work =
    template.kind === 'steady'
      ? planSteadyCardio(budgetSeconds, settings)
      : fitToBudget(planExercises(template, settings), budgetSeconds);
  return [...warmUp, ...work, ...finisher];
}

function planWarmUp({selectExercise, sessionMinutes}: SessionSettings): PlannedTask[] {
  const tasks: PlannedTask[] = [];
  while (tasks.length < (sessionMinutes < 25 ? 1 : 2)) {
    const exercise = selectExercise('warmup', {excluded: tasks.map(task => task.exercise)});
    if (!exercise) {
      break;
    }
    const {reps, seconds = 0} = scaleDefaultAmount(exercise, 1);
    const maxSeconds = Math.ceil(sessionMinutes / 15) * 60;
    const amount = reps === undefined ? {seconds: Math.min(seconds, maxSeconds)} : {reps};
    tasks.push({exercise, template: {sets: 1, ...amount}});
  }
  return tasks;
}

function planFinisher({kind}: SessionTemplate, settings: SessionSettings): PlannedTask[] {
  const {finishers, sessionMinutes, selectExercise} = settings;
  const tasks: PlannedTask[] = [];
  const hasTime = sessionMinutes >= MIN_FINISHER_SESSION_MINUTES;
  if (kind === 'intervals' && hasTime) {
    tasks.push(...planSteadyCardio(Math.min(sessionMinutes * 15, 900), settings));
  }
  if (kind === 'lifting' && finishers.hasCardio && hasTime) {
    tasks.push(...planSteadyCardio(sessionMinutes * 15, settings));
  }
  const needsStretch = kind === 'lifting' ? finishers.hasStretches : kind !== 'mobility';
  const stretchCount = needsStretch ? Math.min(Math.floor(sessionMinutes / 15), 3) : 0;
  for (let index = 0; index < stretchCount; index++) {
    const exercise = selectExercise('stretch', {excluded: tasks.map(task => task.exercise)});
    if (exercise) {
      tasks.push({exercise, template: {sets: 1, ...scaleDefaultAmount(exercise, 1)}});
    }
  }
  return tasks;
}

function planSteadyCardio(budgetSeconds: number, settings: SessionSettings): PlannedTask[] {
  const exercise = settings.selectExercise('steady_cardio', {excluded: []});
  const {cardioMinutes} = VOLUME_BY_EXPERIENCE[settings.experience];
  const seconds = Math.min(Math.floor(budgetSeconds / 60), cardioMinutes) * 60;
  // Automatic steps of 10% would soon outgrow the session; the blocks add the time instead.
  return exercise ? [{exercise, template: {sets: 1, seconds, autoAdjust: false}}] : [];
}

function planExercises(
  {kind, patterns}: SessionTemplate,
  settings: SessionSettings,
): PlannedTask[] {
  const tasks: PlannedTask[] = [];
  for (const pattern of patterns) {
    const isMain = kind === 'lifting' && tasks.length < MAIN_LIFT_COUNT;
    const exercise = settings.selectExercise(pattern, {
      excluded: tasks.map(task => task.exercise),
      prefersBarbell: isMain && (settings.focus.mainReps < 8 || settings.experience !== 'beginner'),
    });
    if (exercise) {
      tasks.push({exercise, template: prescribeExercise(exercise, isMain, settings)});
    }
  }
  const {exerciseCount} = VOLUME_BY_EXPERIENCE[settings.experience];
  return kind === 'lifting' ? tasks.slice(0, exerciseCount) : tasks;
}

function prescribeExercise(
  exercise: Exercise,
  isMain: boolean,
  {focus, experience, sessionMinutes}: SessionSettings,
): PlannedTask['template'] {
  const {mainSets, accessorySets, amountFactor} = VOLUME_BY_EXPERIENCE[experience];
  const {movementPattern, category, equipment, defaultReps = 10} = exercise;
  const isCompound = COMPOUND_PATTERN.test(movementPattern);
  const maxRestSeconds = Math.max(Math.floor(sessionMinutes / 5) * 15, 30);
  if (category === 'mobility') {
    return {sets: accessorySets, ...scaleDefaultAmount(exercise, 1.25), restSeconds: 15};
  }
  if (category === 'cardio') {
    return {sets: mainSets, ...scaleDefaultAmount(exercise, 1), restSeconds: 30};
  }
  // Heavy hinges take the longest to recover from, so they get no extra sets.
  const compoundSets = isMain && movementPattern !== 'hinge' ? mainSets : 3;
  const sets = isCompound ? compoundSets : accessorySets;
  if (!isWeightedLift(exercise)) {
    const restSeconds = Math.min(isCompound ? 75 : 45, maxRestSeconds);
    return {sets, ...scaleDefaultAmount(exercise, amountFactor), restSeconds};
  }
  // Sets of under 8 reps need a barbell and at least two minutes of rest.
  const isHeavy = isMain && equipment.includes('barbell') && maxRestSeconds >= 120;
  const mainReps = isHeavy ? focus.mainReps : Math.max(focus.mainReps, 8);
  const compoundReps = isMain ? mainReps : Math.max(focus.mainReps, Math.min(defaultReps, 10), 6);
  const restSeconds = Math.min(focus.mainRestSeconds, isHeavy ? 180 : isMain ? 120 : 90);
  return {
    sets,
    reps: isCompound ? compoundReps : defaultReps,
    restSeconds: Math.min(isCompound ? restSeconds : 60, maxRestSeconds),
  };
}

/** Covers the essential exercises first, then gives them their sets, then adds the others. */
function fitToBudget(tasks: readonly PlannedTask[], budgetSeconds: number): PlannedTask[] {
  const essentialTasks = tasks.slice(0, ESSENTIAL_EXERCISE_COUNT);
  const fittedTasks = new Map<PlannedTask, PlannedTask>();

  function trySets(task: PlannedTask, sets: number): void {
    const resized = {
      ...task,
      template: {...task.template, sets: Math.min(sets, task.template.sets)},
    };
    if (sumSeconds([...new Map(fittedTasks).set(task, resized).values()]) <= budgetSeconds) {
      fittedTasks.set(task, resized);
    }
  }

  for (const group of [essentialTasks, ...tasks.slice(essentialTasks.length).map(task => [task])]) {
    const maxSets = Math.max(...group.map(task => task.template.sets));
    for (let sets = MIN_SETS; sets <= maxSets; sets++) {
      group.forEach(task => trySets(task, sets));
    }
  }
  return tasks.flatMap(task => fittedTasks.get(task) ?? []);
}

/** Returns the length of `tasks` in their longest phase. */
function sumSeconds(tasks: readonly PlannedTask[]): number {
  const phaseSeconds = PHASES.map(phase =>
    tasks.reduce(
      (sum, task) => sum + estimateTaskSeconds(createPhaseTask(task, phase), task.exercise),
      0,
    ),
  );
  return Math.max(...phaseSeconds);
}
