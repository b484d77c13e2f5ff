import {EQUIPMENT, EXPERIENCE_LEVELS, type Exercise} from '../../models/exercise';
import {MIN_SESSION_MINUTES} from '../../models/profile';
import type {ProgramPlan} from '../../models/program';
import {createExerciseSelector, listProgramCandidates} from './exerciseSelection';
import {createPhaseTask, PHASES} from './phases';
import {planSession} from './planSession';
import {blendGoals} from './trainingFocus';
import {createWeeklySplit} from './weeklySplit';

export interface PlannerInput {
  goals: readonly string[];
  experience: string;
  equipment: readonly string[];
  availableDays: readonly number[];
  sessionMinutes: number;
  exercises: readonly Exercise[];
  /** The same input and seed give the same plan. */
  seed: number;
}

/** Returns an eight-week plan whose blocks repeat the same exercises with different numbers. */
export function createProgramPlan(input: PlannerInput): ProgramPlan {
  const {sessionMinutes} = input;
  const days = [...new Set(input.availableDays)];
  const experience = EXPERIENCE_LEVELS.find(level => level === input.experience);
  if (!experience) {
    throw new RangeError(
      `experience must be one of ${EXPERIENCE_LEVELS.join(', ')}, received ${input.experience}`,
    );
  }
  if (days.length < 1 || days.length > 7) {
    throw new RangeError(`availableDays must hold 1 to 7 weekdays, received ${days.length}`);
  }
  if (!(sessionMinutes >= MIN_SESSION_MINUTES)) {
    throw new RangeError(
      `sessionMinutes must be at least ${MIN_SESSION_MINUTES}, received ${sessionMinutes}`,
    );
  }

  const focus = blendGoals(input.goals);
  const equipment = EQUIPMENT.filter(item => input.equipment.includes(item));
  const candidates = listProgramCandidates(input.exercises, equipment, experience);
  const selectExercise = createExerciseSelector(candidates, experience, input.seed);
  const templates = createWeeklySplit(days, focus, experience);
  const kinds = templates.map(({kind}) => kind);
  const finishers = {
    hasCardio: focus.cardioShare > 0 && !kinds.includes('steady'),
    hasStretches: focus.mobilityShare > 0,
  };
  const sessions = templates.map(template => ({
    name: template.name,
    tasks: planSession(template, {focus, experience, sessionMinutes, selectExercise, finishers}),
  }));

  return {
    blocks: PHASES.map(phase => ({
      name: phase.name,
      weekCount: phase.weekCount,
      sessions: sessions.map(({name, tasks}) => ({
        name,
        tasks: tasks.map(task => createPhaseTask(task, phase)),
      })),
    })),
  };
}
