import {memo, useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProGate} from '../../../components/ProGate';
import {useHealthSamples} from '../../../hooks/health/useHealthSamples';
import type {DailyTask} from '../../../models/dailyTask';
import {BmiTrendCard} from './BmiTrendCard';
import {CheckInTiles} from './CheckInTiles';
import {RecoveryTrendCard, SleepTrendCard} from './CheckInTrendCards';
import {CompletionCard} from './CompletionCard';
import {HealthBanner} from './HealthBanner';
import type {HealthCardProps} from './healthCardProps';
import {MuscleSetsCard} from './MuscleSetsCard';
import {QueryStateCard} from './QueryStateCard';
import {RecoveryBreakdownCard} from './RecoveryBreakdownCard';
import {StrengthCard} from './StrengthCard';
import {WeightCard} from './WeightCard';

interface ProgressCardsProps extends Omit<HealthCardProps, 'samples'> {
  /** Undefined until the tasks are read. */
  tasks: DailyTask[] | undefined;
  samplesStartDate: string;
}

/** Memoised, because the screen renders again whenever it gains or loses focus. */
export const ProgressCards = memo(function ProgressCardsView({
  tasks,
  range,
  samplesStartDate,
  onOpenEntry,
}: ProgressCardsProps): ReactElement {
  const {t} = useTranslation(['progress', 'health']);
  const samplesQuery = useDeferredValue(useHealthSamples(samplesStartDate));
  const healthProps = samplesQuery.isSuccess && {samples: samplesQuery.data, range, onOpenEntry};
  return (
    <>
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
    </>
  );
});
