import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {StrengthTrend} from '../../../components/charts/StrengthTrend';
import {useRecordText} from '../../../components/session/useRecordText';
import {StatTiles} from '../../../components/StatTiles';
import type {PersonalBests} from '../../../domain/personalBests';
import {filterByRange, getChartRange, RANGE_NAMES} from '../../../domain/progress/chartPoints';
import {getStrengthSeries} from '../../../domain/progress/strength';
import {listRecords} from '../../../domain/session/records';
import {useToday} from '../../../hooks/useToday';
import type {DailyTask} from '../../../models/dailyTask';
import type {Exercise} from '../../../models/exercise';

interface ExerciseOverviewProps {
  name: string;
  exercise: Exercise | undefined;
  bests: PersonalBests;
  /** Oldest first. */
  tasks: readonly DailyTask[];
}

/** The records of an exercise, and its trend over the shortest range that holds its last year. */
export const ExerciseOverview = memo(function ExerciseOverviewView({
  name,
  exercise,
  bests,
  tasks,
}: ExerciseOverviewProps): ReactElement {
  const {t} = useTranslation('history');
  const today = useToday();
  const getRecordText = useRecordText();
  const records = listRecords(bests, exercise);
  const yearRange = getChartRange('year', today);
  const series = getStrengthSeries(filterByRange(tasks, yearRange), exercise);
  const firstDate = series.points[0]?.date ?? today;
  const range = RANGE_NAMES.map(rangeName => getChartRange(rangeName, today)).find(
    ({startDate}) => startDate <= firstDate,
  );

  return (
    <View className="gap-2.5">
      {records.length > 0 && (
        <Card title={t('exercise.records')} className="gap-2">
          <StatTiles stats={records.map(getRecordText)} />
        </Card>
      )}
      {series.points.length > 0 && (
        <Card title={t('exercise.trend')} className="gap-1">
          <StrengthTrend exerciseName={name} series={series} range={range ?? yearRange} />
        </Card>
      )}
    </View>
  );
});
