import type {UserBadge} from '../models/badge';
import type {DailyTask} from '../models/dailyTask';
import type {Enrollment} from '../models/enrollment';
import type {CustomExercise} from '../models/exercise';
import type {Goal} from '../models/goal';
import type {NotificationSlot} from '../models/notificationSlot';
import type {Profile} from '../models/profile';
import type {Workout, WorkoutTask} from '../models/workout';
import type {HistorySummary} from './historySummary';

/** The in-memory records of one user. Only `weeks` contains tombstones. */
export interface TrainingData {
  uid: string;
  profile: Profile | null;
  goals: readonly Goal[];
  customExercises: readonly CustomExercise[];
  /**
   * With `workoutTasks`, the user's own workouts, and the sessions of each enrollment that is open
   * or has a task in `weeks`. The sessions of other enrollments are loaded on demand.
   */
  workouts: readonly Workout[];
  workoutTasks: readonly WorkoutTask[];
  enrollments: readonly Enrollment[];
  userBadges: readonly UserBadge[];
  notificationSlots: readonly NotificationSlot[];
  /**
   * Stored daily tasks by the Monday of their week. Every week from `recentStartDate` to the week
   * after the current one is present, empty or not; other weeks are loaded on demand.
   */
  weeks: Readonly<Record<string, readonly DailyTask[]>>;
  /** A Monday at least four weeks before today. */
  recentStartDate: string;
  /** The summary of all tasks before `recentStartDate`. */
  summary: HistorySummary;
}
