import type {EditorTask} from '../../../domain/workouts/editorTasks';

/** The props of a sheet that changes `task`, which is at `index` of `tasks`. Mount the sheet to open it. */
export interface TaskSheetProps {
  tasks: readonly EditorTask[];
  index: number;
  task: EditorTask;
  onChange(tasks: EditorTask[]): void;
  onClose(): void;
}
