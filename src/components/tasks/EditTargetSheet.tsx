import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanEntry} from '../../domain/dayPlan';
import {editTaskTarget} from '../../domain/taskUpdates';
import {useUpdateTask} from '../../hooks/tasks/useUpdateTask';
import {Button} from '../Button';
import {Sheet, useSheetDiscardGuard} from '../Sheet';
import {TargetFields} from '../targets/TargetFields';
import {useTargetForm} from '../targets/useTargetForm';

interface EditTargetProps {
  entry: PlanEntry;
  onClose(): void;
}

export function EditTargetSheet({
  isOpen,
  ...formProps
}: EditTargetProps & {isOpen: boolean}): ReactElement {
  const {t} = useTranslation('today');
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('menu.editTarget')}>
      <EditTargetForm {...formProps} />
    </Sheet>
  );
}

function EditTargetForm({entry, onClose}: EditTargetProps): ReactElement {
  const {t} = useTranslation('today');
  const updateTask = useUpdateTask();
  const form = useTargetForm(entry.task.target);
  useSheetDiscardGuard(form.isDirty);

  async function saveTarget(): Promise<void> {
    const target = form.submit();
    if (target && (await updateTask(entry.task, task => editTaskTarget(task, target)))) {
      onClose();
    }
  }

  return (
    <>
      <TargetFields form={form} exercise={entry.exercise} />
      <Button label={t('saveTarget')} onPress={saveTarget} className="mt-1" />
    </>
  );
}
