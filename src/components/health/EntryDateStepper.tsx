import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addDays} from '../../domain/dates';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {IconButton} from '../IconButton';
import {ChevronLeft, ChevronRight} from '../icons';
import {Text} from '../Text';

interface EntryDateStepperProps {
  date: string;
  onChange(date: string): void;
}

/** Steps through the dates up to today. */
export function EntryDateStepper({date, onChange}: EntryDateStepperProps): ReactElement {
  const {t} = useTranslation('health');
  const {formatDate} = useFormatters();
  const today = useToday();
  const relativeLabels = {[today]: t('entry.today'), [addDays(today, -1)]: t('entry.yesterday')};
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('entry.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Text variant="rowTitle" aria-live="polite" className="flex-1 text-center">
        {relativeLabels[date] ?? formatDate(date, 'withYear')}
      </Text>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('entry.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}
