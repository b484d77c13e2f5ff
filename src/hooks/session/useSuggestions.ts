import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import type {Suggestion} from '../../domain/session/suggestions';
import {createWorkoutDraft, getWorkoutChanges} from '../../domain/workoutRecords';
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
      const isStored = await changeWorkouts(context => {
        const workout = context.data.workouts.find(({id}) => id === replacement.workoutId);
        if (!workout) {
          return {};
        }
        const draft = createWorkoutDraft(context.data, workout);
        return getWorkoutChanges(
          {
            ...draft,
            tasks: draft.tasks.map(task => (task.id === replacement.id ? replacement : task)),
          },
          context,
        );
      });
      if (isStored) {
        showToast({message: t('suggestion.applied'), tone: 'success'});
      }
    },
    dismissSuggestion: ({id}) =>
      reportWrite(setValue([...dismissedIds, id].slice(-MAX_DISMISSED_COUNT))),
  };
}
