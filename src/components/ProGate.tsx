import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useEntitlement} from '../hooks/entitlement/useEntitlement';
import {useTheme} from '../themes/useTheme';
import {Button} from './Button';
import {Card} from './Card';
import {Icon} from './Icon';
import {Lock} from './icons';
import {Skeleton} from './Skeleton';
import {Tag} from './Tag';
import {Text} from './Text';

interface LockCardProps {
  /** The name of the locked feature. */
  title: string;
  message: string;
}

type ProGateProps = {children: ReactNode} & (LockCardProps | {fallback: ReactNode});

/**
 * Renders `children` for a PRO user. Anyone else gets a lock card that opens the paywall, or
 * `fallback` if `children` are a whole screen. The server enforces PRO separately.
 */
export function ProGate({children, ...lockedProps}: ProGateProps): ReactNode {
  const {isPro, isLoading} = useEntitlement();
  if (isPro) {
    return children;
  }
  if ('fallback' in lockedProps) {
    return isLoading ? <ScreenSpinner /> : lockedProps.fallback;
  }
  return isLoading ? (
    <Card>
      <Skeleton rowCount={2} />
    </Card>
  ) : (
    <LockCard {...lockedProps} />
  );
}

function ScreenSpinner(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View className="flex-1 justify-center bg-surface-inset">
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('loading')} />
    </View>
  );
}

function LockCard({title, message}: LockCardProps): ReactElement {
  const {t} = useTranslation(['paywall', 'common']);
  const navigation = useNavigation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-row bg-accent-tint">
          <Icon icon={Lock} color="accent" />
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="cardTitle" role="heading" className="shrink">
              {title}
            </Text>
            <Tag label={t('common:pro')} tone="filled" />
          </View>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      <Button
        label={t('gate.unlock')}
        accessibilityLabel={t('gate.unlockFeature', {title})}
        variant="tinted"
        size="medium"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
