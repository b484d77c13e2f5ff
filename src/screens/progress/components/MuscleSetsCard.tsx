import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ErrorState} from '../../../components/ErrorState';
import {MuscleMap} from '../../../components/exercises/MuscleMap';
import {BicepsFlexed} from '../../../components/icons';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {filterByRange, type ChartRange} from '../../../domain/progress/chartPoints';
import {getWeeklyMuscleSets, type MuscleSets} from '../../../domain/progress/muscleSets';
import {useExercises} from '../../../hooks/catalog/useExercises';
import {formatOneDecimal} from '../../../i18n/formatOneDecimal';
import type {DailyTask} from '../../../models/dailyTask';
import {ChartCard} from './ChartCard';
import {ChartEmptyState} from './ChartEmptyState';
import {MetricBar} from './MetricBar';

const COLLAPSED_ROW_COUNT = 4;

interface MuscleSetsCardProps {
  tasks: readonly DailyTask[];
  range: ChartRange;
}

export function MuscleSetsCard({tasks, range}: MuscleSetsCardProps): ReactElement {
  const {t} = useTranslation('progress');
  const {exerciseMap, status, retry} = useExercises();
  const muscleSets = useMemo(
    () => getWeeklyMuscleSets(filterByRange(tasks, range), exerciseMap, range.endDate),
    [tasks, range, exerciseMap],
  );
  return (
    <ChartCard title={t('muscles.title')}>
      {status === 'loading' && <Skeleton rowCount={1} rowHeight={200} />}
      {(status === 'offline' || status === 'error') && (
        <ErrorState message={t('muscles.loadFailed')} onRetry={retry} />
      )}
      {status === 'ready' && <MuscleSetsContent muscleSets={muscleSets} />}
    </ChartCard>
  );
}

function MuscleSetsContent({muscleSets}: {muscleSets: readonly MuscleSets[]}): ReactElement {
  const {t} = useTranslation(['progress', 'exercises']);
  const [isExpanded, setIsExpanded] = useState(false);
  const [mostTrained] = muscleSets;
  if (!mostTrained) {
    return (
      <ChartEmptyState
        icon={BicepsFlexed}
        title={t('muscles.emptyTitle')}
        message={t('muscles.emptyMessage')}
      />
    );
  }
  const rows = muscleSets.map(entry => ({
    ...entry,
    share: entry.setsPerWeek / mostTrained.setsPerWeek,
  }));
  return (
    <View className="gap-2.5">
      <Text variant="secondary">{t('muscles.caption')}</Text>
      <MuscleMap
        height={210}
        intensities={Object.fromEntries(rows.map(({muscle, share}) => [muscle, share]))}
        accessibilityLabel={t('muscles.mapLabel', {
          muscle: t(`exercises:muscles.${mostTrained.muscle}`),
        })}
      />
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(
        ({muscle, setsPerWeek, share}) => (
          <MetricBar
            key={muscle}
            label={t(`exercises:muscles.${muscle}`)}
            value={formatOneDecimal(setsPerWeek)}
            progress={share}
          />
        ),
      )}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={
            isExpanded ? t('muscles.showFewer') : t('muscles.showAll', {muscleCount: rows.length})
          }
          variant="link"
          size="small"
          className="-my-1.5"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
