import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Deferred} from '../../components/Deferred';
import {StepsCard} from '../../components/exercises/StepsCard';
import {IconButton} from '../../components/IconButton';
import {ChartLine, Pencil} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {SettingsRow} from '../../components/SettingsRow';
import {useExercises} from '../../hooks/catalog/useExercises';
import type {RootScreenProps} from '../../navigation/types';
import {DemoCard} from './components/DemoCard';
import {MissingExerciseCard} from './components/MissingExerciseCard';
import {MusclesCard} from './components/MusclesCard';
import {TipCard} from './components/TipCard';

export function ExerciseGuideScreen({
  navigation,
  route,
}: RootScreenProps<'ExerciseGuide'>): ReactElement {
  const {exerciseId} = route.params;
  const {t} = useTranslation('exercises');
  const exercise = useExercises().exerciseMap.get(exerciseId);
  const openEditor = (): void => navigation.navigate('CustomExerciseEditor', {exerciseId});

  return (
    <Screen
      title={exercise?.name ?? t('detail.title')}
      actions={
        exercise?.isCustom && (
          <IconButton icon={Pencil} accessibilityLabel={t('detail.edit')} onPress={openEditor} />
        )
      }>
      {exercise ? (
        <>
          <DemoCard exercise={exercise} />
          <StepsCard exercise={exercise} onEdit={openEditor} />
          <Deferred>
            <TipCard kind="cue" title={t('detail.cues')} tips={exercise.formCues} />
            <TipCard kind="mistake" title={t('detail.mistakes')} tips={exercise.commonMistakes} />
            {/* A custom exercise already shows its muscle map as the demonstration. */}
            {!exercise.isCustom && <MusclesCard exercise={exercise} />}
          </Deferred>
        </>
      ) : (
        <MissingExerciseCard />
      )}
      <Deferred>
        <Card padding="list">
          <SettingsRow
            icon={ChartLine}
            label={t('detail.history')}
            onPress={() => navigation.navigate('ExerciseHistory', {exerciseId}, {pop: true})}
          />
        </Card>
      </Deferred>
    </Screen>
  );
}
