import {useTranslation} from 'react-i18next';
import type {PersonalRecord} from '../../domain/session/records';
import {roundToStep} from '../../domain/units';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns a function that names a record and formats its value. */
export function useRecordText(): (record: PersonalRecord) => {label: string; value: string} {
  const {t} = useTranslation('session');
  const {formatAmount, formatWeight} = useFormatters();

  function formatValue({kind, value}: PersonalRecord): string {
    switch (kind) {
      case 'oneRepMaxKg':
        return formatWeight(roundToStep(value, 0.1));
      case 'weightKg':
      case 'lowestWeightKg':
        return formatWeight(value);
      default:
        return formatAmount({[kind]: value});
    }
  }

  return record => ({label: t(`records.${record.kind}`), value: formatValue(record)});
}
