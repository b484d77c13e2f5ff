import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {HealthEntrySheet} from '../../components/health/HealthEntrySheet';
import {CalendarDays, HeartPulse, Pencil} from '../../components/icons';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SettingsRow} from '../../components/SettingsRow';
import {TabScreen} from '../../components/TabScreen';
import {addDays} from '../../domain/dates';
import type {EntryType} from '../../domain/health/entries';
import {getChartRange, RANGE_NAMES, type RangeName} from '../../domain/progress/chartPoints';
import {BASELINE_DAYS} from '../../domain/recovery';
import {useProgressTasks} from '../../hooks/progress/useProgressTasks';
import {useToday} from '../../hooks/useToday';
import {BadgesCard} from './components/BadgesCard';
import {ProgressCards} from './components/ProgressCards';
import {QueryStateCard} from './components/QueryStateCard';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation(['progress', 'health', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const [rangeName, setRangeName] = useState<RangeName>('twelveWeeks');
  const [entryType, setEntryType] = useState<EntryType | null>(null);
  const range = useDeferredValue(
    useMemo(() => getChartRange(rangeName, today), [rangeName, today]),
  );
  // The longest range is read once, so that changing the range reads nothing.
  const yearRange = getChartRange('year', today);
  // Deferred, so that the charts mount in an interruptible render.
  const tasksQuery = useDeferredValue(useProgressTasks(yearRange));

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
      <ProgressCards
        tasks={tasksQuery.isSuccess ? tasksQuery.data : undefined}
        range={range}
        samplesStartDate={addDays(yearRange.startDate, -BASELINE_DAYS)}
        onOpenEntry={setEntryType}
      />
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
