import type {ColorToken} from '../themes/palettes';

export const BUTTON_VARIANTS = {
  filled: {backgroundClass: 'bg-accent', color: 'surface'},
  tinted: {backgroundClass: 'bg-accent-tint', color: 'accent'},
  neutral: {backgroundClass: 'bg-surface-inset', color: 'textPrimary'},
  danger: {backgroundClass: 'bg-danger-tint', color: 'danger'},
  surface: {backgroundClass: 'bg-surface', color: 'textPrimary'},
  link: {backgroundClass: '', color: 'accent'},
  plain: {backgroundClass: '', color: 'textPrimary'},
} satisfies Record<string, {backgroundClass: string; color: ColorToken}>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
