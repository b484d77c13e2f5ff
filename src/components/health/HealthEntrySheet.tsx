import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryType} from '../../domain/health/entries';
import {useToday} from '../../hooks/useToday';
import {Sheet} from '../Sheet';
import {HealthEntryForm} from './HealthEntryForm';

interface HealthEntrySheetProps {
  /** Null closes the sheet. */
  entryType: EntryType | null;
  /** Defaults to today. */
  date?: string;
  onClose(): void;
}

export function HealthEntrySheet({
  entryType,
  date,
  onClose,
}: HealthEntrySheetProps): ReactElement | null {
  const {t} = useTranslation('health');
  const today = useToday();
  return (
    entryType && (
      <Sheet isOpen title={t(`entry.titles.${entryType}`)} onClose={onClose}>
        <HealthEntryForm entryType={entryType} initialDate={date ?? today} onDone={onClose} />
      </Sheet>
    )
  );
}
