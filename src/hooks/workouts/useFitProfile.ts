import {useMemo} from 'react';
import type {FitProfile} from '../../domain/workouts/profileFit';
import {useProfile} from '../store/useProfile';
import {useStoreSelector} from '../store/useStoreSelector';

export function useFitProfile(): FitProfile {
  const profile = useProfile();
  const goals = useStoreSelector(snapshot => snapshot.goals);
  return useMemo(
    () => ({...profile, goals: goals.filter(({active}) => active).map(({type}) => type)}),
    [profile, goals],
  );
}
