import {useTranslation} from 'react-i18next';
import type {PersonalRecord} from '../../domain/session/records';
import {convertFromKg, roundToStep} from '../../domain/units';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns a function that names a record and formats its value. */
export function useRecordText(): (record: PersonalRecord) => {label: string; value: string} {
  const {t} = useTranslation('session');
  const {formatAmount, formatWeight, unitSystem, weightUnit} = useFormatters();

  function formatValue({kind, value}: PersonalRecord): string {
    switch (kind) {
      case 'oneRepMaxKg':
        // Rounded after the conversion, as in the chart: rounding kilograms shifts the pounds.
        return `${roundToStep(convertFromKg(value, unitSystem), 0.1)} ${weightUnit}`;
      case 'weightKg':
      case 'lowestWeightKg':
        return formatWeight(value);
      default:
        return formatAmount({[kind]: value});
    }
  }

  return record => ({label: t(`records.${record.kind}`), value: formatValue(record)});
}
