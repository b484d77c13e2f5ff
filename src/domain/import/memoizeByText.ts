/** Caches `compute` by its argument. The cells of an export repeat a small number of values. */
export function memoizeByText<T>(compute: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return text => {
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) {
      return cachedResult;
    }
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
