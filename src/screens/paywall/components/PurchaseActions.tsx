import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {Text} from '../../../components/Text';
import type {PurchaseFlow} from '../../../hooks/entitlement/usePurchaseFlow';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {BillingPlan} from '../../../lib/billing/billing';
import {useStoreName} from '../useStoreName';
import {PurchaseProblemBanner} from './PurchaseProblemBanner';

interface PurchaseActionsProps {
  /** Absent until the store has returned its prices. */
  plan: BillingPlan | undefined;
  flow: PurchaseFlow;
}

export function PurchaseActions({plan, flow}: PurchaseActionsProps): ReactElement {
  const {t} = useTranslation('paywall');
  const navigation = useNavigation();
  const store = useStoreName();
  const isOnline = useIsOnline();
  return (
    <View className="grow justify-end gap-2">
      {flow.problem && <PurchaseProblemBanner problem={flow.problem} />}
      {plan && (
        <>
          <OfflineNotice message={t('offline')} />
          <Button
            label={t('purchase', {price: plan.displayPrice, period: t(`periods.${plan.id}`)})}
            isLoading={flow.runningAction === 'purchase'}
            isDisabled={!isOnline || flow.runningAction === 'restore'}
            onPress={() => flow.purchase(plan.id)}
          />
          <Text variant="secondary" color="textPrimary" className="px-3 text-center">
            {t('renewalTerms', {store})}
          </Text>
        </>
      )}
      <View className="-mt-2 flex-row flex-wrap justify-center">
        <Button
          label={t('restore')}
          variant="plain"
          size="small"
          isLoading={flow.runningAction === 'restore'}
          isDisabled={!isOnline || flow.runningAction === 'purchase'}
          onPress={flow.restore}
        />
        {(['terms', 'privacy'] as const).map(document => (
          <Button
            key={document}
            label={t(document)}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('LegalDocument', {document})}
          />
        ))}
      </View>
    </View>
  );
}
