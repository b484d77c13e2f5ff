import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useScrollToTop} from '@react-navigation/native';
import {useContext, useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScreenBody} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';
import {Text} from './Text';

const CARD_GAP = 10;
const MIN_TAB_BAR_OFFSET = 12;

/** Returns the distance from the tab bar to the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_TAB_BAR_OFFSET);
}

/** Returns the bottom padding that keeps content clear of the tab bar and the docked bars. */
export function useTabBarClearance(): number {
  return (useContext(BottomTabBarHeightContext) ?? 0) + CARD_GAP;
}

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the title line. */
  actions?: ReactNode;
  /** Pinned below the title, such as a segmented control. */
  header?: ReactNode;
  /** If false, `children` fill the screen and apply `useTabBarClearance()` themselves. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  actions,
  header,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const clearance = useTabBarClearance();
  const tabBarOffset = useTabBarOffset();
  // The bar has no height while the keyboard hides it.
  const clippedHeight = Math.min(tabBarOffset, clearance - CARD_GAP);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const body = <ScreenBody>{children}</ScreenBody>;
  return (
    <ScreenFrame background="gradient">
      <View className="mb-2 min-h-[52px] flex-row items-center gap-2 pl-6 pr-3.5">
        <View className="flex-1">
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="textPrimary" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {header ? <View className="px-2.5 pb-2.5">{header}</View> : null}
      {/* Content is laid out to the bottom of the screen, and clipped where the tab bar ends. */}
      <View
        className="mx-2.5 flex-1 overflow-hidden rounded-b-[46px] rounded-t-card"
        style={{marginBottom: clippedHeight}}>
        <View className="flex-1" style={{marginBottom: -clippedHeight}}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}>
              <View className="gap-2.5" style={{paddingBottom: clearance}}>
                {body}
              </View>
            </ScrollView>
          ) : (
            <View className="flex-1 gap-2.5">{body}</View>
          )}
        </View>
      </View>
    </ScreenFrame>
  );
}
