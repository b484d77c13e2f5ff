import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PersonalValues} from '../../hooks/profile/usePersonalForm';
import {EXPERIENCE_LEVELS} from '../../models/exercise';
import {SEXES, UNIT_SYSTEMS} from '../../models/profile';
import {Card} from '../Card';
import {Chip, ChipRow} from '../Chip';
import {Field} from '../Field';
import {FormField} from '../FormField';
import {RadioRow} from '../RadioRow';
import {SegmentedControl} from '../SegmentedControl';

interface FieldsProps {
  control: Control<PersonalValues>;
}

export function PersonalFields({control}: FieldsProps): ReactElement {
  const {t} = useTranslation('profile');
  const {field: sex} = useController({control, name: 'sex'});
  const {field: unit} = useController({control, name: 'unit'});
  return (
    <Card className="gap-3">
      <FormField
        control={control}
        name="displayName"
        label={t('fields.name')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="birthYear"
        kind="integer"
        label={t('fields.birthYear')}
        autoComplete="birthdate-year"
      />
      <Field label={t('fields.sex')}>
        <ChipRow isWrapping>
          {SEXES.map(value => (
            <Chip
              key={value}
              role="radio"
              label={t(`fields.sexes.${value}`)}
              isSelected={sex.value === value}
              onPress={() => sex.onChange(value)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('fields.units')}>
        <SegmentedControl
          background="inset"
          accessibilityLabel={t('fields.units')}
          options={UNIT_SYSTEMS.map(value => ({value, label: t(`fields.unitSystems.${value}`)}))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Field>
    </Card>
  );
}

export function ExperienceField({control}: FieldsProps): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {field} = useController({control, name: 'experience'});
  return (
    <Card title={t('fields.experience')} role="radiogroup" className="gap-[7px]">
      {EXPERIENCE_LEVELS.map(level => (
        <RadioRow
          key={level}
          title={t(`common:experience.${level}`)}
          subtitle={t(`fields.experienceHints.${level}`)}
          isSelected={field.value === level}
          onPress={() => field.onChange(level)}
        />
      ))}
    </Card>
  );
}
