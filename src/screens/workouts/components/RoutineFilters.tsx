import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipRow} from '../../../components/Chip';
import {
  ROUTINE_LENGTHS,
  type LibraryRoutine,
  type RoutineFilter,
} from '../../../domain/workouts/routineLibrary';
import {EQUIPMENT} from '../../../models/exercise';
import {GOAL_TYPES} from '../../../models/goal';
import {FilterChip} from './FilterChip';

interface RoutineFiltersProps {
  /** Only the equipment that one of them uses is offered. */
  routines: readonly LibraryRoutine[];
  filter: RoutineFilter;
  onChange(filter: RoutineFilter): void;
}

export function RoutineFilters({routines, filter, onChange}: RoutineFiltersProps): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const usedEquipment = EQUIPMENT.filter(item =>
    routines.some(({equipment}) => equipment.includes(item)),
  );
  return (
    <ChipRow>
      <FilterChip
        title={t('library.filters.goal')}
        options={GOAL_TYPES.map(value => ({value, label: t(`common:goalTypes.${value}`)}))}
        value={filter.goal}
        onChange={goal => onChange({...filter, goal})}
      />
      <FilterChip
        title={t('library.filters.equipment')}
        options={[
          {value: 'owned', label: t('library.ownedEquipment')},
          {value: 'none', label: t('library.noEquipment')},
          ...usedEquipment.map(value => ({value, label: t(`common:equipment.${value}`)})),
        ]}
        value={filter.equipment}
        onChange={equipment => onChange({...filter, equipment})}
      />
      <FilterChip
        title={t('library.filters.length')}
        options={ROUTINE_LENGTHS.map(value => ({value, label: t(`library.lengths.${value}`)}))}
        value={filter.length}
        onChange={length => onChange({...filter, length})}
      />
    </ChipRow>
  );
}
