import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Card} from '../../../components/Card';
import {CatalogLoadState} from '../../../components/CatalogLoadState';
import {Sparkles} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {getOpenEnrollments} from '../../../domain/enrollmentRecords';
import {usePrograms} from '../../../hooks/catalog/usePrograms';
import {useStoreSelector} from '../../../hooks/store/useStoreSelector';
import {EnrollmentSummary} from './EnrollmentSummary';
import {LinkCard} from './LinkCard';
import {ProgramList} from './ProgramList';
import {SegmentPage} from './SegmentPage';

export function ProgramsPage(): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const {programs, ...state} = usePrograms();
  // Deferred, because another screen covers this page whenever the user changes an enrollment.
  const enrollments = useDeferredValue(useStoreSelector(snapshot => snapshot.enrollments));
  return (
    <SegmentPage>
      {getOpenEnrollments(enrollments).map(enrollment => (
        <Pressable
          key={enrollment.id}
          role="button"
          onPress={() => navigation.navigate('ProgramDetail', {programId: enrollment.programId})}
          className="rounded-card bg-surface p-3.5 active:opacity-70">
          <EnrollmentSummary enrollment={enrollment} />
        </Pressable>
      ))}
      <LinkCard
        icon={Sparkles}
        title={t('programs.generate')}
        subtitle={t('programs.generateHint')}
        tag={<Tag label={t('common:pro')} tone="filled" />}
        onPress={() => navigation.navigate('GenerateProgram')}
      />
      <Card className="gap-[7px]">
        <CatalogLoadState
          state={state}
          offlineMessage={t('programs.offline')}
          errorMessage={t('programs.error')}
        />
        {state.status === 'ready' && <ProgramList programs={programs} enrollments={enrollments} />}
      </Card>
    </SegmentPage>
  );
}
