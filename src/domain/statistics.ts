/** Returns the arithmetic mean; NaN if `values` is empty. */
export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
