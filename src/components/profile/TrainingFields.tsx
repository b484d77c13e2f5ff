import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toggleSelection} from '../../domain/selection';
import type {TrainingValues} from '../../hooks/profile/useTrainingForm';
import {EQUIPMENT} from '../../models/exercise';
import {MAX_SESSION_MINUTES, MIN_SESSION_MINUTES} from '../../models/profile';
import {Card} from '../Card';
import {Chip, ChipRow} from '../Chip';
import {Field} from '../Field';
import {Stepper} from '../Stepper';
import {WeekdayToggles} from '../WeekdayToggles';

export function TrainingFields({control}: {control: Control<TrainingValues>}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {field: equipment} = useController({control, name: 'equipment'});
  const {field: days, fieldState: daysState} = useController({control, name: 'availableDays'});
  const {field: minutes} = useController({control, name: 'sessionMinutes'});
  return (
    <>
      <Card title={t('fields.schedule')} className="gap-2.5">
        <Field label={t('fields.days')} error={daysState.error?.message}>
          <WeekdayToggles value={days.value} onChange={days.onChange} />
        </Field>
        <Stepper
          label={t('fields.sessionLength')}
          value={minutes.value}
          valueText={t('fields.minutes', {count: minutes.value})}
          min={MIN_SESSION_MINUTES}
          max={MAX_SESSION_MINUTES}
          step={5}
          onChange={minutes.onChange}
        />
      </Card>
      <Card title={t('fields.equipment')} className="gap-1.5">
        <Field hint={t('fields.equipmentHint')}>
          <ChipRow isWrapping>
            {EQUIPMENT.map(item => (
              <Chip
                key={item}
                role="checkbox"
                label={t(`common:equipment.${item}`)}
                isSelected={equipment.value.includes(item)}
                onPress={() =>
                  equipment.onChange(toggleSelection(EQUIPMENT, equipment.value, item))
                }
              />
            ))}
          </ChipRow>
        </Field>
      </Card>
    </>
  );
}
