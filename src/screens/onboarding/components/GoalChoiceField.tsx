import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {GoalTypePicker} from '../../../components/profile/GoalTypePicker';
import {toggleSelection} from '../../../domain/selection';
import type {GoalChoiceValues} from '../../../hooks/profile/useProfileSetup';
import {GOAL_TYPES} from '../../../models/goal';

export function GoalChoiceField({control}: {control: Control<GoalChoiceValues>}): ReactElement {
  const {field, fieldState} = useController({control, name: 'goalTypes'});
  return (
    <Card>
      <Field error={fieldState.error?.message}>
        <GoalTypePicker
          role="checkbox"
          selectedTypes={field.value}
          onPress={type => field.onChange(toggleSelection(GOAL_TYPES, field.value, type))}
        />
      </Field>
    </Card>
  );
}
