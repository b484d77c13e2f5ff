import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomBar} from './BottomBar';
import {IconButton} from './IconButton';
import {ChevronLeft} from './icons';
import {ScreenBody} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';
import {Text} from './Text';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

interface ScreenProps {
  /** The title of the header card. Without it the screen has no header card. */
  title?: string;
  /** Shown at the end of the header card. */
  actions?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?(): void;
  /** Pinned above the content, below the header card if there is one. */
  header?: ReactNode;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  background?: 'flat' | 'gradient';
  /** If false, `children` fill the space between the header and the footer. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** The scaffold of a pushed screen. */
export function Screen({
  title,
  actions,
  onBack,
  header,
  footer,
  background = 'flat',
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const body = <ScreenBody>{children}</ScreenBody>;
  return (
    <ScreenFrame background={background}>
      <View className="flex-1 gap-2.5 px-2.5">
        {title !== undefined && (
          <View className="min-h-[60px] flex-row items-center gap-2.5 rounded-card bg-surface p-2">
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={t('actions.back')}
              onPress={onBack ?? navigation.goBack}
            />
            <Text
              variant="cardTitle"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              className="flex-1">
              {title}
            </Text>
            {actions}
          </View>
        )}
        {header}
        <View className="flex-1 overflow-hidden rounded-card">
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              contentContainerClassName="grow gap-2.5">
              {body}
            </ScrollView>
          ) : (
            <View className="flex-1 gap-2.5">{body}</View>
          )}
        </View>
      </View>
      <BottomBar
        className="gap-2 px-2.5 pt-2"
        style={{paddingBottom: isKeyboardVisible ? 8 : Math.max(insets.bottom, 10)}}>
        {footer}
      </BottomBar>
    </ScreenFrame>
  );
}
