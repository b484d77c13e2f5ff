import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {useHasManualHealthEntries} from '../../../hooks/health/useHasManualHealthEntries';
import {useAuthActions} from '../../../hooks/useAuthActions';
import {useSyncStatus} from '../../../hooks/useSyncStatus';

/** Pushes before it signs out, and loses no change that it has not warned about. */
export function SignOutDialog({onCancel}: {onCancel(): void}): ReactElement {
  const {t} = useTranslation('account');
  const {signOut} = useAuthActions();
  const {state, pendingCount, pushNow} = useSyncStatus();
  const hasHealthEntries = useHasManualHealthEntries();
  const [isPushing, setIsPushing] = useState(false);
  const hasBlockedChanges = pendingCount > 0 && state !== 'syncing';
  const isLosingData = hasBlockedChanges || hasHealthEntries;

  async function confirmSignOut(): Promise<void> {
    setIsPushing(true);
    const remainingCount = await pushNow();
    if (remainingCount === 0 || hasBlockedChanges) {
      await signOut();
    } else {
      setIsPushing(false);
    }
  }

  return (
    <ConfirmDialog
      isOpen
      title={t('signOut.title')}
      message={isLosingData ? undefined : t('signOut.message')}
      confirmLabel={t(isLosingData ? 'signOut.confirmLoss' : 'signOut.action')}
      isDestructive={isLosingData}
      isLoading={isPushing}
      onConfirm={confirmSignOut}
      onCancel={onCancel}>
      {hasBlockedChanges && (
        <Banner tone="warning" message={t('signOut.unsynced', {count: pendingCount})} />
      )}
      {hasHealthEntries && <Banner tone="warning" message={t('signOut.health')} />}
    </ConfirmDialog>
  );
}
