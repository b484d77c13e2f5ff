/** Calls `handleChunk` for consecutive slices of `items`, and yields to the event loop between. */
export async function forEachChunk<T>(
  items: readonly T[],
  chunkSize: number,
  handleChunk: (chunk: T[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += chunkSize) {
    if (start > 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
    await handleChunk(items.slice(start, start + chunkSize));
  }
}
