import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {X} from '../../../components/icons';
import {ScreenFrame} from '../../../components/ScreenFrame';
import {useTabBarClearance} from '../../../components/TabScreen';
import {Text} from '../../../components/Text';
import {usePlans} from '../../../hooks/entitlement/usePlans';
import {usePurchaseFlow} from '../../../hooks/entitlement/usePurchaseFlow';
import type {PlanId} from '../../../models/entitlement';
import {BenefitList} from './BenefitList';
import {PlanPicker} from './PlanPicker';
import {PurchaseActions} from './PurchaseActions';

/** The height that shows the benefits, the plans and the terms together at normal text size. */
const FULL_LAYOUT_HEIGHT = 660;

/** The whole paywall. In a tab it replaces a locked screen, and has no close button. */
export function PaywallView({placement}: {placement: 'tab' | 'stack'}): ReactElement {
  const {t} = useTranslation(['paywall', 'common']);
  const navigation = useNavigation();
  const {height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const plansQuery = usePlans();
  const flow = usePurchaseFlow();
  const [selectedId, setSelectedId] = useState<PlanId>();
  const selectedPlan =
    plansQuery.data?.find(plan => plan.id === selectedId) ?? plansQuery.data?.[0];

  const paddingBottom = Math.max(tabBarClearance, insets.bottom);
  // The stores require the price and terms in view, so on a short screen the benefits go last.
  const isShort = (height - insets.top - paddingBottom) / fontScale < FULL_LAYOUT_HEIGHT;
  const benefits = (
    <Card padding="compact">
      <BenefitList />
    </Card>
  );

  return (
    <ScreenFrame background="gradient">
      <View className="min-h-[52px] flex-row items-center gap-2 pb-2 pl-6 pr-3.5">
        <View className="flex-1">
          <Text variant={isShort ? 'title' : 'display'} role="heading" maxFontSizeMultiplier={1.4}>
            {t('title')}
          </Text>
          <Text
            variant={isShort ? 'secondary' : 'body'}
            color="textPrimary"
            maxFontSizeMultiplier={1.4}>
            {t('subtitle')}
          </Text>
        </View>
        {placement === 'stack' && (
          <IconButton
            icon={X}
            variant="surface"
            shape="circle"
            accessibilityLabel={t('common:actions.close')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="grow">
        <View className="grow gap-2.5 px-2.5" style={{paddingBottom}}>
          {!isShort && benefits}
          <PlanPicker
            plansQuery={plansQuery}
            selectedId={selectedPlan?.id}
            onSelect={setSelectedId}
          />
          <PurchaseActions plan={selectedPlan} flow={flow} />
          {isShort && benefits}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
