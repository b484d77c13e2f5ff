import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {Check, Flag} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {sortPrograms} from '../../../domain/workouts/profileFit';
import {useEntitlement} from '../../../hooks/entitlement/useEntitlement';
import {useFitProfile} from '../../../hooks/workouts/useFitProfile';
import type {Enrollment} from '../../../models/enrollment';
import {PROGRAM_CATEGORIES, type Program, type ProgramCategory} from '../../../models/program';
import {CoverRow} from './CoverRow';

interface ProgramListProps {
  programs: readonly Program[];
  enrollments: readonly Enrollment[];
}

/** The category chips, and the programs of the selected category with the best fit first. */
export const ProgramList = memo(function ProgramListView({
  programs,
  enrollments,
}: ProgramListProps): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const profile = useFitProfile();
  const {isPro} = useEntitlement();
  const [category, setCategory] = useState<ProgramCategory>();
  const matches = sortPrograms(programs, profile, isPro).filter(
    program => !category || program.category === category,
  );
  const completedIds = enrollments
    .filter(({state}) => state === 'completed')
    .map(({programId}) => programId);
  return (
    <>
      <ChipRow>
        {[undefined, ...PROGRAM_CATEGORIES].map(option => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? t(`programs.categories.${option}`) : t('programs.all')}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipRow>
      {matches.map(program => (
        <CoverRow
          key={program.id}
          title={program.title}
          coverExerciseId={program.coverExerciseId}
          facts={[
            t('weekCount', {count: program.weeks}),
            t('dayCount', {count: program.sessionsPerWeek}),
            t('minutes', {count: program.sessionMinutes}),
          ]}
          equipment={program.equipment}
          tag={
            <>
              {program.isPro && <Tag label={t('common:pro')} tone="filled" />}
              {completedIds.includes(program.id) && (
                <Tag label={t('enrollment.states.completed')} tone="success" icon={Check} />
              )}
            </>
          }
          onPress={() => navigation.navigate('ProgramDetail', {programId: program.id})}
        />
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon={Flag}
          title={t('programs.emptyTitle')}
          message={t('programs.emptyMessage')}
        />
      )}
    </>
  );
});
