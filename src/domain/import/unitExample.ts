import type {ParsedWorkout} from './parsedExport';

export interface UnitExample {
  exerciseName: string;
  weight: number;
}

/** Returns the heaviest set of the latest workout that has weights, for the user to recognise. */
export function findUnitExample(metricWorkouts: readonly ParsedWorkout[]): UnitExample | undefined {
  for (const {exercises} of [...metricWorkouts].reverse()) {
    const [heaviest] = exercises
      .flatMap(({name, setLogs}) =>
        setLogs.map(set => ({exerciseName: name, weight: set.weightKg ?? 0})),
      )
      .sort((a, b) => b.weight - a.weight);
    if (heaviest?.weight) {
      return heaviest;
    }
  }
  return undefined;
}
