import {estimateMinutes} from '../../../src/domain/duration';
import type {ProgramOptions} from '../../../src/models/coach';
import {EQUIPMENT, type ExerciseMap} from '../../../src/models/exercise';
import type {GoalType} from '../../../src/models/goal';
import type {Program, ProgramCategory, ProgramPlan} from '../../../src/models/program';
import {countWeeks} from './validatePlan';

const GOAL_DESCRIPTIONS: Record<GoalType, {name: string; category: ProgramCategory}> = {
  strength: {name: 'strength', category: 'strength'},
  muscle: {name: 'muscle', category: 'strength'},
  endurance: {name: 'endurance', category: 'endurance'},
  cardio: {name: 'cardio', category: 'endurance'},
  weight_loss: {name: 'weight loss', category: 'weight_loss'},
  mobility: {name: 'mobility', category: 'special'},
};
const MAX_TITLE_GOAL_COUNT = 2;

/** Returns the title and figures of `plan`. They are derived from it, whichever engine wrote it. */
export function describeProgram(
  plan: ProgramPlan,
  {goals, experience, availableDays}: ProgramOptions,
  catalog: ExerciseMap,
): Omit<Program, 'id' | 'generatedFor'> {
  const descriptions = goals.map(goal => GOAL_DESCRIPTIONS[goal]);
  const goalText = new Intl.ListFormat('en-GB').format(descriptions.map(({name}) => name));
  const sessions = plan.blocks.flatMap(block => block.sessions);
  const exercises = sessions
    .flatMap(session => session.tasks)
    .flatMap(task => catalog.get(task.exerciseId) ?? []);
  const coverExercise = exercises.find(({category}) => category !== 'warmup') ?? exercises[0];
  return {
    title: `Your ${goals.length > MAX_TITLE_GOAL_COUNT ? 'all-round' : goalText} program`,
    description: `Built for ${goalText}, around your equipment and your week.`,
    category: descriptions[0]?.category ?? 'special',
    experience,
    equipment: EQUIPMENT.filter(item => exercises.some(({equipment}) => equipment.includes(item))),
    weeks: countWeeks(plan),
    sessionsPerWeek: availableDays.length,
    sessionMinutes: Math.max(...sessions.map(({tasks}) => estimateMinutes(tasks, catalog))),
    coverExerciseId: coverExercise?.id ?? '',
    isPro: true,
  };
}
