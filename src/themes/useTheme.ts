import {createContext} from 'react';
import {useRequiredContext} from '../contexts/useRequiredContext';
import type {Appearance} from './appearance';
import type {ColorScheme, Palette} from './palettes';

export interface Theme extends Palette {
  /** The scheme in effect: `appearance.mode` with `system` resolved. */
  colorScheme: ColorScheme;
  appearance: Appearance;
  /** Rejects if storage fails. */
  setAppearance(appearance: Appearance): Promise<void>;
}

export const ThemeContext = createContext<Theme | null>(null);
ThemeContext.displayName = 'ThemeContext';

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
