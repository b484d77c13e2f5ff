import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  getDisplayGoalValue,
  getGoalInputLimits,
  getGoalMeasure,
  GOAL_MEASURES,
  isExerciseGoal,
  parseGoalValue,
  type GoalMeasure,
} from '../../domain/goals/goalMeasure';
import {GOAL_TYPES, type Goal, type GoalType} from '../../models/goal';
import {useExercises} from '../catalog/useExercises';
import {useProfile} from '../store/useProfile';
import type {GoalFields} from './useGoalActions';

/** An empty string represents an absent value. */
export interface GoalValues {
  type: GoalType;
  exerciseId: string;
  targetText: string;
  targetDate: string;
}

export interface GoalForm {
  form: UseFormReturn<GoalValues>;
  /** What the target counts, given the chosen type and exercise. */
  measure: GoalMeasure | undefined;
  /** Changes the type or exercise, and clears a target that would then count something else. */
  setSubject(type: GoalType, exerciseId: string): void;
  /** `values` must have passed the form's validation. */
  getGoalFields(values: GoalValues): GoalFields;
}

export function useGoalForm(goal: Goal | undefined): GoalForm {
  const {t} = useTranslation('profile');
  const {unit} = useProfile();
  const {exerciseMap} = useExercises();
  const findMeasure = (type: GoalType, exerciseId = ''): GoalMeasure | undefined =>
    getGoalMeasure(type, exerciseMap.get(exerciseId));

  const storedMeasure = goal && findMeasure(goal.type, goal.exerciseId);
  const storedText =
    storedMeasure && goal.targetValue !== undefined
      ? String(getDisplayGoalValue(storedMeasure, goal.targetValue, unit))
      : '';

  const schema = z
    .object({
      type: z.enum(GOAL_TYPES),
      exerciseId: z.string(),
      targetText: z.string().trim(),
      targetDate: z.string(),
    })
    .superRefine((values, context) => {
      const measure = findMeasure(values.type, values.exerciseId);
      if (
        measure &&
        values.targetText !== '' &&
        parseGoalValue(measure, values.targetText, unit) === null
      ) {
        const messageKey =
          GOAL_MEASURES[measure].quantity === 'count'
            ? 'goals.wholeNumberRange'
            : 'goals.numberRange';
        context.addIssue({
          code: 'custom',
          path: ['targetText'],
          message: t(messageKey, getGoalInputLimits(measure, unit)),
        });
      }
    });
  const form = useForm<GoalValues>({
    defaultValues: {
      type: goal?.type ?? 'strength',
      exerciseId: goal?.exerciseId ?? '',
      targetText: storedText,
      targetDate: goal?.targetDate ?? '',
    },
    resolver: zodResolver(schema),
  });
  const measure = findMeasure(...useWatch({control: form.control, name: ['type', 'exerciseId']}));

  function setSubject(type: GoalType, exerciseId: string): void {
    form.setValue('type', type, {shouldDirty: true});
    form.setValue('exerciseId', isExerciseGoal(type) ? exerciseId : '', {shouldDirty: true});
    if (findMeasure(type, exerciseId) !== measure) {
      form.setValue('targetText', '', {shouldDirty: true, shouldValidate: true});
    }
  }

  function getGoalFields({type, exerciseId, targetText, targetDate}: GoalValues): GoalFields {
    // Parsing the rounded text of an untouched target would change the stored value.
    const isTargetUntouched = measure === storedMeasure && targetText === storedText;
    const parsedValue = (measure && parseGoalValue(measure, targetText, unit)) ?? undefined;
    return {
      type,
      exerciseId: exerciseId || undefined,
      targetValue: isTargetUntouched ? goal?.targetValue : parsedValue,
      targetDate: targetDate || undefined,
    };
  }

  return {form, measure, setSubject, getGoalFields};
}
