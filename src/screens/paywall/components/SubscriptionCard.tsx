import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {GradientTile} from '../../../components/gradients';
import {Icon} from '../../../components/Icon';
import {Sparkles} from '../../../components/icons';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {formatLocalDate} from '../../../domain/dates';
import {useEntitlement} from '../../../hooks/entitlement/useEntitlement';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Entitlement} from '../../../models/entitlement';

export function SubscriptionCard(): ReactElement {
  const {t} = useTranslation('paywall');
  const navigation = useNavigation();
  const {isPro, isLoading, entitlement} = useEntitlement();
  if (isLoading) {
    return (
      <Card>
        <Skeleton rowCount={2} />
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <GradientTile className="h-14 w-14 rounded-card">
          <Icon icon={Sparkles} size={26} color="surface" />
        </GradientTile>
        <View className="flex-1">
          <Text variant="headline" role="heading">
            {isPro ? t('title') : t('subscription.freeTitle')}
          </Text>
          <Text variant="secondary" color={isPro ? 'success' : 'textSecondary'}>
            {isPro ? t('subscription.active') : t('subscription.freeDescription')}
          </Text>
        </View>
      </View>
      {isPro ? (
        <SubscriptionDetails entitlement={entitlement} />
      ) : (
        <Button label={t('subscription.seePlans')} onPress={() => navigation.navigate('Paywall')} />
      )}
    </Card>
  );
}

function SubscriptionDetails({entitlement}: {entitlement: Entitlement}): ReactElement {
  const {t} = useTranslation('paywall');
  const {formatDate} = useFormatters();
  const {plan, expiresAt, store, renewal} = entitlement;
  return (
    <>
      <View className="rounded-row bg-surface-inset px-3.5 py-1">
        {plan && <DetailRow label={t('subscription.plan')} value={t(`plans.${plan}`)} />}
        {expiresAt !== undefined && (
          <DetailRow
            label={renewal === 'automatic' ? t('subscription.renewsOn') : t('subscription.endsOn')}
            value={formatDate(formatLocalDate(new Date(expiresAt)), 'withYear')}
          />
        )}
        {store && (
          <DetailRow
            label={t('subscription.billedBy')}
            value={t(`subscription.storeNames.${store}`)}
          />
        )}
      </View>
      {renewal === 'cancelled' && <Banner message={t('subscription.cancelled')} />}
      {renewal === 'payment_failed' && store && (
        <Banner
          tone="warning"
          message={t('subscription.paymentFailed', {store: t(`stores.${store}`)})}
        />
      )}
    </>
  );
}

function DetailRow({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3 py-2.5">
      <Text color="textSecondary">{label}</Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}
