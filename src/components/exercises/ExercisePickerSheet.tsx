import type {ReactElement} from 'react';
import {Deferred} from '../Deferred';
import {Sheet} from '../Sheet';
import {ExercisePicker, type ExercisePickerProps} from './ExercisePicker';

interface ExercisePickerSheetProps extends ExercisePickerProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

/** A sheet to search and choose an exercise. It stays open until the caller changes `isOpen`. */
export function ExercisePickerSheet({
  isOpen,
  title,
  onClose,
  ...pickerProps
}: ExercisePickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} size="tall" onClose={onClose}>
      <Deferred>
        <ExercisePicker {...pickerProps} />
      </Deferred>
    </Sheet>
  );
}
