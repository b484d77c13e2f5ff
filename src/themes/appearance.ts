import {z} from 'zod/v3';
import {THEME_NAMES} from './palettes';

export const APPEARANCE_MODES = ['system', 'light', 'dark'] as const;

export const appearanceSchema = z.object({
  themeName: z.enum(THEME_NAMES),
  mode: z.enum(APPEARANCE_MODES),
});
export type Appearance = z.infer<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE: Appearance = {themeName: 'ocean', mode: 'system'};
