import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {ChevronLeft} from '../../../components/icons';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';

interface StepScreenProps {
  title: string;
  message: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The scaffold of the account and profile setup steps: a title straight on the gradient. */
export function StepScreen({
  title,
  message,
  leading,
  trailing,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center justify-between gap-4 px-1">
      {leading ?? (
        <IconButton
          icon={ChevronLeft}
          variant="surface"
          shape="circle"
          accessibilityLabel={t('actions.back')}
          onPress={navigation.goBack}
        />
      )}
      {trailing}
    </View>
  );
  return (
    <Screen background="gradient" header={header} footer={footer}>
      <View className="gap-1 px-3.5 pb-1.5 pt-1">
        <Text variant="display" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
