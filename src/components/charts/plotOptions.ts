import {PLOT_HEIGHT} from './ChartFrame';

/** Makes gifted-charts draw only the data. Its own labels are spaced by index, not by date. */
export const PLOT_OPTIONS = {
  height: PLOT_HEIGHT,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  disableScroll: true,
  animationDuration: 0,
} as const;
