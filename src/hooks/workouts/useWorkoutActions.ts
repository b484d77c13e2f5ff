import {useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {getEnrollmentChanges} from '../../domain/enrollmentRecords';
import type {TrainingData} from '../../domain/trainingData';
import {
  getWorkoutChanges,
  getWorkoutDeletion,
  type WorkoutContext,
  type WorkoutDraft,
} from '../../domain/workoutRecords';
import type {RecordChanges} from '../../models/collections';
import type {ProgramWithPlan} from '../../models/program';
import {useExercises} from '../catalog/useExercises';
import {useReportedWrite} from '../store/useReportedWrite';
import {useWriteRecords} from '../store/useWriteRecords';
import {useStoreUntouchedTasks} from './useStoreUntouchedTasks';

type CreateChanges = (context: WorkoutContext & {data: TrainingData}) => RecordChanges;

/** Each action resolves to false, after showing an error, if it could not be stored. */
export interface WorkoutActions {
  /** Stores any change to workouts. It first stores the untouched tasks of past days. */
  changeWorkouts(createChanges: CreateChanges): Promise<boolean>;
  saveWorkout(draft: WorkoutDraft): Promise<boolean>;
  deleteWorkout(workoutId: string): Promise<boolean>;
  enrollInProgram(program: ProgramWithPlan, trainingDays: readonly number[]): Promise<boolean>;
}

export function useWorkoutActions(): WorkoutActions {
  const {clock} = useServices();
  const {exerciseMap} = useExercises();
  const reportWrite = useReportedWrite();
  const writeRecords = useWriteRecords();
  const storeUntouchedTasks = useStoreUntouchedTasks();

  return useMemo(() => {
    async function changeWorkouts(createChanges: CreateChanges): Promise<boolean> {
      const isPastStored = await reportWrite(storeUntouchedTasks());
      return (
        isPastStored &&
        writeRecords(data => createChanges({data, exercises: exerciseMap, today: clock.getToday()}))
      );
    }
    return {
      changeWorkouts,
      saveWorkout: draft => changeWorkouts(context => getWorkoutChanges(draft, context)),
      deleteWorkout: workoutId => changeWorkouts(({data}) => getWorkoutDeletion(data, workoutId)),
      enrollInProgram: (program, trainingDays) =>
        changeWorkouts(context => getEnrollmentChanges(program, trainingDays, context)),
    };
  }, [clock, exerciseMap, reportWrite, writeRecords, storeUntouchedTasks]);
}
