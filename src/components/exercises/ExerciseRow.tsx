import type {ComponentProps, ReactElement} from 'react';
import {InsetRow} from '../InsetRow';
import {ExerciseThumbnail} from './ExerciseThumbnail';

interface ExerciseRowProps extends Omit<ComponentProps<typeof InsetRow>, 'title' | 'leading'> {
  exerciseId: string;
  /** Separate from `exerciseId`, because a logged task outlives its exercise. */
  name: string;
}

export function ExerciseRow({exerciseId, name, ...rowProps}: ExerciseRowProps): ReactElement {
  return (
    <InsetRow title={name} leading={<ExerciseThumbnail exerciseId={exerciseId} />} {...rowProps} />
  );
}
