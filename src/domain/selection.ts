/** Returns `selection` with `item` added or removed, in the order of `allItems`. */
export function toggleSelection<T>(allItems: readonly T[], selection: readonly T[], item: T): T[] {
  return allItems.filter(candidate =>
    candidate === item ? !selection.includes(candidate) : selection.includes(candidate),
  );
}
