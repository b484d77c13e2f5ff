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

/**
 * Every owner-written record type, in write order: a record is stored before the records that make
 * it visible, because a write to several collections is not atomic.
 */
export const collectionSchemas = {
  customExercises: customExerciseSchema,
  workoutTasks: workoutTaskSchema,
  workouts: workoutSchema,
  enrollments: enrollmentSchema,
  goals: goalSchema,
  dailyTasks: dailyTaskSchema,
  userBadges: userBadgeSchema,
  notificationSlots: notificationSlotSchema,
  profiles: profileSchema,
};

export type CollectionName = keyof typeof collectionSchemas;
export type CollectionRecord<C extends CollectionName> = z.infer<(typeof collectionSchemas)[C]>;
export type AnyRecord = CollectionRecord<CollectionName>;

export const COLLECTION_NAMES = Object.keys(collectionSchemas) as CollectionName[];

export interface CollectionEntry {
  collection: CollectionName;
  record: AnyRecord;
}

/** Whole records to create or replace, by collection. `deleted: true` writes a tombstone. */
export type RecordChanges = {[C in CollectionName]?: readonly RecordInput<CollectionRecord<C>>[]};
