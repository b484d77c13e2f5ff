import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncContext} from '../contexts/SessionContext';
import {useRequiredContext} from '../contexts/useRequiredContext';
import {hideToast, showToast} from '../lib/toast';
import {useSession} from './useSession';

/** Shows one toast when the server starts refusing records, however often they are retried. */
export function useRefusalToast(): void {
  const {t} = useTranslation('account');
  const engine = useRequiredContext(SyncContext);
  const refusal = useSyncExternalStore(engine.subscribe, () => engine.getSnapshot().refusal);
  useEffect(() => {
    if (refusal) {
      showToast({tone: 'error', message: t(`sync.messages.${refusal}`)});
    }
  }, [refusal, t]);
}

/** Announces an account's deletion, and hides a toast whose action would use a closed store. */
export function useSessionEndToast(): void {
  const {t} = useTranslation('account');
  const {endReason} = useSession();
  useEffect(() => {
    if (endReason === 'accountDeleted') {
      showToast({tone: 'info', message: t('deleteAccount.done')});
    } else if (endReason === 'signOut') {
      hideToast();
    }
  }, [endReason, t]);
}
