import type {HealthSample} from '../../models/healthSample';
import type {ChartPoint} from '../progress/chartPoints';
import {roundToStep} from '../units';
import {compareSamples, getDailySamples, getLatestSample} from './samples';

export type BmiCategory = 'underweight' | 'healthy' | 'overweight' | 'obese';

const ADULT_AGE_YEARS = 18;

/**
 * Returns one BMI per date, oldest first. A date's BMI sample is used unless its weight is newer.
 * A weight uses the height known on its date, or the first height if it was recorded later.
 */
export function getBmiPoints(samples: readonly HealthSample[]): ChartPoint[] {
  const heights = getDailySamples(samples, 'height');
  const computedSamples = getDailySamples(samples, 'weight').flatMap(weight => {
    const height = heights.findLast(({date}) => date <= weight.date) ?? heights[0];
    return height ? [{...weight, value: weight.value / height.value ** 2}] : [];
  });
  // The sort is stable, so a BMI sample follows a weight that was measured at the same time.
  const bmiSamples = [...computedSamples, ...getDailySamples(samples, 'bmi')].sort(compareSamples);
  const valuesByDate = new Map(bmiSamples.map(({date, value}) => [date, value]));
  return Array.from(valuesByDate, ([date, value]) => ({date, value}));
}

/** Returns the newest BMI sample, unless a weight is newer: then kg / m² with the newest height. */
export function getCurrentBmi(samples: readonly HealthSample[]): number | undefined {
  const weight = getLatestSample(samples, 'weight');
  const height = getLatestSample(samples, 'height');
  const bmi = getLatestSample(samples, 'bmi');
  const isWeightNewer = weight && (!bmi || compareSamples(weight, bmi) > 0);
  return isWeightNewer && height ? weight.value / height.value ** 2 : bmi?.value;
}

/** Returns the WHO adult category of the displayed value; undefined under 18, where none applies. */
export function getBmiCategory(bmi: number, ageYears: number): BmiCategory | undefined {
  if (ageYears < ADULT_AGE_YEARS) {
    return undefined;
  }
  const displayedBmi = roundToStep(bmi, 0.1);
  if (displayedBmi < 18.5) {
    return 'underweight';
  }
  if (displayedBmi < 25) {
    return 'healthy';
  }
  return displayedBmi < 30 ? 'overweight' : 'obese';
}
