import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Equipment, Muscle} from '../../models/exercise';

interface ExerciseLabels {
  formatMuscles(muscles: readonly Muscle[]): string;
  /** Returns "Bodyweight" for an empty list. */
  formatEquipment(equipment: readonly Equipment[]): string;
}

export function useExerciseLabels(): ExerciseLabels {
  const {t} = useTranslation(['exercises', 'common']);
  return useMemo(
    () => ({
      formatMuscles: muscles => muscles.map(muscle => t(`muscles.${muscle}`)).join(', '),
      formatEquipment: equipment =>
        equipment.map(item => t(`common:equipment.${item}`)).join(', ') || t('bodyweight'),
    }),
    [t],
  );
}
