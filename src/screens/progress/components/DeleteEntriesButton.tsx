import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {IconButton} from '../../../components/IconButton';
import {Trash} from '../../../components/icons';
import {useHasManualHealthEntries} from '../../../hooks/health/useHasManualHealthEntries';
import {useDeleteAllHealthEntries} from '../../../hooks/health/useSaveHealthEntries';
import {showToast} from '../../../lib/toast';

export function DeleteEntriesButton(): ReactElement | null {
  const {t} = useTranslation(['health', 'common']);
  const hasEntries = useHasManualHealthEntries();
  const deleteAllEntries = useDeleteAllHealthEntries();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    deleteAllEntries().catch(() =>
      showToast({tone: 'error', message: t('common:errors.saveFailed')}),
    );
  }

  return hasEntries ? (
    <>
      <IconButton
        icon={Trash}
        accessibilityLabel={t('entries.deleteAll')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('entries.deleteAllTitle')}
        message={t('entries.deleteAllMessage')}
        confirmLabel={t('entries.deleteAllConfirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  ) : null;
}
