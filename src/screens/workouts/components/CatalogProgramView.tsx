import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CatalogLoadState} from '../../../components/CatalogLoadState';
import {ProGate} from '../../../components/ProGate';
import {EnrollSheet} from '../../../components/programs/EnrollSheet';
import {ProgramPlanView} from '../../../components/programs/ProgramPlanView';
import {Screen} from '../../../components/Screen';
import {useExercises} from '../../../hooks/catalog/useExercises';
import {useProgramPlan} from '../../../hooks/catalog/useProgramPlan';
import {useEntitlement} from '../../../hooks/entitlement/useEntitlement';
import type {Program} from '../../../models/program';
import {ProgramOverview} from './ProgramOverview';

/** A program that the user is not enrolled in. */
export function CatalogProgramView({program}: {program: Program}): ReactElement {
  const {t} = useTranslation('workouts');
  const {isPro} = useEntitlement();
  const exerciseState = useExercises();
  const {plan, ...planState} = useProgramPlan(program.id, {enabled: isPro || !program.isPro});
  const [isEnrolling, setIsEnrolling] = useState(false);
  // Enrolling reads the exercises, to decide which targets adapt.
  const isReady = plan !== undefined && exerciseState.status === 'ready';

  const planCard = isReady ? (
    <ProgramPlanView plan={plan} />
  ) : (
    <Card>
      <CatalogLoadState
        state={plan ? exerciseState : planState}
        offlineMessage={t('program.offline')}
        errorMessage={t('program.error')}
      />
    </Card>
  );

  return (
    <Screen
      title={t('program.title')}
      footer={
        isReady && <Button label={t('enroll.action')} onPress={() => setIsEnrolling(true)} />
      }>
      <ProgramOverview program={program} />
      {program.isPro ? (
        <ProGate title={t('program.lockedTitle')} message={t('program.lockedMessage')}>
          {planCard}
        </ProGate>
      ) : (
        planCard
      )}
      {isReady && (
        <EnrollSheet
          isOpen={isEnrolling}
          program={{...program, ...plan}}
          onClose={() => setIsEnrolling(false)}
        />
      )}
    </Screen>
  );
}
