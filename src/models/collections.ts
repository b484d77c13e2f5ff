import type {z} from 'zod/v3';
import {userBadgeSchema} from './badge';
import type {RecordInput} from './common';
import {dailyTaskSchema} from './dailyTask';
import {enrollmentSchema} from './enrollment';
import {customExerciseSchema} from './exercise';
import {goalSchema} from './goal';
import {notificationSlotSchema} from './notificationSlot';
import {profileSchema} from './profile';
import {workoutSchema, workoutTaskSchema} from './workout';

/** Every owner-written record type. An entry here and a Firestore rule make a type sync. */
export const collectionSchemas = {
  profiles: profileSchema,
  goals: goalSchema,
  customExercises: customExerciseSchema,
  workouts: workoutSchema,
  workoutTasks: workoutTaskSchema,
  enrollments: enrollmentSchema,
  dailyTasks: dailyTaskSchema,
  userBadges: userBadgeSchema,
  notificationSlots: notificationSlotSchema,
};

export type CollectionName = keyof typeof collectionSchemas;
export type CollectionRecord<C extends CollectionName> = z.infer<(typeof collectionSchemas)[C]>;

/** Whole records to create or replace, by collection. `deleted: true` writes a tombstone. */
export type RecordChanges = {[C in CollectionName]?: readonly RecordInput<CollectionRecord<C>>[]};
