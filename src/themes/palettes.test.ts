import {COLOR_SCHEMES, getPalette, THEME_NAMES, type ColorToken} from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Each text token, with every background token that it is drawn on. */
const TEXT_BACKGROUNDS: [ColorToken, ColorToken[]][] = [
  [
    'textPrimary',
    ['surface', 'surfaceInset', 'accentTint', 'successTint', 'warningTint', 'dangerTint'],
  ],
  [
    'textSecondary',
    ['surface', 'surfaceInset', 'accentTint', 'successTint', 'warningTint', 'dangerTint'],
  ],
  ['accent', ['surface', 'surfaceInset', 'accentTint']],
  ['accentSecondary', ['surface']],
  ['surface', ['accent', 'accentSecondary']],
  ['onFill', ['successFill']],
  ['success', ['surface', 'surfaceInset', 'successTint']],
  ['warning', ['surface', 'surfaceInset', 'warningTint']],
  ['danger', ['surface', 'surfaceInset', 'dangerTint']],
];

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string) {
  const getChannel = (index: number) => {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('measures the known contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(
  THEME_NAMES.flatMap(themeName => COLOR_SCHEMES.map(scheme => [themeName, scheme] as const)),
)('%s %s', (themeName, scheme) => {
  const {colors, backgroundGradient} = getPalette(themeName, scheme);

  test('has readable text on every background token', () => {
    const pairs = TEXT_BACKGROUNDS.flatMap(([text, backgrounds]) =>
      backgrounds.map(background => ({
        text,
        background,
        contrast: getContrast(colors[text], colors[background]),
      })),
    );

    expect(pairs.filter(({contrast}) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('has readable titles on every gradient stop', () => {
    const contrasts = backgroundGradient.map(stop => getContrast(colors.textPrimary, stop));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('has visible control borders', () => {
    const contrasts = [colors.surface, colors.surfaceInset].map(background =>
      getContrast(colors.controlBorder, background),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
