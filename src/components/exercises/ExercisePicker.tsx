import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useDeferredValue, useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isFilterActive, type ExerciseFilter} from '../../domain/exerciseFilter';
import {useStableCallback} from '../../hooks/useStableCallback';
import type {Exercise} from '../../models/exercise';
import {IconButton} from '../IconButton';
import {Plus, Search, X, type IconComponent} from '../icons';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {TextField} from '../TextField';
import {ExerciseFilterChips} from './ExerciseFilterChips';
import {ExercisePickerFooter} from './ExercisePickerFooter';
import {ExercisePickerRow} from './ExercisePickerRow';
import {NewExerciseForm} from './NewExerciseForm';
import {usePickerItems, type ExerciseSection, type PickerItem} from './usePickerItems';

/** The margin that the list renders around its viewport. */
const DRAW_DISTANCE_DP = 140;

export interface ExercisePickerProps {
  /** Also receives an exercise that the user has just created. */
  onSelect(exercise: Exercise): void;
  /** Listed above the other exercises while the search field is empty. */
  leadingSection?: ExerciseSection;
  /** Called only for the rows on screen. The default subtitle lists the muscles. */
  getSubtitle?(exercise: Exercise): string;
  selectIcon?: IconComponent;
}

export function ExercisePicker({
  onSelect,
  leadingSection,
  getSubtitle,
  selectIcon = Plus,
}: ExercisePickerProps): ReactElement {
  const {t} = useTranslation('exercises');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ExerciseFilter>({});
  const [isCreating, setIsCreating] = useState(false);
  // The field and the chips respond first, and the results follow in an interruptible render.
  const query = useDeferredValue(searchText.trim());
  const appliedFilter = useDeferredValue(filter);
  const items = usePickerItems(query, appliedFilter, leadingSection);
  const selectExercise = useStableCallback(onSelect);

  const listRef = useRef<FlashListRef<PickerItem>>(null);
  useEffect(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [query, appliedFilter],
  );

  function renderItem({item}: {item: PickerItem}): ReactElement {
    if (item.type === 'heading') {
      return (
        <Text variant="label" color="textSecondary" role="heading" className="pb-1.5 pt-1">
          {item.title}
        </Text>
      );
    }
    const {exercise} = item;
    return (
      <ExercisePickerRow
        exercise={exercise}
        subtitle={getSubtitle?.(exercise)}
        icon={selectIcon}
        onSelect={selectExercise}
      />
    );
  }

  function selectCreatedExercise(exercise: Exercise): void {
    setIsCreating(false);
    onSelect(exercise);
  }

  return (
    <View className="flex-1 gap-1">
      <TextField
        label={t('picker.search')}
        isLabelHidden
        placeholder={t('picker.search')}
        icon={Search}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          searchText !== '' && (
            <IconButton
              icon={X}
              shape="small"
              accessibilityLabel={t('picker.clearSearch')}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      <ExerciseFilterChips filter={filter} onChange={setFilter} />
      <View className="flex-1">
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          drawDistance={DRAW_DISTANCE_DP}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          // New results start at the best match, not at the row that was visible before.
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
          ListFooterComponent={
            <ExercisePickerFooter
              query={query}
              hasResults={items.length > 0}
              isFiltered={isFilterActive(appliedFilter)}
              onClearFilter={() => setFilter({})}
              onCreate={() => setIsCreating(true)}
            />
          }
        />
      </View>
      <Sheet
        isOpen={isCreating}
        size="tall"
        title={t('editor.createTitle')}
        onClose={() => setIsCreating(false)}>
        <NewExerciseForm initialName={query} onSaved={selectCreatedExercise} />
      </Sheet>
    </View>
  );
}
