import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ExercisePickerSheet} from '../../../components/exercises/ExercisePickerSheet';
import {FormField} from '../../../components/FormField';
import {InsetRow} from '../../../components/InsetRow';
import {Sheet} from '../../../components/Sheet';
import {GOAL_MEASURES, isExerciseGoal} from '../../../domain/goals/goalMeasure';
import {useExercises} from '../../../hooks/catalog/useExercises';
import type {GoalForm} from '../../../hooks/goals/useGoalForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {GoalDateCalendar} from './GoalDateCalendar';

export function GoalTargetCard({form, measure, setSubject}: GoalForm): ReactElement {
  const {t} = useTranslation('profile');
  const {exerciseMap} = useExercises();
  const {weightUnit, distanceUnit, formatDate} = useFormatters();
  const [type, exerciseId, targetDate] = useWatch({
    control: form.control,
    name: ['type', 'exerciseId', 'targetDate'],
  });
  const [openSheet, setOpenSheet] = useState<'exercise' | 'date' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const quantity = measure && GOAL_MEASURES[measure].quantity;

  function selectDate(date: string): void {
    form.setValue('targetDate', date, {shouldDirty: true});
    closeSheet();
  }

  return (
    <Card title={t('goals.target')} className="gap-2.5">
      {isExerciseGoal(type) && (
        <InsetRow
          title={t('goals.exercise')}
          subtitle={exerciseMap.get(exerciseId)?.name ?? t('goals.noExercise')}
          hasChevron
          onPress={() => setOpenSheet('exercise')}
        />
      )}
      {measure && quantity && (
        <FormField
          control={form.control}
          name="targetText"
          kind={quantity === 'count' ? 'integer' : 'decimal'}
          label={t(`goals.measures.${measure}.label`)}
          hint={t(`goals.measures.${measure}.hint`)}
          suffix={{weight: weightUnit, distance: distanceUnit, count: undefined}[quantity]}
        />
      )}
      <InsetRow
        title={t('goals.date')}
        subtitle={targetDate ? formatDate(targetDate, 'withYear') : t('goals.noDate')}
        hasChevron
        onPress={() => setOpenSheet('date')}
      />
      <ExercisePickerSheet
        isOpen={openSheet === 'exercise'}
        title={t('goals.chooseExercise')}
        onClose={closeSheet}
        onSelect={exercise => {
          setSubject(type, exercise.id);
          closeSheet();
        }}
      />
      <Sheet isOpen={openSheet === 'date'} title={t('goals.date')} onClose={closeSheet}>
        <GoalDateCalendar selectedDate={targetDate} onSelect={selectDate} />
        {targetDate !== '' && (
          <Button label={t('goals.removeDate')} variant="neutral" onPress={() => selectDate('')} />
        )}
      </Sheet>
    </Card>
  );
}
