import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Bell, BellOff, Moon, Plus} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {WEEKDAY_ORDER} from '../../domain/dates';
import {getWeekdaySlots} from '../../domain/reminders/slotChanges';
import {useUpdateProfile} from '../../hooks/profile/useUpdateProfile';
import {useNotificationPermission} from '../../hooks/reminders/useNotificationPermission';
import {useProfile} from '../../hooks/store/useProfile';
import {useStoreSelector} from '../../hooks/store/useStoreSelector';
import type {NotificationSlot} from '../../models/notificationSlot';
import {CopySlotsForm} from './components/CopySlotsForm';
import {SlotForm} from './components/SlotForm';
import {WeekdayReminders, type Weekday} from './components/WeekdayReminders';

export function RemindersScreen(): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {isQuiet, availableDays} = useProfile();
  const slots = useStoreSelector(snapshot => snapshot.notificationSlots);
  const updateProfile = useUpdateProfile();
  const {permission, enableNotifications} = useNotificationPermission();
  const [slotEditor, setSlotEditor] = useState<{
    weekdays: number[];
    editedSlot?: NotificationSlot;
  } | null>(null);
  const [copiedWeekday, setCopiedWeekday] = useState<Weekday | null>(null);
  const isBlocked = permission === 'denied' && slots.length > 0;

  return (
    <Screen
      title={t('reminders.title')}
      footer={
        <Button
          label={t('reminders.add')}
          icon={Plus}
          onPress={() => setSlotEditor({weekdays: availableDays})}
        />
      }>
      {isBlocked && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('reminders.blockedTitle')}
          message={t('reminders.blockedMessage')}
          action={{label: t('common:actions.openSettings'), onPress: enableNotifications}}
        />
      )}
      {slots.length === 0 ? (
        <Card>
          <EmptyState
            icon={Bell}
            title={t('reminders.emptyTitle')}
            message={t('reminders.emptyMessage')}
          />
        </Card>
      ) : (
        <>
          <Card padding="list">
            <SwitchRow
              icon={Moon}
              label={t('reminders.quiet')}
              description={t('reminders.quietHint')}
              isOn={isQuiet}
              onChange={isOn => updateProfile({isQuiet: isOn})}
            />
          </Card>
          <Card padding="compact" className="gap-[7px]">
            {WEEKDAY_ORDER.map(weekday => (
              <WeekdayReminders
                key={weekday}
                weekday={weekday}
                slots={getWeekdaySlots(slots, weekday)}
                isInactive={isBlocked || isQuiet}
                onAdd={() => setSlotEditor({weekdays: [weekday]})}
                onEdit={editedSlot => setSlotEditor({weekdays: [weekday], editedSlot})}
                onCopy={() => setCopiedWeekday(weekday)}
              />
            ))}
          </Card>
          <Text variant="secondary" className="px-3.5">
            {t('reminders.footnote')}
          </Text>
        </>
      )}
      {slotEditor && (
        <Sheet
          isOpen
          title={t(slotEditor.editedSlot ? 'reminders.edit' : 'reminders.new')}
          onClose={() => setSlotEditor(null)}>
          <SlotForm {...slotEditor} onDone={() => setSlotEditor(null)} />
        </Sheet>
      )}
      {copiedWeekday !== null && (
        <Sheet
          isOpen
          title={t('reminders.copyDay', {weekday: t(`common:weekdays.long.${copiedWeekday}`)})}
          onClose={() => setCopiedWeekday(null)}>
          <CopySlotsForm sourceWeekday={copiedWeekday} onDone={() => setCopiedWeekday(null)} />
        </Sheet>
      )}
    </Screen>
  );
}
