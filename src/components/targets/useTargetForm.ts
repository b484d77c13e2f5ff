import {useState} from 'react';
import {getMetric} from '../../domain/substitutes';
import {
  createTargetInput,
  parseTargetInput,
  type TargetErrors,
  type TargetInput,
} from '../../domain/targetInput';
import {useFormatters} from '../../hooks/useFormatters';
import type {Metric} from '../../models/exercise';
import type {Target} from '../../models/target';

export interface TargetForm {
  metric: Metric;
  input: TargetInput;
  /** Empty until the first submit. */
  errors: TargetErrors;
  isDirty: boolean;
  setText(field: keyof TargetInput, text: string): void;
  /** Returns the target, or shows the errors and returns undefined. */
  submit(): Target | undefined;
}

/** Holds the state of `<TargetFields>`. */
export function useTargetForm(initialTarget: Target): TargetForm {
  const {unitSystem} = useFormatters();
  const [edits, setEdits] = useState<Partial<TargetInput>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = {...createTargetInput(initialTarget, unitSystem), ...edits};
  const {target, errors} = parseTargetInput(input, initialTarget, unitSystem);
  return {
    metric: getMetric(initialTarget),
    input,
    errors: isSubmitted ? errors : {},
    isDirty: Object.keys(edits).length > 0,
    setText: (field, text) => setEdits(current => ({...current, [field]: text})),
    submit() {
      setIsSubmitted(true);
      return target;
    },
  };
}
