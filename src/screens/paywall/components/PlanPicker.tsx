import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {WifiOff} from '../../../components/icons';
import {RadioRow} from '../../../components/RadioRow';
import {Skeleton} from '../../../components/Skeleton';
import {Tag} from '../../../components/Tag';
import {getMonthlyPrice, getSavingPercent} from '../../../domain/planPrices';
import type {BillingPlan} from '../../../lib/billing/billing';
import type {PlanId} from '../../../models/entitlement';
import {useStoreName} from '../useStoreName';

interface PlanPickerProps {
  plansQuery: UseQueryResult<BillingPlan[]>;
  selectedId: PlanId | undefined;
  onSelect(planId: PlanId): void;
}

function formatMonthlyPrice(plan: BillingPlan): string {
  return getMonthlyPrice(plan).toLocaleString(undefined, {
    style: 'currency',
    currency: plan.currencyCode,
  });
}

export function PlanPicker({plansQuery, selectedId, onSelect}: PlanPickerProps): ReactElement {
  const {t} = useTranslation('paywall');
  const plans = plansQuery.data;
  if (!plans) {
    return (
      <Card padding="compact">
        <MissingPlans plansQuery={plansQuery} />
      </Card>
    );
  }
  return (
    <Card padding="compact" role="radiogroup" aria-label={t('plansLabel')} className="gap-[7px]">
      {plans.map(plan => {
        const percent = getSavingPercent(plan, plans);
        return (
          <RadioRow
            key={plan.id}
            title={t(`plans.${plan.id}`)}
            subtitle={
              plan.id === 'monthly'
                ? t('billedMonthly')
                : t('perMonth', {price: formatMonthlyPrice(plan)})
            }
            tag={
              plan.id === 'annual' &&
              percent > 0 && <Tag label={t('saving', {percent})} tone="success" />
            }
            value={plan.displayPrice}
            isSelected={plan.id === selectedId}
            onPress={() => onSelect(plan.id)}
          />
        );
      })}
    </Card>
  );
}

function MissingPlans({plansQuery}: Pick<PlanPickerProps, 'plansQuery'>): ReactElement {
  const {t} = useTranslation(['paywall', 'common']);
  const store = useStoreName();
  if (plansQuery.isPaused) {
    return <EmptyState icon={WifiOff} title={t('common:offline.title')} message={t('offline')} />;
  }
  if (plansQuery.isError) {
    return (
      <ErrorState
        title={t('plansFailed.title')}
        message={t('plansFailed.message', {store})}
        onRetry={plansQuery.refetch}
      />
    );
  }
  return <Skeleton rowCount={3} rowHeight={58} />;
}
