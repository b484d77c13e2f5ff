import {vars} from 'nativewind';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Colors} from './palettes';
import {useTheme} from './useTheme';

/** Maps `surfaceInset: '#ECF1F3'` to `'--color-surface-inset': '236 241 243'`. */
function createColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hexColor]) => [
      `--color-${token.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' '),
    ]),
  );
}

/** Defines the variables behind the colour classes. A `Modal` needs its own inside it. */
export function ThemeRoot({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const style = useMemo(() => vars(createColorVariables(colors)), [colors]);
  return (
    <View className="flex-1" style={style}>
      {children}
    </View>
  );
}
