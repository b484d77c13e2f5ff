import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod/v3';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {useSheetDiscardGuard} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {WeekdayToggles} from '../../../components/WeekdayToggles';
import {useServices} from '../../../contexts/ServicesContext';
import {useSlotActions} from '../../../hooks/reminders/useSlotActions';
import {weekdaySchema} from '../../../models/common';
import {notificationSlotSchema, type NotificationSlot} from '../../../models/notificationSlot';

const DEFAULT_TIME = '18:00';

interface SlotFormProps {
  /** The weekdays that start selected. */
  weekdays: number[];
  editedSlot?: NotificationSlot;
  onDone(): void;
}

export function SlotForm({weekdays, editedSlot, onDone}: SlotFormProps): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {TimePicker} = useServices();
  const {saveSlots, deleteSlot} = useSlotActions();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {
      weekdays,
      time: editedSlot?.time ?? DEFAULT_TIME,
      enabled: editedSlot?.enabled ?? true,
    },
    resolver: zodResolver(
      notificationSlotSchema
        .pick({time: true, enabled: true})
        .extend({weekdays: z.array(weekdaySchema).min(1, t('fields.daysRequired'))}),
    ),
  });
  const {field: time} = useController({control, name: 'time'});
  const {field: days} = useController({control, name: 'weekdays'});
  const {field: enabled} = useController({control, name: 'enabled'});

  useSheetDiscardGuard(formState.isDirty);

  async function closeAfter(write: Promise<boolean>): Promise<void> {
    if (await write) {
      onDone();
    }
  }

  return (
    <>
      <View className="min-h-12 flex-row items-center justify-between gap-3">
        <Text>{t('reminders.time')}</Text>
        <TimePicker
          time={time.value}
          accessibilityLabel={t('reminders.time')}
          onChange={time.onChange}
        />
      </View>
      <Field label={t('reminders.days')} error={formState.errors.weekdays?.message}>
        <WeekdayToggles value={days.value} onChange={days.onChange} />
      </Field>
      {editedSlot && (
        <SwitchRow
          label={t('reminders.enabled')}
          isOn={enabled.value}
          onChange={enabled.onChange}
        />
      )}
      <Button
        label={t('reminders.save')}
        className="mt-1.5"
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(draft => closeAfter(saveSlots(draft, editedSlot)))}
      />
      {editedSlot && (
        <Button
          label={t('reminders.delete')}
          variant="danger"
          onPress={() => closeAfter(deleteSlot(editedSlot))}
        />
      )}
    </>
  );
}
