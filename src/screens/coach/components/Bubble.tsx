import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

export function UserBubble({text}: {text: string}): ReactElement {
  return (
    <View className="max-w-[82%] self-end rounded-card bg-accent px-3.5 py-2.5">
      <Text variant="bodySmall" color="surface" selectable>
        {text}
      </Text>
    </View>
  );
}

export function CoachBubble({
  isWide = false,
  children,
}: {
  isWide?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={`gap-2 self-start rounded-card bg-surface px-3 py-2.5 ${isWide ? 'w-[92%]' : 'max-w-[88%]'}`}>
      {children}
    </View>
  );
}

export function TypingBubble(): ReactElement {
  const {t} = useTranslation('coach');
  const {colors} = useTheme();
  return (
    <CoachBubble>
      <View className="flex-row items-center gap-2" aria-live="polite">
        <ActivityIndicator size="small" color={colors.accent} aria-hidden />
        <Text variant="secondary">{t('chat.typing')}</Text>
      </View>
    </CoachBubble>
  );
}
