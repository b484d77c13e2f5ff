type TextFunction<T> = (text: string) => T;

/** Caches `compute` for its last argument only. Most cells equal the cell above. */
export function memoizeLastText<T>(compute: TextFunction<T>): TextFunction<T> {
  let lastText: string | undefined;
  let lastResult: T;
  return text => {
    if (text !== lastText) {
      lastResult = compute(text);
      lastText = text;
    }
    return lastResult;
  };
}

/** Caches `compute` for every argument. Most columns repeat a small number of values. */
export function memoizeByText<T>(compute: TextFunction<T>): TextFunction<T> {
  const results = new Map<string, T>();
  return memoizeLastText(text => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  });
}
