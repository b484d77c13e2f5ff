import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import type {ImportLogEntry} from '../../../models/importLog';

interface UndoImportButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  entry: ImportLogEntry;
  onUndo(entry: ImportLogEntry): void;
}

/** Calls `onUndo` once the user has confirmed. */
export function UndoImportButton({
  entry,
  onUndo,
  ...buttonProps
}: UndoImportButtonProps): ReactElement {
  const {t} = useTranslation('importExport');
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmUndo(): void {
    setIsConfirming(false);
    onUndo(entry);
  }

  return (
    <>
      <Button
        label={t('undo.action')}
        variant="neutral"
        {...buttonProps}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('undo.title')}
        message={t('undo.message', {fileName: entry.fileName})}
        confirmLabel={t('undo.confirm')}
        onConfirm={confirmUndo}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
