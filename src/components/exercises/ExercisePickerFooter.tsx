import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useExercises} from '../../hooks/catalog/useExercises';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Plus, Search} from '../icons';
import {ExerciseLoadState} from './ExerciseLoadState';

/** A longer query would not fit in the label of the create button. */
const MAX_QUOTED_LENGTH = 30;

interface ExercisePickerFooterProps {
  query: string;
  hasResults: boolean;
  isFiltered: boolean;
  onClearFilter(): void;
  onCreate(): void;
}

/** Explains a missing or empty list, and offers to create the exercise. */
export function ExercisePickerFooter({
  query,
  hasResults,
  isFiltered,
  onClearFilter,
  onCreate,
}: ExercisePickerFooterProps): ReactElement {
  const {t} = useTranslation('exercises');
  const {status} = useExercises();
  const isQuoted = query !== '' && query.length <= MAX_QUOTED_LENGTH && !hasResults;

  return (
    <View className={`gap-2 ${hasResults ? '' : 'pt-2'}`}>
      <ExerciseLoadState />
      {status === 'ready' && !hasResults && (
        <EmptyState
          icon={Search}
          title={t('picker.noMatchTitle')}
          message={t(isFiltered ? 'picker.noMatchFilteredMessage' : 'picker.noMatchMessage')}
        />
      )}
      {isFiltered && !hasResults && (
        <Button label={t('picker.clearFilters')} variant="neutral" onPress={onClearFilter} />
      )}
      <Button
        label={isQuoted ? t('picker.createNamed', {name: query}) : t('picker.create')}
        icon={Plus}
        variant={status === 'error' ? 'link' : 'tinted'}
        onPress={onCreate}
      />
    </View>
  );
}
