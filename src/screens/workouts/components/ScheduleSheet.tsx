import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet, useSheetDiscardGuard} from '../../../components/Sheet';
import {WeekdayToggles} from '../../../components/WeekdayToggles';
import {getMonthStart} from '../../../domain/dates';
import type {WorkoutDraft} from '../../../domain/workoutRecords';
import {
  createScheduleInput,
  findDatesError,
  isScheduleEmpty,
  type ScheduleError,
  type ScheduleInput,
} from '../../../domain/workouts/scheduleInput';
import {useToday} from '../../../hooks/useToday';
import {useWorkoutActions} from '../../../hooks/workouts/useWorkoutActions';
import {useWorkoutLabels} from '../../../hooks/workouts/useWorkoutLabels';
import {showToast} from '../../../lib/toast';

const SCHEDULE_KINDS = ['weekdays', 'dates'] as const;

interface ScheduleSheetProps {
  /** Saving the schedule also creates the workout if it is not stored yet. */
  draft: WorkoutDraft;
  onClose(): void;
}

/** Weekdays and dates combine into one schedule. Mount it to open it. */
export function ScheduleSheet({draft, onClose}: ScheduleSheetProps): ReactElement {
  const {t} = useTranslation('workouts');
  return (
    <Sheet isOpen title={t('actions.scheduleLabel', {name: draft.name})} onClose={onClose}>
      <ScheduleForm draft={draft} onClose={onClose} />
    </Sheet>
  );
}

function ScheduleForm({draft, onClose}: ScheduleSheetProps): ReactElement {
  const {t} = useTranslation('workouts');
  const today = useToday();
  const {saveWorkout} = useWorkoutActions();
  const {formatSchedule} = useWorkoutLabels();
  const storedSchedule = createScheduleInput(draft.schedule, today);
  const [editedSchedule, setEditedSchedule] = useState<ScheduleInput>();
  const schedule = editedSchedule ?? storedSchedule;
  const hasOnlyDates = schedule.dates.length > 0 && schedule.weekdays.length === 0;
  const [kind, setKind] = useState<keyof ScheduleInput>(hasOnlyDates ? 'dates' : 'weekdays');
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [error, setError] = useState<ScheduleError>();
  const [isSaving, setIsSaving] = useState(false);
  useSheetDiscardGuard(editedSchedule !== undefined);

  function editSchedule(fields: Partial<ScheduleInput>): void {
    setError(undefined);
    setEditedSchedule({...schedule, ...fields});
  }

  function toggleDate(date: string): void {
    const isSelected = schedule.dates.includes(date);
    const dates = isSelected
      ? schedule.dates.filter(other => other !== date)
      : [...schedule.dates, date];
    const datesError = isSelected ? undefined : findDatesError(dates, today);
    if (datesError) {
      setError(datesError);
    } else {
      editSchedule({dates});
    }
  }

  async function saveSchedule(): Promise<void> {
    // An empty selection is valid only as the removal of a stored schedule.
    const isEmpty = isScheduleEmpty(schedule) && isScheduleEmpty(storedSchedule);
    const scheduleError = isEmpty ? 'empty' : findDatesError(schedule.dates, today);
    setError(scheduleError);
    if (scheduleError) {
      return;
    }
    setIsSaving(true);
    if (await saveWorkout({...draft, schedule})) {
      showToast({message: t('schedule.saved'), tone: 'success'});
      onClose();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <>
      <SegmentedControl
        options={SCHEDULE_KINDS.map(value => ({value, label: t(`schedule.${value}`)}))}
        value={kind}
        onChange={setKind}
        accessibilityLabel={t('schedule.kind')}
        background="inset"
      />
      <Field hint={formatSchedule(schedule)} error={error && t(`schedule.errors.${error}`)}>
        {kind === 'weekdays' ? (
          <WeekdayToggles
            value={schedule.weekdays}
            onChange={weekdays => editSchedule({weekdays})}
          />
        ) : (
          <MonthCalendar
            monthStart={monthStart}
            today={today}
            getDay={date => ({isSelected: schedule.dates.includes(date), isDimmed: date < today})}
            onMonthChange={setMonthStart}
            onDayPress={toggleDate}
          />
        )}
      </Field>
      <Button label={t('schedule.save')} isLoading={isSaving} onPress={saveSchedule} />
    </>
  );
}
