import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  convertFromInputUnit,
  convertToInputUnit,
  getInputLimits,
  parseFeetAndInches,
  parseHealthInput,
  splitFeetAndInches,
} from '../../domain/health/manualInput';
import {roundToStep} from '../../domain/units';
import type {HealthSample, ManualKind} from '../../models/healthSample';
import type {UnitSystem} from '../../models/profile';
import {useFormatters} from '../useFormatters';
import {useHealthFormatters} from './useHealthFormatters';
import type {ManualChange} from './useSaveHealthEntries';

/** The typed text. For an imperial height, `height` holds the feet. */
export type EntryTexts = Record<ManualKind | 'heightInches', string>;

const EMPTY_TEXTS: EntryTexts = {
  weight: '',
  height: '',
  heightInches: '',
  sleep: '',
  restingHR: '',
  hrv: '',
};

interface EntryFormOptions {
  kinds: readonly ManualKind[];
  date: string;
  /** The manual samples of `kinds` that `date` already has. */
  storedSamples: readonly HealthSample[];
}

/** Returns a form that submits the changes to store. An emptied field deletes its sample. */
export function useHealthEntryForm({
  kinds,
  date,
  storedSamples,
}: EntryFormOptions): UseFormReturn<EntryTexts, unknown, ManualChange[]> {
  const {t} = useTranslation('health');
  const {unitSystem} = useFormatters();
  const {getInputUnit, formatHealthValue} = useHealthFormatters();
  const storedTexts = createTexts(storedSamples, unitSystem);

  function getRangeMessage(kind: ManualKind): string {
    const {min, max} = getInputLimits(kind, unitSystem);
    if (kind === 'height' && unitSystem === 'imperial') {
      const formatLimit = (inches: number): string =>
        formatHealthValue(kind, convertFromInputUnit(kind, inches, unitSystem));
      return t('entry.feetOutOfRange', {min: formatLimit(min), max: formatLimit(max)});
    }
    return t('entry.outOfRange', {min, max, unit: getInputUnit(kind)});
  }

  const schema = z.custom<EntryTexts>().transform((texts, context) => {
    const addError = (kind: ManualKind, message: string): void =>
      context.addIssue({code: 'custom', path: [kind], message});
    const changes: ManualChange[] = [];
    const isOptional = kinds.length > 1;
    if (isOptional && kinds.every(kind => texts[kind].trim() === '')) {
      addError('sleep', t('entry.emptyCheckIn'));
    }
    for (const kind of kinds) {
      const value = parseTexts(kind, texts, unitSystem);
      if (value === null && !(isOptional && texts[kind].trim() === '')) {
        addError(kind, getRangeMessage(kind));
      }
      // The texts are rounded, so an unedited field must not replace its stored value.
      if (value !== parseTexts(kind, storedTexts, unitSystem)) {
        changes.push({kind, date, value});
      }
    }
    return changes;
  });

  return useForm({
    values: storedTexts,
    resetOptions: {keepDirtyValues: true},
    resolver: zodResolver(schema),
  });
}

function parseTexts(kind: ManualKind, texts: EntryTexts, unitSystem: UnitSystem): number | null {
  return kind === 'height' && unitSystem === 'imperial'
    ? parseFeetAndInches(texts.height, texts.heightInches)
    : parseHealthInput(kind, texts[kind], unitSystem);
}

function createTexts(samples: readonly HealthSample[], unitSystem: UnitSystem): EntryTexts {
  const texts = {...EMPTY_TEXTS};
  for (const {kind, value} of samples) {
    if (kind === 'height' && unitSystem === 'imperial') {
      const {feet, inches} = splitFeetAndInches(value);
      texts.height = String(feet);
      texts.heightInches = String(inches);
    } else if (kind !== 'bmi') {
      texts[kind] = String(roundToStep(convertToInputUnit(kind, value, unitSystem), 0.01));
    }
  }
  return texts;
}
