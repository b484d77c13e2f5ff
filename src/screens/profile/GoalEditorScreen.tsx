import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {GoalTypePicker} from '../../components/profile/GoalTypePicker';
import {Screen} from '../../components/Screen';
import {createRandomId} from '../../domain/ids';
import {getGoalStatus, useGoalActions, type GoalStatus} from '../../hooks/goals/useGoalActions';
import {useGoalForm} from '../../hooks/goals/useGoalForm';
import {useStoreSelector} from '../../hooks/store/useStoreSelector';
import {playHaptic} from '../../lib/haptics';
import {showToast} from '../../lib/toast';
import type {RootScreenProps} from '../../navigation/types';
import {GoalStatusCard} from './components/GoalStatusCard';
import {GoalTargetCard} from './components/GoalTargetCard';
import {useSaveAndLeave} from './useSaveAndLeave';

export function GoalEditorScreen({route}: RootScreenProps<'GoalEditor'>): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const [goalId] = useState(() => route.params?.goalId ?? createRandomId());
  const goal = useStoreSelector(({goals}) => goals.find(({id}) => id === route.params?.goalId));
  const {saveGoal, setGoalStatus, deleteGoal} = useGoalActions();
  const goalForm = useGoalForm(goal);
  const {form, setSubject, getGoalFields} = goalForm;
  const {isDirty, isSubmitting} = form.formState;
  const {discardDialog, leaveAfter} = useSaveAndLeave(isDirty);

  const submitForm = form.handleSubmit(values =>
    leaveAfter(saveGoal(goalId, getGoalFields(values))),
  );

  async function saveWithStatus(status: GoalStatus, previousStatus: GoalStatus): Promise<boolean> {
    const isSaved =
      (await form.trigger()) &&
      (await saveGoal(goalId, getGoalFields(form.getValues()))) &&
      (await setGoalStatus(goalId, status));
    if (isSaved) {
      playHaptic(status === 'achieved' ? 'success' : 'selection');
      showToast({
        tone: 'success',
        message: t(`goals.statusChanged.${status}`),
        action: {
          label: t('common:actions.undo'),
          onPress: () => setGoalStatus(goalId, previousStatus),
        },
      });
    }
    return isSaved;
  }

  return (
    <Screen
      title={t(route.params?.goalId ? 'goals.edit' : 'goals.new')}
      footer={<Button label={t('goals.save')} isLoading={isSubmitting} onPress={submitForm} />}>
      <Card>
        <GoalTypePicker
          role="radio"
          selectedTypes={[form.watch('type')]}
          onPress={type => setSubject(type, form.getValues('exerciseId'))}
        />
      </Card>
      <GoalTargetCard {...goalForm} />
      {goal && (
        <GoalStatusCard
          isActive={goal.active}
          onChangeStatus={status => leaveAfter(saveWithStatus(status, getGoalStatus(goal)))}
          onDelete={() => leaveAfter(deleteGoal(goalId))}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
