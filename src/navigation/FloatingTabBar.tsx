import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {BottomBar} from '../components/BottomBar';
import {Icon} from '../components/Icon';
import {ChartLine, Dumbbell, ListChecks, MessageCircle, UserRound} from '../components/icons';
import {useTabBarOffset} from '../components/TabScreen';
import {Text} from '../components/Text';
import {useIsKeyboardVisible} from '../components/useIsKeyboardVisible';
import {hideToast} from '../lib/toast';
import {FLOATING_SHADOW} from '../themes/palettes';
import {FONT_FAMILIES} from '../themes/typography';
import type {TabParamList} from './types';

const TAB_ICONS = {
  Today: ListChecks,
  Workouts: Dumbbell,
  Progress: ChartLine,
  Coach: MessageCircle,
  Profile: UserRound,
};

export function FloatingTabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottomOffset = useTabBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!event.defaultPrevented) {
      hideToast();
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      pointerEvents="box-none"
      onLayout={event => setTabBarHeight?.(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0">
      {!isKeyboardVisible && (
        <BottomBar
          pointerEvents="box-none"
          className="gap-2 px-4"
          style={{paddingBottom: bottomOffset}}>
          <View
            role="tablist"
            className="min-h-[62px] flex-row rounded-[40px] border border-border bg-surface px-2"
            style={{boxShadow: FLOATING_SHADOW}}>
            {state.routes.map((route, index) => {
              const name = route.name as keyof TabParamList;
              const isSelected = index === state.index;
              const color = isSelected ? 'accent' : 'textSecondary';
              return (
                <Pressable
                  key={route.key}
                  role="tab"
                  aria-label={t(`tabs.${name}`)}
                  aria-selected={isSelected}
                  accessibilityShowsLargeContentViewer
                  accessibilityLargeContentTitle={t(`tabs.${name}`)}
                  onPress={() => selectTab(route)}
                  className="flex-1 items-center justify-center gap-0.5 active:opacity-60">
                  <Icon icon={TAB_ICONS[name]} size={23} color={color} />
                  <Text
                    variant="caption"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1}
                    style={isSelected && {fontFamily: FONT_FAMILIES.medium}}>
                    {t(`tabs.${name}`)}
                  </Text>
                </Pressable>
              );
            })}
          </View>
        </BottomBar>
      )}
    </View>
  );
}
