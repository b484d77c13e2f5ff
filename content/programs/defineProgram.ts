import {estimateMinutes} from '../../src/domain/duration';
import {createExerciseMap, EQUIPMENT} from '../../src/models/exercise';
import type {ProgramWithPlan} from '../../src/models/program';
import {exercises} from '../exercises';

type DerivedField = 'weeks' | 'sessionsPerWeek' | 'sessionMinutes' | 'equipment';
export type ProgramDefinition = Omit<ProgramWithPlan, DerivedField>;

const SESSION_MINUTES_STEP = 5;

/** Derives the figures that a program advertises from its blocks, so that they cannot disagree. */
export function defineProgram(definition: ProgramDefinition): ProgramWithPlan {
  const exerciseMap = createExerciseMap(exercises);
  const weeklySessions = definition.blocks.flatMap(block =>
    Array.from({length: block.weekCount}, () => block.sessions),
  );
  const sessions = weeklySessions.flat();
  const totalMinutes = sessions.reduce(
    (sum, {tasks}) => sum + estimateMinutes(tasks, exerciseMap),
    0,
  );
  const usedEquipment = sessions
    .flatMap(session => session.tasks)
    .flatMap(task => exerciseMap.get(task.exerciseId)?.equipment ?? []);

  return {
    ...definition,
    weeks: weeklySessions.length,
    sessionsPerWeek: Math.max(...weeklySessions.map(week => week.length)),
    sessionMinutes:
      Math.round(totalMinutes / sessions.length / SESSION_MINUTES_STEP) * SESSION_MINUTES_STEP,
    equipment: EQUIPMENT.filter(item => usedEquipment.includes(item)),
  };
}
