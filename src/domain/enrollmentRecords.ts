import type {RecordChanges} from '../models/collections';
import type {Enrollment} from '../models/enrollment';
import type {ProgramWithPlan} from '../models/program';
import {createTimeOrderedId} from './ids';
import {createSessionWorkoutId} from './sessionWorkoutIds';
import type {TrainingData} from './trainingData';
import {getWorkoutChanges, type WorkoutChanges, type WorkoutContext} from './workoutRecords';

interface EnrollmentContext extends WorkoutContext {
  data: TrainingData;
}

/** Returns the enrollments that are active or paused. */
export function getOpenEnrollments(enrollments: readonly Enrollment[]): Enrollment[] {
  return enrollments.filter(({state}) => state === 'active' || state === 'paused');
}

/**
 * Returns the open enrollments other than the newest, which two offline devices can produce. The
 * order uses only immutable fields, so every device selects the same ones.
 */
export function getSupersededEnrollments(enrollments: readonly Enrollment[]): Enrollment[] {
  const getSortKey = ({startDate, id}: Enrollment): string => `${startDate}/${id}`;
  return getOpenEnrollments(enrollments)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .slice(0, -1);
}

/**
 * Returns the records that start `program` today and leave any open enrollment. The sessions are
 * copied into the user's workouts, so that the enrollment needs no catalog or entitlement later.
 */
export function getEnrollmentChanges(
  program: ProgramWithPlan,
  trainingDays: readonly number[],
  context: EnrollmentContext,
): RecordChanges {
  const source = program.generatedFor ? 'ai' : 'program';
  const enrollmentId = createTimeOrderedId();
  const sessionChanges: WorkoutChanges[] = [];
  const workoutIndexes: number[] = [];
  for (const {sessions, weekCount} of program.blocks) {
    const firstIndex = sessionChanges.length;
    const drafts = sessions.map((session, index) => {
      const id = createSessionWorkoutId(enrollmentId, firstIndex + index);
      return {...session, id, source, programId: program.id} as const;
    });
    sessionChanges.push(...drafts.map(draft => getWorkoutChanges(draft, context)));
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
      workoutIndexes.push(...sessions.map((_, index) => firstIndex + index));
    }
  }
  return {
    workouts: sessionChanges.flatMap(changes => changes.workouts),
    workoutTasks: sessionChanges.flatMap(changes => changes.workoutTasks),
    enrollments: [
      ...getOpenEnrollments(context.data.enrollments).map(enrollment => ({
        ...enrollment,
        state: 'abandoned' as const,
      })),
      {
        id: enrollmentId,
        programId: program.id,
        title: program.title,
        state: 'active',
        startDate: context.today,
        trainingDays: [...trainingDays],
        sessionsPerWeek: program.sessionsPerWeek,
        workoutIndexes,
      },
    ],
  };
}
