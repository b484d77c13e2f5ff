import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet, useSheetDiscardGuard} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {SwitchRow} from '../../../components/SwitchRow';
import {TargetFields} from '../../../components/targets/TargetFields';
import {removeTask, type EditorTask} from '../../../domain/workouts/editorTasks';
import {useProfile} from '../../../hooks/store/useProfile';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWorkoutLabels} from '../../../hooks/workouts/useWorkoutLabels';
import {METRICS} from '../../../models/exercise';
import {MAX_REST_SECONDS, REST_STEP_SECONDS} from '../../../models/target';
import type {TaskSheetProps} from './taskSheetProps';
import {useTaskSettingsForm} from './useTaskSettingsForm';

export function TaskSettingsSheet(props: TaskSheetProps): ReactElement {
  const {getExerciseName} = useWorkoutLabels();
  return (
    <Sheet isOpen title={getExerciseName(props.task.exerciseId)} onClose={props.onClose}>
      <TaskSettingsFields {...props} />
    </Sheet>
  );
}

function TaskSettingsFields(props: TaskSheetProps): ReactElement {
  const {tasks, index, onChange, onClose} = props;
  const {t} = useTranslation(['workouts', 'common']);
  const profile = useProfile();
  const {formatDuration} = useFormatters();
  const {getExerciseName} = useWorkoutLabels();
  const {exercise, settings, targetForm, isDirty, editSettings, setMetric, submit} =
    useTaskSettingsForm(props);
  const restSeconds = settings.restSeconds ?? profile.restSeconds;
  const nextTask = tasks.at(index + 1);
  useSheetDiscardGuard(isDirty);

  function applyTasks(editedTasks: EditorTask[] | undefined): void {
    if (editedTasks) {
      onClose();
      onChange(editedTasks);
    }
  }

  return (
    <>
      {exercise && (
        <SegmentedControl
          options={METRICS.map(value => ({value, label: t(`editor.metrics.${value}`)}))}
          value={targetForm.metric}
          onChange={setMetric}
          accessibilityLabel={t('editor.metric')}
          background="inset"
        />
      )}
      <TargetFields form={targetForm} exercise={exercise} />
      <View>
        <Stepper
          label={t('editor.rest')}
          value={restSeconds}
          valueText={restSeconds === 0 ? t('editor.noRest') : formatDuration(restSeconds)}
          min={0}
          max={MAX_REST_SECONDS}
          step={REST_STEP_SECONDS}
          onChange={value => editSettings({restSeconds: value})}
        />
        {nextTask && (
          <SwitchRow
            label={t('editor.superset')}
            description={t('editor.supersetHint', {name: getExerciseName(nextTask.exerciseId)})}
            isOn={settings.isSupersetWithNext}
            onChange={isSupersetWithNext => editSettings({isSupersetWithNext})}
          />
        )}
        <SwitchRow
          label={t('editor.keepTarget')}
          description={t('editor.keepTargetHint')}
          isOn={!settings.autoAdjust}
          onChange={isKept => editSettings({autoAdjust: !isKept})}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('common:actions.remove')}
          accessibilityLabel={t('editor.removeTask')}
          variant="danger"
          className="grow"
          onPress={() => applyTasks(removeTask(tasks, index))}
        />
        <Button
          label={t('common:actions.done')}
          className="grow-[3]"
          onPress={() => applyTasks(submit())}
        />
      </View>
    </>
  );
}
