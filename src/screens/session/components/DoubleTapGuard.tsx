import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent for `DOUBLE_TAP_INTERVAL_MS` after it mounts, so that the second tap of a double
 * tap cannot press a control that has replaced the first tap's control.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  // A view that only has a layout is flattened away, and would intercept no touch.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
