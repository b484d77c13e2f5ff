import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {HealthEntrySheet} from '../../components/health/HealthEntrySheet';
import {CalendarDays, HeartPulse, Pencil} from '../../components/icons';
import {ProGate} from '../../components/ProGate';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SettingsRow} from '../../components/SettingsRow';
import {TabScreen} from '../../components/TabScreen';
import {addDays} from '../../domain/dates';
import type {EntryType} from '../../domain/health/entries';
import {getChartRange, RANGE_NAMES, type RangeName} from '../../domain/progress/chartPoints';
import {BASELINE_DAYS} from '../../domain/recovery';
import {useHealthSamples} from '../../hooks/health/useHealthSamples';
import {useProgressTasks} from '../../hooks/progress/useProgressTasks';
import {useToday} from '../../hooks/useToday';
import {BadgesCard} from './components/BadgesCard';
import {BmiTrendCard} from './components/BmiTrendCard';
import {CheckInTiles} from './components/CheckInTiles';
import {RecoveryTrendCard, SleepTrendCard} from './components/CheckInTrendCards';
import {CompletionCard} from './components/CompletionCard';
import {HealthBanner} from './components/HealthBanner';
import {MuscleSetsCard} from './components/MuscleSetsCard';
import {QueryStateCard} from './components/QueryStateCard';
import {RecoveryBreakdownCard} from './components/RecoveryBreakdownCard';
import {StrengthCard} from './components/StrengthCard';
import {WeightCard} from './components/WeightCard';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation(['progress', 'health', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const [rangeName, setRangeName] = useState<RangeName>('twelveWeeks');
  const [entryType, setEntryType] = useState<EntryType | null>(null);
  const range = useMemo(() => getChartRange(rangeName, today), [rangeName, today]);
  // The longest range is read once, so that changing the range reads nothing.
  const yearRange = getChartRange('year', today);
  const tasksQuery = useProgressTasks(yearRange);
  const samplesQuery = useHealthSamples(addDays(yearRange.startDate, -BASELINE_DAYS));
  const tasks = tasksQuery.isSuccess && tasksQuery.data;
  const healthProps = samplesQuery.isSuccess && {
    samples: samplesQuery.data,
    range,
    onOpenEntry: setEntryType,
  };

  return (
    <TabScreen
      title={t('common:tabs.Progress')}
      actions={
        <Button
          label={t('history')}
          icon={CalendarDays}
          variant="surface"
          size="pill"
          onPress={() => navigation.navigate('History')}
        />
      }
      header={
        <SegmentedControl<RangeName>
          options={RANGE_NAMES.map(value => ({value, label: t(`ranges.${value}`)}))}
          value={rangeName}
          onChange={setRangeName}
          accessibilityLabel={t('rangeLabel')}
        />
      }>
      <QueryStateCard query={tasksQuery} errorMessage={t('historyFailed')} />
      {tasks && <StrengthCard tasks={tasks} range={range} />}
      <HealthBanner />
      <QueryStateCard query={samplesQuery} errorMessage={t('health:entries.readFailed')} />
      {healthProps && <CheckInTiles {...healthProps} />}
      {healthProps && <WeightCard {...healthProps} />}
      {tasks && <CompletionCard tasks={tasks} range={range} />}
      {tasks && <MuscleSetsCard tasks={tasks} range={range} />}
      {healthProps && <SleepTrendCard {...healthProps} />}
      {healthProps && <RecoveryTrendCard {...healthProps} />}
      <ProGate title={t('breakdown.title')} message={t('breakdown.lockMessage')}>
        {healthProps && <RecoveryBreakdownCard {...healthProps} />}
      </ProGate>
      <ProGate title={t('bmi.title')} message={t('bmi.lockMessage')}>
        {healthProps && <BmiTrendCard {...healthProps} />}
      </ProGate>
      <BadgesCard />
      <Card padding="list">
        <SettingsRow
          icon={Pencil}
          label={t('health:entries.title')}
          onPress={() => navigation.navigate('HealthEntries')}
        />
        <SettingsRow
          icon={HeartPulse}
          label={t('health:connection.title')}
          onPress={() => navigation.navigate('HealthConnection')}
        />
      </Card>
      <HealthEntrySheet entryType={entryType} onClose={() => setEntryType(null)} />
    </TabScreen>
  );
}
