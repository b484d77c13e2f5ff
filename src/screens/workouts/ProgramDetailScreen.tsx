import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CatalogLoadState} from '../../components/CatalogLoadState';
import {Screen} from '../../components/Screen';
import {getOpenEnrollments} from '../../domain/enrollmentRecords';
import {usePrograms} from '../../hooks/catalog/usePrograms';
import {useStoreSelector} from '../../hooks/store/useStoreSelector';
import type {RootScreenProps} from '../../navigation/types';
import {CatalogProgramView} from './components/CatalogProgramView';
import {EnrolledProgramView} from './components/EnrolledProgramView';
import {MissingState} from './components/MissingState';

export function ProgramDetailScreen({route}: RootScreenProps<'ProgramDetail'>): ReactElement {
  const {t} = useTranslation('workouts');
  const {programId} = route.params;
  const {programs, ...state} = usePrograms();
  const program = programs.find(({id}) => id === programId);
  const storedEnrollment = useStoreSelector(({enrollments}) =>
    getOpenEnrollments(enrollments).find(other => other.programId === programId),
  );
  // Enrolling replaces the whole screen, which a deferred render does without blocking input.
  const enrollment = useDeferredValue(storedEnrollment);

  if (enrollment) {
    return <EnrolledProgramView enrollment={enrollment} program={program} />;
  }
  if (program) {
    return <CatalogProgramView program={program} />;
  }
  return (
    <Screen title={t('program.title')}>
      <Card>
        <CatalogLoadState
          state={state}
          offlineMessage={t('programs.offline')}
          errorMessage={t('programs.error')}
        />
        {state.status === 'ready' && <MissingState subject="program" />}
      </Card>
    </Screen>
  );
}
