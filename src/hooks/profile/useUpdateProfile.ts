import type {Profile} from '../../models/profile';
import {useWriteRecords} from '../store/useWriteRecords';

/** Returns a function that stores `fields` in the profile, and resolves to its success. */
export function useUpdateProfile(): (fields: Partial<Profile>) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return fields =>
    writeRecords(({profile}) => (profile ? {profiles: [{...profile, ...fields}]} : {}));
}
