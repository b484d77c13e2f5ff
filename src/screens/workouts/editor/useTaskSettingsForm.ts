import {useState} from 'react';
import {useTargetForm, type TargetForm} from '../../../components/targets/useTargetForm';
import {getDefaultTarget} from '../../../domain/prescription';
import {getMetric} from '../../../domain/substitutes';
import {getCurrentTarget} from '../../../domain/workouts/currentTargets';
import {
  applyTaskSettings,
  type EditorTask,
  type TaskSettings,
} from '../../../domain/workouts/editorTasks';
import {getSupersetLinks} from '../../../domain/workouts/supersets';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import type {Exercise, Metric} from '../../../models/exercise';
import type {TaskSheetProps} from './taskSheetProps';

interface TaskSettingsForm {
  exercise: Exercise | undefined;
  settings: TaskSettings;
  targetForm: TargetForm;
  isDirty: boolean;
  editSettings(fields: Partial<TaskSettings>): void;
  setMetric(metric: Metric): void;
  /** Returns the tasks with the edit, or shows the errors and returns undefined. */
  submit(): EditorTask[] | undefined;
}

/** Holds the edits to `task`, starting from its current, adapted target. */
export function useTaskSettingsForm({tasks, index, task}: TaskSheetProps): TaskSettingsForm {
  const context = usePlanContext();
  const exercise = context.exercises.get(task.exerciseId);
  const [initialSettings] = useState<TaskSettings>(() => ({
    target: getCurrentTarget(task, context),
    restSeconds: task.restSeconds,
    isSupersetWithNext: getSupersetLinks(tasks)[index] ?? false,
    autoAdjust: task.autoAdjust ?? true,
  }));
  const [settings, setSettings] = useState(initialSettings);
  const targetForm = useTargetForm(settings.target);
  const editSettings = (fields: Partial<TaskSettings>): void =>
    setSettings({...settings, ...fields});

  return {
    exercise,
    settings,
    targetForm,
    isDirty: targetForm.isDirty || settings !== initialSettings,
    editSettings,
    setMetric(metric) {
      const {target} = initialSettings;
      const {sets, weightKg} = target;
      const isInitial = metric === getMetric(target) || !exercise;
      editSettings({
        target: isInitial ? target : {...getDefaultTarget({...exercise, metric}), sets, weightKg},
      });
    },
    submit() {
      const target = targetForm.submit();
      // An untouched form keeps the fields that it does not show, such as the time of a distance.
      const editedSettings = targetForm.isDirty && target ? {...settings, target} : settings;
      return target && applyTaskSettings(tasks, index, {initialSettings, settings: editedSettings});
    },
  };
}
