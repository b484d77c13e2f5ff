import type {Profile} from '../../models/profile';
import {useStoreSelector} from './useStoreSelector';

/** For the screens after profile setup. */
export function useProfile(): Profile {
  const profile = useStoreSelector(snapshot => snapshot.profile);
  if (!profile) {
    throw new Error('useProfile was called before profile setup stored a profile');
  }
  return profile;
}
