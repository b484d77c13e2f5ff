import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {Bell, BellOff, Copy, Plus} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {useIsTextLarge} from '../../../components/useIsTextLarge';
import type {WEEKDAY_ORDER} from '../../../domain/dates';
import {formatTimeOfDay} from '../../../i18n/formatTimeOfDay';
import type {NotificationSlot} from '../../../models/notificationSlot';

export type Weekday = (typeof WEEKDAY_ORDER)[number];

interface WeekdayRemindersProps {
  weekday: Weekday;
  slots: readonly NotificationSlot[];
  /** True while no slot can fire, whatever its own `enabled` says. */
  isInactive: boolean;
  onAdd(): void;
  onEdit(slot: NotificationSlot): void;
  onCopy(): void;
}

export function WeekdayReminders({
  weekday,
  slots,
  isInactive,
  onAdd,
  onEdit,
  onCopy,
}: WeekdayRemindersProps): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const isTextLarge = useIsTextLarge();
  const weekdayName = t(`common:weekdays.long.${weekday}`);
  return (
    <View
      className={`gap-1.5 rounded-row bg-surface-inset py-1.5 pl-3 pr-1 ${isTextLarge ? '' : 'flex-row items-center'}`}>
      <Text variant="rowTitle" aria-label={weekdayName} className="min-w-10">
        {t(`common:weekdays.short.${weekday}`)}
      </Text>
      <View className={isTextLarge ? '' : 'flex-1'}>
        {slots.length === 0 && <Text variant="secondary">{t('reminders.none')}</Text>}
        <ChipRow isWrapping>
          {slots.map(slot => {
            const isActive = slot.enabled && !isInactive;
            const time = formatTimeOfDay(slot.time);
            return (
              <Chip
                key={slot.id}
                label={time}
                background="surface"
                icon={isActive ? Bell : BellOff}
                accessibilityLabel={t(isActive ? 'reminders.slot' : 'reminders.inactiveSlot', {
                  weekday: weekdayName,
                  time,
                })}
                onPress={() => onEdit(slot)}
              />
            );
          })}
        </ChipRow>
      </View>
      <View className="flex-row justify-end">
        {slots.length > 0 && (
          <IconButton
            icon={Copy}
            variant="link"
            shape="small"
            accessibilityLabel={t('reminders.copyDay', {weekday: weekdayName})}
            onPress={onCopy}
          />
        )}
        <IconButton
          icon={Plus}
          variant="tinted"
          shape="small"
          accessibilityLabel={t('reminders.addOn', {weekday: weekdayName})}
          onPress={onAdd}
        />
      </View>
    </View>
  );
}
