import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {CalendarDays, LogOut, Pause, Play} from '../../../components/icons';
import {ProgramPlanView} from '../../../components/programs/ProgramPlanView';
import {Screen} from '../../../components/Screen';
import {Tag} from '../../../components/Tag';
import {getEnrollmentProgress} from '../../../domain/programSessions';
import {getEnrolledPlan} from '../../../domain/workouts/programWeeks';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {useEnrollmentActions} from '../../../hooks/workouts/useEnrollmentActions';
import {useWorkoutLabels} from '../../../hooks/workouts/useWorkoutLabels';
import type {Enrollment} from '../../../models/enrollment';
import type {Program} from '../../../models/program';
import {EnrollmentSummary} from './EnrollmentSummary';
import {ProgramOverview} from './ProgramOverview';

interface EnrolledProgramViewProps {
  enrollment: Enrollment;
  /** Absent for a generated program, and for one that has left the catalog. */
  program: Program | undefined;
}

/** Reads the plan from the user's own workouts, so that it stays readable after PRO ends. */
export function EnrolledProgramView({enrollment, program}: EnrolledProgramViewProps): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const context = usePlanContext();
  const {formatSchedule} = useWorkoutLabels();
  const {pauseProgram, resumeProgram, leaveProgram} = useEnrollmentActions(enrollment);
  const [isLeaving, setIsLeaving] = useState(false);
  const pauseAction =
    enrollment.state === 'paused'
      ? ({
          label: t('enrollment.resume'),
          icon: Play,
          variant: 'filled',
          onPress: resumeProgram,
        } as const)
      : ({
          label: t('enrollment.pause'),
          icon: Pause,
          variant: 'tinted',
          onPress: pauseProgram,
        } as const);

  async function confirmLeaving(): Promise<void> {
    setIsLeaving(false);
    if (await leaveProgram()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('program.title')}>
      <Card className="gap-2.5">
        <EnrollmentSummary enrollment={enrollment} />
        <View className="items-start">
          <Tag
            label={formatSchedule({weekdays: enrollment.trainingDays, dates: []})}
            icon={CalendarDays}
          />
        </View>
        <Button size="medium" {...pauseAction} />
      </Card>
      <ProgramPlanView
        plan={getEnrolledPlan(enrollment, context.data)}
        initialWeekNumber={getEnrollmentProgress(enrollment, context).weekNumber}
      />
      {program && <ProgramOverview program={program} />}
      <Button
        label={t('enrollment.leave')}
        icon={LogOut}
        variant="danger"
        onPress={() => setIsLeaving(true)}
      />
      <ConfirmDialog
        isOpen={isLeaving}
        title={t('enrollment.leaveTitle', {title: enrollment.title})}
        message={t('enrollment.leaveMessage')}
        confirmLabel={t('enrollment.leaveConfirm')}
        isDestructive
        onConfirm={confirmLeaving}
        onCancel={() => setIsLeaving(false)}
      />
    </Screen>
  );
}
