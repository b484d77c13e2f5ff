import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Deferred} from '../../../components/Deferred';
import {Field} from '../../../components/Field';
import {Sparkles} from '../../../components/icons';
import {GoalTypePicker} from '../../../components/profile/GoalTypePicker';
import {TrainingFields} from '../../../components/profile/TrainingFields';
import {ProgramPlanView} from '../../../components/programs/ProgramPlanView';
import {Screen} from '../../../components/Screen';
import {useDiscardGuard} from '../../../components/useDiscardGuard';
import {listActiveGoalTypes} from '../../../domain/coach/coachContext';
import {toggleSelection} from '../../../domain/selection';
import {useCoachStatus} from '../../../hooks/coach/useCoachStatus';
import {useProgramGeneration} from '../../../hooks/coach/useProgramGeneration';
import {useTrainingForm} from '../../../hooks/profile/useTrainingForm';
import {useProfile} from '../../../hooks/store/useProfile';
import {useStoreSelector} from '../../../hooks/store/useStoreSelector';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {GOAL_TYPES} from '../../../models/goal';
import {AcceptProgramButton} from './AcceptProgramButton';
import {GeneratedProgramCard, GenerationProgressCard} from './GeneratedProgramCard';
import {GenerationFooter} from './GenerationFooter';

/** The three steps of Generate Program: options, progress and preview. */
export function ProgramGenerator(): ReactElement {
  const {t} = useTranslation('coach');
  const navigation = useNavigation();
  const profile = useProfile();
  const storedGoals = useStoreSelector(snapshot => snapshot.goals);
  const [goals, setGoals] = useState(() => listActiveGoalTypes(storedGoals));
  const [isEditing, setIsEditing] = useState(true);
  const {control, handleSubmit, formState} = useTrainingForm(profile);
  const {result, isGenerating, failure, generateProgram} = useProgramGeneration();
  const canReturnToPreview = result !== undefined && isEditing && !isGenerating;
  usePreventRemove(canReturnToPreview, () => setIsEditing(false));
  const {discardDialog, allowLeaving} = useDiscardGuard(
    result !== undefined && !canReturnToPreview,
  );
  const status = useCoachStatus().data;
  const canGenerate = useIsOnline() && status?.remainingGenerationCount !== 0;
  const goalsError =
    formState.isSubmitted && goals.length === 0 ? t('generate.goalsRequired') : undefined;

  const submitOptions = handleSubmit(values => {
    if (goals.length > 0) {
      generateProgram({...values, goals, experience: profile.experience}, () =>
        setIsEditing(false),
      );
    }
  });

  function showPrograms(): void {
    allowLeaving();
    navigation.navigate('Tabs', {screen: 'Workouts', params: {segment: 'programs'}}, {pop: true});
  }

  if (isGenerating) {
    return (
      <Screen key="progress" title={t('generate.title')}>
        <GenerationProgressCard />
        {discardDialog}
      </Screen>
    );
  }
  if (result && !isEditing) {
    return (
      <Screen
        key="preview"
        title={t('generate.previewTitle')}
        actions={
          <Button
            label={t('generate.edit')}
            variant="tinted"
            size="small"
            onPress={() => setIsEditing(true)}
          />
        }
        footer={
          <GenerationFooter status={status} failure={failure}>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label={t('generate.regenerate')}
                variant="surface"
                className="grow"
                isDisabled={!canGenerate}
                onPress={() => generateProgram(result.options)}
              />
              <AcceptProgramButton {...result} onEnrolled={showPrograms} />
            </View>
          </GenerationFooter>
        }>
        <GeneratedProgramCard program={result.program} />
        <ProgramPlanView plan={result.program} />
        {discardDialog}
      </Screen>
    );
  }
  return (
    <Screen
      key="options"
      title={t('generate.title')}
      footer={
        <GenerationFooter
          status={status}
          failure={failure}
          fieldError={goalsError ?? formState.errors.availableDays?.message}>
          <Button
            label={t('generate.submit')}
            icon={Sparkles}
            isDisabled={!canGenerate}
            onPress={submitOptions}
          />
        </GenerationFooter>
      }>
      <Card title={t('generate.goals')} className="gap-2.5">
        <Field hint={status && t(`generate.engine.${status.engine}`)}>
          <GoalTypePicker
            role="checkbox"
            selectedTypes={goals}
            onPress={type => setGoals(toggleSelection(GOAL_TYPES, goals, type))}
          />
        </Field>
      </Card>
      <Deferred>
        <TrainingFields control={control} />
      </Deferred>
      {discardDialog}
    </Screen>
  );
}
