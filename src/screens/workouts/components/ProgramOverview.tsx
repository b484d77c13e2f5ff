import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Program} from '../../../models/program';
import {OverviewCard} from './OverviewCard';

export const ProgramOverview = memo(function ProgramOverviewView({
  program,
}: {
  program: Program;
}): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  return (
    <OverviewCard
      title={program.title}
      description={program.description}
      coverExerciseId={program.coverExerciseId}
      labels={[
        t(`common:experience.${program.experience}`),
        t(`programs.categories.${program.category}`),
      ]}
      stats={[
        {label: t('program.weeks'), value: `${program.weeks}`},
        {label: t('program.daysPerWeek'), value: `${program.sessionsPerWeek}`},
        {label: t('program.minutes'), value: `${program.sessionMinutes}`},
      ]}
      equipment={program.equipment}
    />
  );
});
