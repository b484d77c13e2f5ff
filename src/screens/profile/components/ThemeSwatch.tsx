import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {BackgroundGradient} from '../../../components/gradients';
import {Icon} from '../../../components/Icon';
import {CircleCheck} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {getPalette, type ThemeName} from '../../../themes/palettes';
import {useTheme} from '../../../themes/useTheme';

interface ThemeSwatchProps {
  themeName: ThemeName;
  isSelected: boolean;
  onPress(): void;
}

/** A miniature of the Today screen in the colours of `themeName`. */
export function ThemeSwatch({themeName, isSelected, onPress}: ThemeSwatchProps): ReactElement {
  const {t} = useTranslation('profile');
  const {colors, backgroundGradient} = getPalette(themeName, useTheme().colorScheme);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`grow basis-2/5 rounded-card border-2 p-1 active:opacity-70 ${isSelected ? 'border-accent bg-accent-tint' : 'border-surface-inset bg-surface-inset'}`}>
      <View className="gap-1.5 overflow-hidden rounded-xl p-2.5">
        <BackgroundGradient stops={backgroundGradient} />
        <View className="flex-row items-center justify-between">
          <View className="h-2 w-10 rounded-full bg-text-primary" />
          <View className="h-5 w-5 rounded-full" style={{backgroundColor: colors.accent}} />
        </View>
        <View className="flex-row items-center justify-between rounded-lg bg-surface p-2">
          <View className="h-1.5 w-12 rounded-full bg-border" />
          <View
            className="h-6 w-6 rounded-full border-4"
            style={{borderColor: colors.chartPrimary}}
          />
        </View>
        <View className="gap-1 rounded-lg bg-surface p-1.5">
          <View className="h-4 rounded bg-surface-inset" />
          <View className="h-4 rounded" style={{backgroundColor: colors.accentTint}} />
          <View className="h-4 rounded" style={{backgroundColor: colors.accent}} />
        </View>
      </View>
      <View className="min-h-9 flex-row items-center justify-between px-2">
        <Text variant="label" maxFontSizeMultiplier={1.6} className="shrink">
          {t(`appearance.themes.${themeName}`)}
        </Text>
        {isSelected && <Icon icon={CircleCheck} size={20} color="accent" />}
      </View>
    </Pressable>
  );
}
