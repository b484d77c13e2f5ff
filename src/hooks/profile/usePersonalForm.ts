import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {getBirthYearRange, MAX_AGE, MIN_AGE, parseBirthYear} from '../../domain/age';
import {MAX_DISPLAY_NAME_LENGTH, profileSchema, type Profile} from '../../models/profile';
import {useToday} from '../useToday';

export interface PersonalValues extends Pick<Profile, 'sex' | 'unit' | 'experience'> {
  displayName: string;
  birthYear: string;
}

type PersonalProfileFields = Pick<Profile, keyof PersonalValues>;

export function getPersonalValues(profile: Profile): PersonalValues {
  const {displayName = '', birthYear, sex, unit, experience} = profile;
  return {displayName, birthYear: String(birthYear), sex, unit, experience};
}

/** `values` must have passed the form's validation. */
export function getPersonalProfileFields(values: PersonalValues): PersonalProfileFields {
  return {
    ...values,
    displayName: values.displayName.trim() || undefined,
    birthYear: Number(values.birthYear),
  };
}

export function usePersonalForm(defaultValues: PersonalValues): UseFormReturn<PersonalValues> {
  const {t} = useTranslation('profile');
  const today = useToday();
  const schema = profileSchema.pick({sex: true, unit: true, experience: true}).extend({
    displayName: z
      .string()
      .trim()
      .max(MAX_DISPLAY_NAME_LENGTH, t('fields.nameTooLong', {count: MAX_DISPLAY_NAME_LENGTH})),
    birthYear: z
      .string()
      .refine(
        text => parseBirthYear(text, today) !== null,
        t('fields.birthYearRange', {...getBirthYearRange(today), minAge: MIN_AGE, maxAge: MAX_AGE}),
      ),
  });
  return useForm({defaultValues, resolver: zodResolver(schema)});
}
