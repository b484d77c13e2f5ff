/**
 * Caches `compute` by its argument. The cells of a column repeat a small number of values, and most
 * equal the cell above, which a comparison finds without hashing.
 */
export function memoizeByText<T>(compute: (text: string) => T): (text: string) => T {
  const entries = new Map<string, {text: string; result: T}>();
  let lastEntry: {text: string; result: T} | undefined;
  return text => {
    let entry = lastEntry?.text === text ? lastEntry : entries.get(text);
    if (!entry) {
      entry = {text, result: compute(text)};
      entries.set(text, entry);
    }
    lastEntry = entry;
    return entry.result;
  };
}
