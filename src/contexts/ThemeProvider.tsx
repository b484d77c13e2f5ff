import {colorScheme as nativeColorScheme} from 'nativewind';
import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useStoredValue} from '../hooks/useStoredValue';
import {appearanceSchema, DEFAULT_APPEARANCE} from '../themes/appearance';
import {getPalette} from '../themes/palettes';
import {ThemeRoot} from '../themes/ThemeRoot';
import {useAppFonts} from '../themes/useAppFonts';
import {ThemeContext, type Theme} from '../themes/useTheme';

const STORED_APPEARANCE = {
  name: 'appearance',
  scope: 'device',
  schema: appearanceSchema,
  defaultValue: DEFAULT_APPEARANCE,
} as const;

/** Renders nothing until the stored appearance and the fonts are loaded, so that neither flashes. */
export function ThemeProvider({children}: {children: ReactNode}): ReactElement | null {
  const {value: appearance, isLoaded, setValue: setAppearance} = useStoredValue(STORED_APPEARANCE);
  const areFontsReady = useAppFonts();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance.mode === 'system' ? systemScheme : appearance.mode;

  // Native parts, such as the keyboard and the time picker, follow the chosen mode too.
  useEffect(() => nativeColorScheme.set(appearance.mode), [appearance.mode]);

  const theme = useMemo<Theme>(
    () => ({
      ...getPalette(appearance.themeName, colorScheme),
      colorScheme,
      appearance,
      setAppearance,
    }),
    [appearance, colorScheme, setAppearance],
  );

  if (!isLoaded || !areFontsReady) {
    return null;
  }
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ThemeRoot>{children}</ThemeRoot>
    </ThemeContext>
  );
}
