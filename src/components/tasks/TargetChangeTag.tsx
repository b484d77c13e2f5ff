import type {ReactElement} from 'react';
import type {TargetChange} from '../../domain/resolveTarget';
import {useFormatters} from '../../hooks/useFormatters';
import type {Exercise} from '../../models/exercise';
import type {Target} from '../../models/target';
import {TrendingDown, TrendingUp} from '../icons';
import {Tag} from '../Tag';

interface TargetChangeTagProps {
  change: TargetChange | undefined;
  target: Target;
  exercise: Exercise | undefined;
}

/** Shows how the target differs from the last session, such as "+2.5 kg". */
export function TargetChangeTag({
  change,
  target,
  exercise,
}: TargetChangeTagProps): ReactElement | null {
  const {formatChange} = useFormatters();
  const difference = change && formatChange(change, target, exercise).difference;
  if (!difference) {
    return null;
  }
  return difference.isHarder ? (
    <Tag label={difference.label} tone="success" icon={TrendingUp} />
  ) : (
    <Tag label={difference.label} tone="warning" icon={TrendingDown} />
  );
}
