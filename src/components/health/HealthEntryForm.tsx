import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ENTRY_KINDS, type EntryType} from '../../domain/health/entries';
import {useHealthEntryForm} from '../../hooks/health/useHealthEntryForm';
import {useHealthSamples} from '../../hooks/health/useHealthSamples';
import {useSaveHealthEntries, type ManualChange} from '../../hooks/health/useSaveHealthEntries';
import {showToast, type ToastOptions} from '../../lib/toast';
import {Button} from '../Button';
import {FieldError} from '../Field';
import {Icon} from '../Icon';
import {Lock} from '../icons';
import {useSheetDiscardGuard} from '../Sheet';
import {Text} from '../Text';
import {EntryDateStepper} from './EntryDateStepper';
import {HealthEntryField} from './HealthEntryField';

interface HealthEntryFormProps {
  entryType: EntryType;
  initialDate: string;
  onDone(): void;
}

/** Adds, edits or deletes the manual entry of one date. */
export function HealthEntryForm({
  entryType,
  initialDate,
  onDone,
}: HealthEntryFormProps): ReactElement {
  const {t} = useTranslation(['health', 'common']);
  const [date, setDate] = useState(initialDate);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const saveEntries = useSaveHealthEntries();
  const {data: samples = []} = useHealthSamples(date);
  const kinds = ENTRY_KINDS[entryType];
  const storedSamples = samples.filter(
    sample =>
      sample.source === 'manual' &&
      sample.date === date &&
      kinds.some(kind => kind === sample.kind),
  );
  const {control, handleSubmit, formState} = useHealthEntryForm({kinds, date, storedSamples});
  useSheetDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  async function writeChanges(changes: ManualChange[], toast: ToastOptions): Promise<void> {
    try {
      await saveEntries(changes);
    } catch {
      setHasWriteFailed(true);
      return;
    }
    showToast(toast);
    onDone();
  }

  function restoreEntry(): void {
    const changes = kinds.map(kind => ({
      kind,
      date,
      value: storedSamples.find(sample => sample.kind === kind)?.value ?? null,
    }));
    saveEntries(changes).catch(() =>
      showToast({tone: 'error', message: t('common:errors.saveFailed')}),
    );
  }

  function deleteEntry(): Promise<void> {
    return writeChanges(
      kinds.map(kind => ({kind, date, value: null})),
      {
        tone: 'info',
        message: t('entry.deleted'),
        action: {label: t('common:actions.undo'), onPress: restoreEntry},
      },
    );
  }

  const saveEntry = handleSubmit(changes =>
    writeChanges(changes, {tone: 'success', message: t('entry.saved')}),
  );

  return (
    <>
      <EntryDateStepper date={date} onChange={setDate} />
      {entryType === 'checkIn' && <Text variant="secondary">{t('entry.checkInHint')}</Text>}
      {kinds.map(kind => (
        <HealthEntryField key={kind} control={control} kind={kind} />
      ))}
      {hasWriteFailed && <FieldError message={t('common:errors.saveFailed')} />}
      <Button
        label={t('common:actions.save')}
        isLoading={formState.isSubmitting}
        onPress={saveEntry}
      />
      {storedSamples.length > 0 && (
        <Button label={t('entry.delete')} variant="danger" size="medium" onPress={deleteEntry} />
      )}
      <View className="flex-row items-center gap-2.5 px-1">
        <Icon icon={Lock} size={16} color="textSecondary" />
        <Text variant="secondary" className="flex-1">
          {t('deviceOnlyDetail')}
        </Text>
      </View>
    </>
  );
}
