import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TargetInput} from '../../domain/targetInput';
import {useFormatters} from '../../hooks/useFormatters';
import type {Exercise} from '../../models/exercise';
import {NumberField, type TextFieldProps} from '../TextField';
import type {TargetForm} from './useTargetForm';

interface TargetFieldsProps {
  form: TargetForm;
  exercise: Exercise | undefined;
}

/** The fields for sets, for reps, duration or distance, and for an optional weight. */
export function TargetFields({form, exercise}: TargetFieldsProps): ReactElement {
  const {t} = useTranslation('training');
  const {weightUnit, distanceUnit} = useFormatters();
  const acceptsWeight =
    form.metric === 'reps' || exercise?.needsWeight || form.input.weightKg !== '';

  function getFieldProps(field: keyof TargetInput): Omit<TextFieldProps, 'label'> {
    const error = field === 'minutes' ? undefined : form.errors[field];
    return {
      value: form.input[field],
      onChangeText: text => form.setText(field, text),
      error: error && t(`errors.${error.reason}`, {max: error.max}),
      className: 'flex-1',
    };
  }

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <NumberField isInteger label={t('fields.sets')} {...getFieldProps('sets')} />
        {form.metric === 'reps' && (
          <NumberField isInteger label={t('fields.reps')} {...getFieldProps('reps')} />
        )}
        {form.metric === 'time' && (
          <>
            <NumberField isInteger label={t('fields.minutes')} {...getFieldProps('minutes')} />
            <NumberField isInteger label={t('fields.seconds')} {...getFieldProps('seconds')} />
          </>
        )}
        {form.metric === 'distance' && (
          <NumberField
            label={t('fields.distance')}
            suffix={distanceUnit}
            {...getFieldProps('distanceMeters')}
          />
        )}
      </View>
      {acceptsWeight && (
        <View className="flex-row">
          <NumberField
            label={t(exercise?.isAssisted ? 'fields.assistance' : 'fields.weight')}
            placeholder={t('fields.optional')}
            suffix={weightUnit}
            {...getFieldProps('weightKg')}
          />
        </View>
      )}
    </View>
  );
}
