import type {TextStyle} from 'react-native';

/** One family per weight: Android falls back to the system font if `fontWeight` is set. */
export const FONT_FAMILIES = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semiBold: 'Rubik-SemiBold',
} as const;

const {regular, medium, semiBold} = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: {fontFamily: semiBold, fontSize: 28, lineHeight: 34},
  title: {fontFamily: semiBold, fontSize: 24, lineHeight: 29},
  headline: {fontFamily: medium, fontSize: 21, lineHeight: 26},
  cardTitle: {fontFamily: medium, fontSize: 18, lineHeight: 23},
  rowTitle: {fontFamily: medium, fontSize: 16, lineHeight: 20},
  body: {fontFamily: regular, fontSize: 16, lineHeight: 23},
  bodySmall: {fontFamily: regular, fontSize: 14.5, lineHeight: 20},
  label: {fontFamily: medium, fontSize: 14, lineHeight: 18},
  secondary: {fontFamily: regular, fontSize: 13.5, lineHeight: 18},
  tag: {fontFamily: medium, fontSize: 12, lineHeight: 15},
  caption: {fontFamily: regular, fontSize: 11, lineHeight: 14},
  figure: {fontFamily: medium, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums']},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 34;

/** Body text doubles. Headings grow less, as in the system's own type scale, so that words fit. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize);
}

/** Keeps a changing number from shifting the layout. */
export const TABULAR_NUMBERS: TextStyle = {fontVariant: ['tabular-nums']};
