import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ExerciseThumbnail} from '../../../components/exercises/ExerciseThumbnail';
import {Dumbbell} from '../../../components/icons';
import {StatTiles} from '../../../components/StatTiles';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useIsTextLarge} from '../../../components/useIsTextLarge';
import {getMissingEquipment} from '../../../domain/workouts/profileFit';
import {useExerciseLabels} from '../../../hooks/catalog/useExerciseLabels';
import {useProfile} from '../../../hooks/store/useProfile';
import type {Equipment} from '../../../models/exercise';

const COVER_SIZE = 96;

interface OverviewCardProps {
  title: string;
  description: string;
  coverExerciseId: string;
  labels: string[];
  stats: ComponentProps<typeof StatTiles>['stats'];
  equipment: readonly Equipment[];
}

/** The first card of a routine's or a program's page. */
export function OverviewCard({
  title,
  description,
  coverExerciseId,
  labels,
  stats,
  equipment,
}: OverviewCardProps): ReactElement {
  const {t} = useTranslation('workouts');
  const {formatEquipment} = useExerciseLabels();
  const isTextLarge = useIsTextLarge();
  const missingEquipment = getMissingEquipment(equipment, useProfile().equipment);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isTextLarge && (
          <ExerciseThumbnail exerciseId={coverExerciseId} size={COVER_SIZE} background="inset" />
        )}
        <View className="flex-1 gap-1.5">
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            {labels.map(label => (
              <Tag key={label} label={label} tone="accent" />
            ))}
          </View>
        </View>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {description}
      </Text>
      <StatTiles stats={stats} />
      <View accessible>
        <Text variant="secondary">{t('equipment.title')}</Text>
        <Text>{formatEquipment(equipment)}</Text>
      </View>
      {missingEquipment.length > 0 && (
        <Banner
          icon={Dumbbell}
          message={t('equipment.missing', {
            equipment: formatEquipment(missingEquipment).toLowerCase(),
          })}
        />
      )}
    </Card>
  );
}
