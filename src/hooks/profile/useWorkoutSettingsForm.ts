import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {parseDecimalInput} from '../../domain/decimalInput';
import {convertFromKg, convertToKg, getDisplayWeight} from '../../domain/units';
import {MAX_BAR_WEIGHT_KG, profileSchema, type Profile} from '../../models/profile';

interface WorkoutSettingsValues {
  restSeconds: number;
  /** Empty for the standard bar. */
  barWeightText: string;
}

interface WorkoutSettingsForm {
  form: UseFormReturn<WorkoutSettingsValues>;
  /** `values` must have passed the form's validation. */
  getProfileFields(values: WorkoutSettingsValues): Pick<Profile, 'restSeconds' | 'barWeightKg'>;
}

export function useWorkoutSettingsForm(profile: Profile): WorkoutSettingsForm {
  const {t} = useTranslation('profile');
  const {unit, barWeightKg} = profile;
  const maxBarWeight = Math.floor(convertFromKg(MAX_BAR_WEIGHT_KG, unit));
  const storedText = barWeightKg === undefined ? '' : String(getDisplayWeight(barWeightKg, unit));
  const schema = profileSchema.pick({restSeconds: true}).extend({
    barWeightText: z
      .string()
      .trim()
      .refine(
        text =>
          text === '' ||
          text === storedText ||
          (parseDecimalInput(text) ?? Infinity) <= maxBarWeight,
        t('goals.numberRange', {min: 0, max: maxBarWeight}),
      ),
  });
  const form = useForm<WorkoutSettingsValues>({
    defaultValues: {restSeconds: profile.restSeconds, barWeightText: storedText},
    resolver: zodResolver(schema),
  });

  return {
    form,
    getProfileFields({restSeconds, barWeightText}) {
      const typedWeight = parseDecimalInput(barWeightText);
      const typedWeightKg = typedWeight === null ? undefined : convertToKg(typedWeight, unit);
      // Parsing the rounded text of an untouched field would change the stored value.
      return {restSeconds, barWeightKg: barWeightText === storedText ? barWeightKg : typedWeightKg};
    },
  };
}
