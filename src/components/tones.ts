import type {ColorToken} from '../themes/palettes';

/** Background and text pairs of tags and banners. */
export const TONES = {
  neutral: {backgroundClass: 'bg-surface-inset', color: 'textSecondary'},
  surface: {backgroundClass: 'bg-surface', color: 'textSecondary'},
  accent: {backgroundClass: 'bg-accent-tint', color: 'accent'},
  filled: {backgroundClass: 'bg-accent', color: 'surface'},
  success: {backgroundClass: 'bg-success-tint', color: 'success'},
  warning: {backgroundClass: 'bg-warning-tint', color: 'warning'},
  danger: {backgroundClass: 'bg-danger-tint', color: 'danger'},
} satisfies Record<string, {backgroundClass: string; color: ColorToken}>;

export type Tone = keyof typeof TONES;
