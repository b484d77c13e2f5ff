import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {NumberField} from '../../../components/TextField';
import {formatAmountInput, parseAmountInput} from '../../../domain/amountInput';
import type {PlanEntry} from '../../../domain/dayPlan';
import {getCountedSets} from '../../../domain/sets';
import {useTaskActions} from '../../../hooks/tasks/useTaskActions';
import {useFormatters} from '../../../hooks/useFormatters';

interface WeightPromptProps {
  entry: PlanEntry;
  onClose(): void;
}

/** Asks for the weight of a lift that has no history, and completes the task with it. */
export function WeightPromptSheet(props: WeightPromptProps): ReactElement {
  const {t} = useTranslation('today');
  const title = t(
    props.entry.exercise?.isAssisted ? 'weightPrompt.assistedTitle' : 'weightPrompt.title',
  );
  return (
    <Sheet isOpen onClose={props.onClose} title={title}>
      <WeightForm {...props} />
    </Sheet>
  );
}

function WeightForm({entry: {task, exercise}, onClose}: WeightPromptProps): ReactElement {
  const {t} = useTranslation(['today', 'training']);
  const {unitSystem, weightUnit, formatTarget} = useFormatters();
  const {completeTask} = useTaskActions();
  const loggedWeightKg = getCountedSets(task.setLogs).at(-1)?.weightKg;
  const [text, setText] = useState(formatAmountInput('weightKg', loggedWeightKg, unitSystem));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {value, error} = parseAmountInput('weightKg', text, unitSystem, loggedWeightKg);

  function submitWeight(): void {
    setIsSubmitted(true);
    if (!error) {
      onClose();
      completeTask(task, value);
    }
  }

  return (
    <>
      <NumberField
        autoFocus
        label={`${task.exerciseName} · ${formatTarget(task.target, exercise)}`}
        suffix={weightUnit}
        hint={t('weightPrompt.hint')}
        error={
          isSubmitted && error ? t(`training:errors.${error.reason}`, {max: error.max}) : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitWeight}
      />
      <Button label={t('weightPrompt.confirm')} onPress={submitWeight} />
    </>
  );
}
