import type {ViewProps} from 'react-native';
import {clampValue} from '../domain/clampValue';

/** Converts `progress`, from 0 to 1, to a percentage; a value out of range is clamped. */
export function getPercent(progress: number): number {
  return clampValue(progress * 100, 0, 100);
}

export function getProgressAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  };
}
