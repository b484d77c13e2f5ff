import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useMemo, useRef} from 'react';

/** Returns `value` with the identity of each part that is unchanged since the last render. */
export function useStableValue<T>(value: T): T {
  const previousValue = useRef(value);
  const stableValue = useMemo(() => replaceEqualDeep(previousValue.current, value), [value]);
  useEffect(() => {
    previousValue.current = stableValue;
  }, [stableValue]);
  return stableValue;
}
