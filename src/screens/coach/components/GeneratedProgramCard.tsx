import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ExerciseThumbnail} from '../../../components/exercises/ExerciseThumbnail';
import {Sparkles} from '../../../components/icons';
import {Skeleton} from '../../../components/Skeleton';
import {StatTiles} from '../../../components/StatTiles';
import {Text} from '../../../components/Text';
import {useExerciseLabels} from '../../../hooks/catalog/useExerciseLabels';
import type {Program} from '../../../models/program';

export function GeneratedProgramCard({program}: {program: Program}): ReactElement {
  const {t} = useTranslation('coach');
  const {formatEquipment} = useExerciseLabels();
  const {weeks, sessionsPerWeek, sessionMinutes} = program;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ExerciseThumbnail exerciseId={program.coverExerciseId} size={64} background="inset" />
        <View className="flex-1">
          <Text variant="cardTitle" role="heading">
            {program.title}
          </Text>
          <Text variant="secondary" numberOfLines={3}>
            {formatEquipment(program.equipment)}
          </Text>
        </View>
      </View>
      <StatTiles
        stats={[
          {value: String(weeks), label: t('generate.weeks', {count: weeks})},
          {value: String(sessionsPerWeek), label: t('generate.days', {count: sessionsPerWeek})},
          {value: String(sessionMinutes), label: t('generate.minutes')},
        ]}
      />
    </Card>
  );
}

export function GenerationProgressCard(): ReactElement {
  const {t} = useTranslation('coach');
  return (
    <Card className="gap-4" aria-live="polite">
      <EmptyState
        icon={Sparkles}
        title={t('generate.progressTitle')}
        message={t('generate.progressMessage')}
      />
      <Skeleton rowCount={3} />
    </Card>
  );
}
