export const THEME_NAMES = ['ocean', 'violet', 'forest', 'ember'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

const NEUTRAL_COLORS = {
  light: {
    surface: '#FFFFFF',
    surfaceInset: '#ECF1F3',
    textPrimary: '#11181C',
    textSecondary: '#55616A',
    border: '#D9E2E7',
    controlBorder: '#7A8996',
    successFill: '#0F8550',
    onFill: '#FFFFFF',
    success: '#0A7443',
    successTint: '#D3F5E2',
    warning: '#8A4B00',
    warningTint: '#FFECD1',
    danger: '#C2261F',
    dangerTint: '#FCE6E4',
    streak: '#E56A00',
    muscle: '#FF7654',
    figure: '#C3CEDB',
    scrim: '#000000',
  },
  dark: {
    surface: '#252525',
    surfaceInset: '#171717',
    textPrimary: '#FFFFFF',
    textSecondary: '#A9B4BD',
    border: '#3A4147',
    controlBorder: '#7A8996',
    successFill: '#0F8550',
    onFill: '#FFFFFF',
    success: '#5BDD9B',
    successTint: '#1B3A2A',
    warning: '#FFC46B',
    warningTint: '#3F321D',
    danger: '#FF9A92',
    dangerTint: '#3D2220',
    streak: '#FF8A1F',
    muscle: '#FF7654',
    figure: '#4A5566',
    scrim: '#000000',
  },
};

interface AccentColors {
  accent: string;
  accentTint: string;
  /** The last stop of gradient text and gradient tiles; readable where `accent` is. */
  accentSecondary: string;
  chartPrimary: string;
  chartSecondary: string;
}

export type GradientStops = readonly [string, string, string, string];

const THEME_COLORS: Record<
  ThemeName,
  Record<ColorScheme, AccentColors & {backgroundGradient: GradientStops}>
> = {
  ocean: {
    light: {
      accent: '#006ACE',
      accentTint: '#DFF2FF',
      accentSecondary: '#008480',
      chartPrimary: '#0091FF',
      chartSecondary: '#2CCFC0',
      backgroundGradient: ['#ABEBEB', '#78D0FF', '#C8FAF2', '#C2EBF2'],
    },
    dark: {
      accent: '#36B0FF',
      accentTint: '#25394A',
      accentSecondary: '#40E0D0',
      chartPrimary: '#0091FF',
      chartSecondary: '#40E0D0',
      backgroundGradient: ['#14787E', '#125E92', '#1B1E24', '#1F2929'],
    },
  },
  violet: {
    light: {
      accent: '#8121FF',
      accentTint: '#EEDFFF',
      accentSecondary: '#C72592',
      chartPrimary: '#6A00FF',
      chartSecondary: '#E040AB',
      backgroundGradient: ['#E8D3E5', '#C398ED', '#FAE1F4', '#E0D1EB'],
    },
    dark: {
      accent: '#C190FF',
      accentTint: '#3A2F4A',
      accentSecondary: '#F583CF',
      chartPrimary: '#9042FF',
      chartSecondary: '#E040AB',
      backgroundGradient: ['#7A3F6E', '#4B2C72', '#201B24', '#271F29'],
    },
  },
  forest: {
    light: {
      accent: '#1C7D26',
      accentTint: '#D2FCE3',
      accentSecondary: '#578200',
      chartPrimary: '#12A336',
      chartSecondary: '#8ACF00',
      backgroundGradient: ['#E8FAC3', '#7AF09D', '#EDFCCC', '#D1EDDE'],
    },
    dark: {
      accent: '#3DDB4A',
      accentTint: '#263D2B',
      accentSecondary: '#AAFF00',
      chartPrimary: '#00DB50',
      chartSecondary: '#AAFF00',
      backgroundGradient: ['#4E6B22', '#1F6633', '#181F1C', '#14261B'],
    },
  },
  ember: {
    light: {
      accent: '#D80914',
      accentTint: '#FFEBEC',
      accentSecondary: '#C25100',
      chartPrimary: '#ED133A',
      chartSecondary: '#F56C11',
      backgroundGradient: ['#F5E0C6', '#F5989D', '#FCE7CC', '#EDD1D5'],
    },
    dark: {
      accent: '#FB9DA2',
      accentTint: '#482C2E',
      accentSecondary: '#FFA362',
      chartPrimary: '#ED133A',
      chartSecondary: '#F56C11',
      backgroundGradient: ['#8F4A22', '#8A2127', '#241B1B', '#241818'],
    },
  },
};

export type Colors = typeof NEUTRAL_COLORS.light & AccentColors;
export type ColorToken = keyof Colors;

export interface Palette {
  colors: Colors;
  backgroundGradient: GradientStops;
}

export function getPalette(themeName: ThemeName, colorScheme: ColorScheme): Palette {
  const {backgroundGradient, ...accentColors} = THEME_COLORS[themeName][colorScheme];
  return {colors: {...NEUTRAL_COLORS[colorScheme], ...accentColors}, backgroundGradient};
}

/** The `boxShadow` of the parts that float above a screen. Cards have none. */
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.14)';
