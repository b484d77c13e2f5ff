import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CatalogLoadState} from '../../../components/CatalogLoadState';
import {EmptyState} from '../../../components/EmptyState';
import {BookOpen, Search} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {isFitting} from '../../../domain/workouts/profileFit';
import {
  filterRoutines,
  type LibraryRoutine,
  type RoutineFilter,
} from '../../../domain/workouts/routineLibrary';
import {useFitProfile} from '../../../hooks/workouts/useFitProfile';
import {useRoutineLibrary} from '../../../hooks/workouts/useRoutineLibrary';
import {CoverRow} from './CoverRow';
import {RoutineFilters} from './RoutineFilters';
import {SegmentPage} from './SegmentPage';

export function LibraryPage(): ReactElement {
  const {t} = useTranslation('workouts');
  const {routines, ...state} = useRoutineLibrary();
  return (
    <SegmentPage>
      <Card className="gap-[7px]">
        <CatalogLoadState
          state={state}
          offlineMessage={t('library.offline')}
          errorMessage={t('library.error')}
        />
        {state.status === 'ready' && <RoutineList routines={routines} />}
      </Card>
    </SegmentPage>
  );
}

function RoutineList({routines}: {routines: readonly LibraryRoutine[]}): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const profile = useFitProfile();
  const [filter, setFilter] = useState<RoutineFilter>({});
  const matches = filterRoutines(routines, filter, profile.equipment);

  if (routines.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RoutineFilters routines={routines} filter={filter} onChange={setFilter} />
      {matches.map((routine, index) => (
        <CoverRow
          key={routine.id}
          title={routine.name}
          coverExerciseId={routine.coverExerciseId}
          facts={[
            t('minutes', {count: routine.minutes}),
            t(`common:experience.${routine.experience}`),
          ]}
          equipment={routine.equipment}
          tag={
            index === 0 &&
            isFitting(routine, profile) && <Tag label={t('library.bestFit')} tone="success" />
          }
          onPress={() => navigation.navigate('RoutineDetail', {routineId: routine.id})}
        />
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon={Search}
          title={t('library.noMatchTitle')}
          message={t('library.noMatchMessage')}>
          <Button
            label={t('library.clearFilters')}
            variant="tinted"
            onPress={() => setFilter({})}
          />
        </EmptyState>
      )}
    </>
  );
}
