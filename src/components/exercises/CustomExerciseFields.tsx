import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CustomExerciseDraft} from '../../domain/customExercises';
import {EQUIPMENT, EXERCISE_CATEGORIES, METRICS, MUSCLES} from '../../models/exercise';
import {Chip, ChipRow} from '../Chip';
import {Field} from '../Field';
import {FormField} from '../FormField';
import {SegmentedControl} from '../SegmentedControl';
import {SwitchRow} from '../SwitchRow';

interface MultipleChoiceProps<T> {
  options: readonly T[];
  /** In the order of selection. */
  value: T[];
  getLabel(option: T): string;
  onChange(value: T[]): void;
}

function MultipleChoice<T extends string>({
  options,
  value,
  getLabel,
  onChange,
}: MultipleChoiceProps<T>): ReactElement {
  return (
    <ChipRow isWrapping>
      {options.map(option => {
        const isSelected = value.includes(option);
        return (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? value.filter(item => item !== option) : [...value, option])
            }
          />
        );
      })}
    </ChipRow>
  );
}

/** The fields of a custom exercise, for use inside a card or sheet. */
export function CustomExerciseFields({
  control,
}: {
  control: Control<CustomExerciseDraft>;
}): ReactElement {
  const {t} = useTranslation(['exercises', 'common']);
  const {field: metric} = useController({control, name: 'metric'});
  const {field: needsWeight} = useController({control, name: 'needsWeight'});
  const {field: category} = useController({control, name: 'category'});
  const {field: muscles} = useController({control, name: 'muscles'});
  const {field: equipment} = useController({control, name: 'equipment'});

  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        returnKeyType="done"
      />
      <Field label={t('editor.metric')}>
        <SegmentedControl
          background="inset"
          accessibilityLabel={t('editor.metric')}
          options={METRICS.map(value => ({value, label: t(`metrics.${value}`)}))}
          value={metric.value}
          onChange={metric.onChange}
        />
      </Field>
      <SwitchRow
        label={t('editor.needsWeight')}
        description={t('editor.needsWeightHint')}
        isOn={needsWeight.value}
        onChange={needsWeight.onChange}
      />
      <Field label={t('editor.category')}>
        <ChipRow isWrapping>
          {EXERCISE_CATEGORIES.map(value => (
            <Chip
              key={value}
              role="radio"
              label={t(`categories.${value}`)}
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('editor.muscles')}>
        <MultipleChoice
          options={MUSCLES}
          value={muscles.value}
          getLabel={muscle => t(`muscles.${muscle}`)}
          onChange={muscles.onChange}
        />
      </Field>
      <Field label={t('editor.equipment')} hint={t('editor.equipmentHint')}>
        <MultipleChoice
          options={EQUIPMENT}
          value={equipment.value}
          getLabel={item => t(`common:equipment.${item}`)}
          onChange={equipment.onChange}
        />
      </Field>
      <FormField
        control={control}
        name="instructions"
        label={t('editor.instructions')}
        hint={t('editor.instructionsHint')}
        multiline
      />
    </View>
  );
}
