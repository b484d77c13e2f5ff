import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesFilter, type ExerciseFilter} from '../../domain/exerciseFilter';
import {createSearchIndex, searchExercises} from '../../domain/exerciseSearch';
import {useExercises} from '../../hooks/catalog/useExercises';
import type {Exercise} from '../../models/exercise';

export interface ExerciseSection {
  title: string;
  exercises: readonly Exercise[];
}

export type PickerItem =
  | {type: 'heading'; key: string; title: string}
  | {type: 'exercise'; key: string; exercise: Exercise};

/** Returns the search results or, for an empty `query`, `leadingSection` and then the rest. */
export function usePickerItems(
  query: string,
  filter: ExerciseFilter,
  leadingSection: ExerciseSection | undefined,
): PickerItem[] {
  const {t} = useTranslation('exercises');
  const {exercises} = useExercises();
  const index = useMemo(() => createSearchIndex(exercises), [exercises]);

  return useMemo(() => {
    if (query !== '') {
      return searchExercises(index, {query, ...filter}).map(createExerciseItem);
    }
    const leadingExercises = leadingSection?.exercises ?? [];
    const leadingIds = new Set(leadingExercises.map(({id}) => id));
    const otherExercises = exercises.filter(({id}) => !leadingIds.has(id));
    return [
      ...createSectionItems(
        {title: leadingSection?.title ?? '', exercises: leadingExercises},
        filter,
      ),
      ...createSectionItems({title: t('picker.allExercises'), exercises: otherExercises}, filter),
    ];
  }, [exercises, filter, index, leadingSection, query, t]);
}

function createSectionItems(
  {title, exercises}: ExerciseSection,
  filter: ExerciseFilter,
): PickerItem[] {
  const items = exercises
    .filter(exercise => matchesFilter(exercise, filter))
    .map(createExerciseItem);
  return items.length > 0 ? [{type: 'heading', key: `heading/${title}`, title}, ...items] : [];
}

function createExerciseItem(exercise: Exercise): PickerItem {
  return {type: 'exercise', key: exercise.id, exercise};
}
