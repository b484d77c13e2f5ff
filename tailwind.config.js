// The values are CSS variables that ThemeRoot sets from src/themes/palettes.ts.
const colorNames = [
  'surface',
  'surface-inset',
  'text-primary',
  'text-secondary',
  'border',
  'control-border',
  'accent',
  'accent-tint',
  'accent-secondary',
  'chart-primary',
  'chart-secondary',
  'success-fill',
  'on-fill',
  'success',
  'success-tint',
  'warning',
  'warning-tint',
  'danger',
  'danger-tint',
  'streak',
  'scrim',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        colorNames.map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
      borderRadius: {thumbnail: '11px', control: '13px', row: '14px', card: '17px', sheet: '24px'},
    },
  },
};
