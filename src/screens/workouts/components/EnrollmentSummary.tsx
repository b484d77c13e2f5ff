import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressRing} from '../../../components/ProgressRing';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {getEnrollmentProgress} from '../../../domain/programSessions';
import {findNextSessionDate} from '../../../domain/workouts/nextSession';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Enrollment} from '../../../models/enrollment';

/** The state, week, next session and progress ring of an active or paused enrollment. */
export function EnrollmentSummary({enrollment}: {enrollment: Enrollment}): ReactElement {
  const {t} = useTranslation('workouts');
  const {formatDate} = useFormatters();
  const context = usePlanContext();
  const {finishedSessionCount, sessionCount, weekNumber, weekCount} = getEnrollmentProgress(
    enrollment,
    context,
  );
  const nextDate = findNextSessionDate(enrollment, context);
  const isPaused = enrollment.state === 'paused';
  const facts = [t('enrollment.week', {weekNumber, weekCount})];
  if (nextDate) {
    facts.push(
      nextDate === context.today
        ? t('enrollment.nextToday')
        : t('enrollment.nextOn', {day: formatDate(nextDate, 'weekday')}),
    );
  }
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1 items-start gap-0.5">
        <Tag
          label={t(isPaused ? 'enrollment.states.paused' : 'enrollment.states.active')}
          tone={isPaused ? 'warning' : 'success'}
        />
        <Text variant="headline">{enrollment.title}</Text>
        <Text variant="secondary">{facts.join(' · ')}</Text>
      </View>
      <ProgressRing
        progress={finishedSessionCount / sessionCount}
        accessibilityLabel={t('enrollment.ringLabel', {finishedSessionCount, sessionCount})}>
        <Text variant="label" maxFontSizeMultiplier={1.1}>
          {finishedSessionCount}/{sessionCount}
        </Text>
      </ProgressRing>
    </View>
  );
}
