import type {ReactElement} from 'react';
import {useFormState, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EntryTexts} from '../../hooks/health/useHealthEntryForm';
import {useHealthFormatters} from '../../hooks/health/useHealthFormatters';
import type {ManualChange} from '../../hooks/health/useSaveHealthEntries';
import {useFormatters} from '../../hooks/useFormatters';
import type {ManualKind} from '../../models/healthSample';
import {Field} from '../Field';
import {FormField} from '../FormField';

interface HealthEntryFieldProps {
  control: Control<EntryTexts, unknown, ManualChange[]>;
  kind: ManualKind;
}

export function HealthEntryField({control, kind}: HealthEntryFieldProps): ReactElement {
  const {t} = useTranslation('health');
  const {unitSystem} = useFormatters();
  const {getInputUnit} = useHealthFormatters();
  const {errors} = useFormState({control});

  if (kind === 'height' && unitSystem === 'imperial') {
    return (
      <Field error={errors.height?.message}>
        <View className="flex-row gap-2.5">
          <FormField
            control={control}
            name="height"
            kind="integer"
            label={t('entry.fields.feet')}
            suffix={t('units.feet')}
            error={undefined}
            className="flex-1"
          />
          <FormField
            control={control}
            name="heightInches"
            kind="decimal"
            label={t('entry.fields.inches')}
            suffix={t('units.inches')}
            className="flex-1"
          />
        </View>
      </Field>
    );
  }
  return (
    <FormField
      control={control}
      name={kind}
      kind="decimal"
      label={t(`entry.fields.${kind}`)}
      suffix={getInputUnit(kind)}
    />
  );
}
