import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import type {Suggestion} from '../../domain/session/suggestions';
import {showToast} from '../../lib/toast';
import {useReportedWrite} from '../store/useReportedWrite';
import {useStoredValue, type StoredValueDefinition} from '../useStoredValue';
import {useWorkoutActions} from '../workouts/useWorkoutActions';

const MAX_DISMISSED_COUNT = 50;
const DISMISSED_IDS: StoredValueDefinition<string[]> = {
  name: 'dismissedSuggestionIds',
  scope: 'user',
  schema: z.array(z.string()),
  defaultValue: [],
};

export interface Suggestions {
  openSuggestions: Suggestion[];
  applySuggestion(suggestion: Suggestion): Promise<void>;
  dismissSuggestion(suggestion: Suggestion): void;
}

export function useSuggestions(suggestions: readonly Suggestion[]): Suggestions {
  const {t} = useTranslation('session');
  const {value: dismissedIds, isLoaded, setValue} = useStoredValue(DISMISSED_IDS);
  const reportWrite = useReportedWrite();
  const {changeWorkouts} = useWorkoutActions();

  return {
    openSuggestions: isLoaded ? suggestions.filter(({id}) => !dismissedIds.includes(id)) : [],
    async applySuggestion({replacement}) {
      const isStored = await changeWorkouts(({data}) =>
        data.workoutTasks.some(({id}) => id === replacement.id)
          ? {workoutTasks: [replacement]}
          : {},
      );
      if (isStored) {
        showToast({message: t('suggestion.applied'), tone: 'success'});
      }
    },
    dismissSuggestion: ({id}) =>
      reportWrite(setValue([...dismissedIds, id].slice(-MAX_DISMISSED_COUNT))),
  };
}
