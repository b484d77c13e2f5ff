import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EXERCISE_FOCUSES, isFilterActive, type ExerciseFilter} from '../../domain/exerciseFilter';
import {useProfile} from '../../hooks/store/useProfile';
import {EQUIPMENT} from '../../models/exercise';
import {Chip, ChipRow} from '../Chip';

const EQUIPMENT_OPTIONS = ['bodyweight', ...EQUIPMENT] as const;

interface ExerciseFilterChipsProps {
  filter: ExerciseFilter;
  onChange(filter: ExerciseFilter): void;
}

/** The user's equipment, one focus and one kind of equipment combine. A second tap clears each. */
export const ExerciseFilterChips = memo(function ExerciseFilterChipsView({
  filter,
  onChange,
}: ExerciseFilterChipsProps): ReactElement {
  const {t} = useTranslation(['exercises', 'common']);
  const profile = useProfile();

  function toggleCriterion<K extends keyof ExerciseFilter>(key: K, value: ExerciseFilter[K]): void {
    onChange({...filter, [key]: filter[key] === value ? undefined : value});
  }

  return (
    <ChipRow>
      <Chip
        label={t('picker.all')}
        isSelected={!isFilterActive(filter)}
        onPress={() => onChange({})}
      />
      <Chip
        label={t('picker.myEquipment')}
        isSelected={filter.ownedEquipment !== undefined}
        onPress={() =>
          toggleCriterion('ownedEquipment', filter.ownedEquipment ?? profile.equipment)
        }
      />
      {EXERCISE_FOCUSES.map(focus => (
        <Chip
          key={focus}
          label={t(`focuses.${focus}`)}
          isSelected={filter.focus === focus}
          onPress={() => toggleCriterion('focus', focus)}
        />
      ))}
      {EQUIPMENT_OPTIONS.map(item => (
        <Chip
          key={item}
          label={item === 'bodyweight' ? t('bodyweight') : t(`common:equipment.${item}`)}
          isSelected={filter.equipment === item}
          onPress={() => toggleCriterion('equipment', item)}
        />
      ))}
    </ChipRow>
  );
});
