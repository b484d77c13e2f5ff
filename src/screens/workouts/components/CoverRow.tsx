import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExerciseThumbnail} from '../../../components/exercises/ExerciseThumbnail';
import {InsetRow} from '../../../components/InsetRow';
import {getMissingEquipment} from '../../../domain/workouts/profileFit';
import {useExerciseLabels} from '../../../hooks/catalog/useExerciseLabels';
import {useProfile} from '../../../hooks/store/useProfile';
import type {Equipment} from '../../../models/exercise';

const COVER_SIZE = 76;
const LISTED_EQUIPMENT_COUNT = 2;

interface CoverRowProps {
  title: string;
  coverExerciseId: string;
  facts: string[];
  equipment: readonly Equipment[];
  tag?: ReactNode;
  onPress(): void;
}

/** A routine or a program in a list. Its last line names the equipment that the user lacks, if any. */
export function CoverRow({
  coverExerciseId,
  facts,
  equipment,
  ...rowProps
}: CoverRowProps): ReactElement {
  const {t} = useTranslation('workouts');
  const {formatEquipment} = useExerciseLabels();
  const missingEquipment = getMissingEquipment(equipment, useProfile().equipment);

  function formatBriefly(items: readonly Equipment[]): string {
    const listed = formatEquipment(items.slice(0, LISTED_EQUIPMENT_COUNT));
    const unlistedCount = items.length - LISTED_EQUIPMENT_COUNT;
    return unlistedCount > 0 ? `${listed} +${unlistedCount}` : listed;
  }

  const equipmentText =
    missingEquipment.length > 0
      ? t('library.needs', {equipment: formatBriefly(missingEquipment).toLowerCase()})
      : formatBriefly(equipment);
  return (
    <InsetRow
      leading={<ExerciseThumbnail exerciseId={coverExerciseId} size={COVER_SIZE} />}
      subtitle={`${facts.join(' · ')}\n${equipmentText}`}
      hasChevron
      {...rowProps}
    />
  );
}
