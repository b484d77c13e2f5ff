import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getOpenEnrollments} from '../../domain/enrollmentRecords';
import {findTrainingDaysError, suggestTrainingDays} from '../../domain/workouts/programWeeks';
import {useProfile} from '../../hooks/store/useProfile';
import {useStoreSelector} from '../../hooks/store/useStoreSelector';
import {useWorkoutActions} from '../../hooks/workouts/useWorkoutActions';
import {showToast} from '../../lib/toast';
import type {ProgramWithPlan} from '../../models/program';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Field} from '../Field';
import {Sheet} from '../Sheet';
import {WeekdayToggles} from '../WeekdayToggles';

interface EnrollFormProps {
  program: ProgramWithPlan;
  /** The weekdays to suggest from. Defaults to those of the profile. */
  availableDays?: readonly number[];
  /** Called once the enrollment is stored, after `onClose`. */
  onEnrolled?(): void;
  onClose(): void;
}

/** Asks for the training days and enrolls the user, which leaves any open program. */
export function EnrollSheet({
  isOpen,
  ...formProps
}: EnrollFormProps & {isOpen: boolean}): ReactElement {
  const {t} = useTranslation('workouts');
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('enroll.title')}>
      <EnrollForm {...formProps} />
    </Sheet>
  );
}

function EnrollForm({program, availableDays, onEnrolled, onClose}: EnrollFormProps): ReactElement {
  const {t} = useTranslation('workouts');
  const profile = useProfile();
  const {enrollInProgram} = useWorkoutActions();
  const openTitle = useStoreSelector(({enrollments}) => getOpenEnrollments(enrollments)[0]?.title);
  const {title, weeks, sessionsPerWeek} = program;
  const [trainingDays, setTrainingDays] = useState(() =>
    suggestTrainingDays(availableDays ?? profile.availableDays, sessionsPerWeek),
  );
  const [isSaving, setIsSaving] = useState(false);
  const error = findTrainingDaysError(trainingDays, sessionsPerWeek);
  const days = t('dayCount', {count: sessionsPerWeek});

  function getHint(): string {
    const weekCount = Math.ceil((weeks * sessionsPerWeek) / trainingDays.length);
    return weekCount > weeks
      ? t('enroll.slowerHint', {days, weeks: t('weekCount', {count: weekCount})})
      : t('enroll.hint', {days});
  }

  async function startProgram(): Promise<void> {
    setIsSaving(true);
    if (await enrollInProgram(program, trainingDays)) {
      showToast({message: t('enroll.started', {title}), tone: 'success'});
      onClose();
      onEnrolled?.();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <>
      <Field
        hint={error ? undefined : getHint()}
        error={error && t(`enroll.errors.${error}`, {days})}>
        <WeekdayToggles value={trainingDays} onChange={setTrainingDays} />
      </Field>
      {openTitle !== undefined && !isSaving && (
        <Banner tone="warning" message={t('enroll.leaveWarning', {title: openTitle})} />
      )}
      <Button
        label={t('enroll.confirm')}
        isLoading={isSaving}
        isDisabled={error !== undefined}
        onPress={startProgram}
        className="mt-1"
      />
    </>
  );
}
