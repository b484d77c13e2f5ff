import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Chip, ChipRow} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {WEEKDAY_ORDER} from '../../../domain/dates';
import {toggleSelection} from '../../../domain/selection';
import {useSlotActions} from '../../../hooks/reminders/useSlotActions';

export function CopySlotsForm({
  sourceWeekday,
  onDone,
}: {
  sourceWeekday: number;
  onDone(): void;
}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {copyWeekday} = useSlotActions();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);

  async function copySlots(): Promise<void> {
    if (await copyWeekday(sourceWeekday, targetWeekdays)) {
      onDone();
    }
  }

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('reminders.copyHint')}
      </Text>
      <ChipRow isWrapping>
        {WEEKDAY_ORDER.filter(weekday => weekday !== sourceWeekday).map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={t(`common:weekdays.long.${weekday}`)}
            isSelected={targetWeekdays.includes(weekday)}
            onPress={() =>
              setTargetWeekdays(toggleSelection(WEEKDAY_ORDER, targetWeekdays, weekday))
            }
          />
        ))}
      </ChipRow>
      <Button
        label={t('reminders.copy')}
        isDisabled={targetWeekdays.length === 0}
        onPress={copySlots}
      />
    </>
  );
}
