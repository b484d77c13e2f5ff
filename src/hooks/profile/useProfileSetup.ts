import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usesMetricSystem} from 'react-native-localize';
import {z} from 'zod/v3';
import {useServices} from '../../contexts/ServicesContext';
import {createDerivedId} from '../../domain/ids';
import {GOAL_TYPES, type GoalType} from '../../models/goal';
import {DEFAULT_REST_SECONDS} from '../../models/profile';
import {useWriteRecords} from '../store/useWriteRecords';
import {getPersonalProfileFields, usePersonalForm, type PersonalValues} from './usePersonalForm';
import {useTrainingForm, type TrainingValues} from './useTrainingForm';

export interface GoalChoiceValues {
  goalTypes: GoalType[];
}

interface ProfileSetup {
  personalForm: UseFormReturn<PersonalValues>;
  goalsForm: UseFormReturn<GoalChoiceValues>;
  trainingForm: UseFormReturn<TrainingValues>;
  /** Stores the profile and the goals. Each form must have passed its validation. */
  saveProfile(): Promise<boolean>;
}

/** Holds the forms of all setup steps, so that going back loses no answer. */
export function useProfileSetup(): ProfileSetup {
  const {t} = useTranslation('onboarding');
  const {clock} = useServices();
  const writeRecords = useWriteRecords();
  const personalForm = usePersonalForm({
    displayName: '',
    birthYear: '',
    sex: 'unset',
    unit: usesMetricSystem() ? 'metric' : 'imperial',
    experience: 'beginner',
  });
  const goalsForm = useForm<GoalChoiceValues>({
    defaultValues: {goalTypes: []},
    resolver: zodResolver(
      z.object({goalTypes: z.array(z.enum(GOAL_TYPES)).min(1, t('setup.goals.required'))}),
    ),
  });
  const trainingForm = useTrainingForm({
    equipment: [],
    availableDays: [1, 3, 5],
    sessionMinutes: 30,
  });

  function saveProfile(): Promise<boolean> {
    return writeRecords(({uid}) => ({
      // Derived ids keep a repeated save from duplicating the goals.
      goals: goalsForm.getValues('goalTypes').map(type => ({
        id: createDerivedId(uid, 'setupGoal', type),
        type,
        startDate: clock.getToday(),
        active: true,
      })),
      profiles: [
        {
          id: uid,
          ...getPersonalProfileFields(personalForm.getValues()),
          ...trainingForm.getValues(),
          isQuiet: false,
          restSeconds: DEFAULT_REST_SECONDS,
          createdAt: clock.getNow(),
        },
      ],
    }));
  }

  return {personalForm, goalsForm, trainingForm, saveProfile};
}
