import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {profileSchema, type Profile} from '../../models/profile';

export type TrainingValues = Pick<Profile, 'equipment' | 'availableDays' | 'sessionMinutes'>;

export function useTrainingForm({
  equipment,
  availableDays,
  sessionMinutes,
}: TrainingValues): UseFormReturn<TrainingValues> {
  const {t} = useTranslation('profile');
  const schema = profileSchema
    .pick({equipment: true, sessionMinutes: true})
    .extend({availableDays: profileSchema.shape.availableDays.min(1, t('fields.daysRequired'))});
  return useForm({
    defaultValues: {equipment, availableDays, sessionMinutes},
    resolver: zodResolver(schema),
  });
}
