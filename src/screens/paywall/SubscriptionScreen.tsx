import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useManageSubscription} from '../../hooks/entitlement/useManageSubscription';
import {usePurchaseFlow} from '../../hooks/entitlement/usePurchaseFlow';
import {useIsOnline} from '../../hooks/useIsOnline';
import {BenefitList} from './components/BenefitList';
import {PurchaseProblemBanner} from './components/PurchaseProblemBanner';
import {SubscriptionCard} from './components/SubscriptionCard';

export function SubscriptionScreen(): ReactElement {
  const {t} = useTranslation('paywall');
  const {restore, runningAction, problem} = usePurchaseFlow();
  const manageSubscription = useManageSubscription();
  const isOnline = useIsOnline();
  return (
    <Screen title={t('subscription.title')}>
      <OfflineNotice message={t('offline')} />
      <SubscriptionCard />
      <Card className="gap-2">
        {/* Shown without PRO too: a subscription on hold is repaired on the store's page. */}
        <Button label={t('subscription.manage')} variant="tinted" onPress={manageSubscription} />
        <Button
          label={t('subscription.restore')}
          variant="neutral"
          isLoading={runningAction === 'restore'}
          isDisabled={!isOnline}
          onPress={restore}
        />
        {problem && <PurchaseProblemBanner problem={problem} />}
      </Card>
      <Card title={t('subscription.included')} className="gap-2">
        <BenefitList />
      </Card>
    </Screen>
  );
}
