import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {convertToInputUnit, splitFeetAndInches} from '../../domain/health/manualInput';
import {roundToStep} from '../../domain/units';
import {formatOneDecimal} from '../../i18n/formatOneDecimal';
import type {HealthKind, ManualKind} from '../../models/healthSample';
import {useFormatters} from '../useFormatters';

export interface HealthFormatters {
  /** The unit in which a value is typed. An imperial height is typed as feet and inches. */
  getInputUnit(kind: ManualKind): string;
  /** "80.0 kg", "5 ft 11 in", "7.5 h" or "24.7". */
  formatHealthValue(kind: HealthKind, value: number): string;
}

export function useHealthFormatters(): HealthFormatters {
  const {t} = useTranslation('health');
  const {unitSystem, weightUnit} = useFormatters();
  return useMemo(() => {
    function getInputUnit(kind: ManualKind): string {
      if (kind === 'height') {
        return t(unitSystem === 'imperial' ? 'units.feet' : 'units.centimeters');
      }
      return kind === 'weight' ? weightUnit : t(`units.${kind}`);
    }

    function formatHealthValue(kind: HealthKind, value: number): string {
      if (kind === 'bmi') {
        return formatOneDecimal(value);
      }
      if (kind === 'height' && unitSystem === 'imperial') {
        const {feet, inches} = splitFeetAndInches(value);
        return `${feet} ${t('units.feet')} ${inches} ${t('units.inches')}`;
      }
      const inputValue = convertToInputUnit(kind, value, unitSystem);
      const number =
        kind === 'weight' ? formatOneDecimal(inputValue) : roundToStep(inputValue, 0.1);
      return `${number} ${getInputUnit(kind)}`;
    }

    return {getInputUnit, formatHealthValue};
  }, [t, unitSystem, weightUnit]);
}
