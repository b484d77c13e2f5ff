import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ChartHeadline} from '../../../components/charts/ChartHeadline';
import {TrendChart} from '../../../components/charts/TrendChart';
import {PersonStanding} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {getBmiCategory, getBmiPoints, getCurrentBmi} from '../../../domain/health/bmi';
import {getLatestSample} from '../../../domain/health/samples';
import {filterByRange} from '../../../domain/progress/chartPoints';
import {useHealthConnection} from '../../../hooks/health/useHealthConnection';
import {useProfile} from '../../../hooks/store/useProfile';
import {formatOneDecimal} from '../../../i18n/formatOneDecimal';
import {ChartCard} from './ChartCard';
import {ChartEmptyState} from './ChartEmptyState';
import type {HealthCardProps} from './healthCardProps';
import {HealthSettingsButton} from './HealthSettingsButton';

export function BmiTrendCard({samples, range, onOpenEntry}: HealthCardProps): ReactElement {
  const {t} = useTranslation(['progress', 'health', 'common']);
  const {birthYear} = useProfile();
  const {ageYears = Number(range.endDate.slice(0, 4)) - birthYear} = useHealthConnection();
  const points = useMemo(() => filterByRange(getBmiPoints(samples), range), [samples, range]);
  const bmi = getCurrentBmi(samples);
  const category = bmi === undefined ? undefined : getBmiCategory(bmi, ageYears);
  const missingEntryType = getLatestSample(samples, 'height') ? 'weight' : 'height';

  return (
    <ChartCard title={t('bmi.title')} action={<Tag tone="filled" label={t('common:pro')} />}>
      {bmi !== undefined && points.length > 0 ? (
        <>
          <ChartHeadline figure={formatOneDecimal(bmi)} caption={t('bmi.caption')}>
            {category && (
              <Tag
                tone={category === 'healthy' ? 'success' : 'neutral'}
                label={t(`bmi.categories.${category}`)}
              />
            )}
          </ChartHeadline>
          <TrendChart
            title={t('bmi.caption')}
            points={points}
            range={range}
            formatValue={formatOneDecimal}
          />
          <Text variant="secondary" className="mt-1">
            {t('bmi.note')}
          </Text>
        </>
      ) : (
        <ChartEmptyState
          icon={PersonStanding}
          title={t('bmi.emptyTitle')}
          message={t('bmi.emptyMessage')}>
          <Button
            label={t(`health:entries.add.${missingEntryType}`)}
            variant="tinted"
            size="small"
            onPress={() => onOpenEntry(missingEntryType)}
          />
          <HealthSettingsButton />
        </ChartEmptyState>
      )}
    </ChartCard>
  );
}
