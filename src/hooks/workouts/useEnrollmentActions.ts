import type {Enrollment} from '../../models/enrollment';
import {useWriteRecords} from '../store/useWriteRecords';
import {useToday} from '../useToday';

/** Each action resolves to false, after showing an error, if it could not be stored. */
interface EnrollmentActions {
  pauseProgram(): Promise<boolean>;
  resumeProgram(): Promise<boolean>;
  leaveProgram(): Promise<boolean>;
}

export function useEnrollmentActions(enrollment: Enrollment): EnrollmentActions {
  const writeRecords = useWriteRecords();
  const today = useToday();

  function updateEnrollment(fields: Partial<Enrollment>): Promise<boolean> {
    return writeRecords(() => ({enrollments: [{...enrollment, ...fields}]}));
  }

  return {
    pauseProgram: () => updateEnrollment({state: 'paused'}),
    resumeProgram: () => updateEnrollment({state: 'active', resumeDate: today}),
    leaveProgram: () => updateEnrollment({state: 'abandoned'}),
  };
}
