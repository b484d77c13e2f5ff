import {useTranslation} from 'react-i18next';
import {useSyncStatus} from './useSyncStatus';

/** Returns the sync state in a few words, such as "Offline · 3 changes waiting". */
export function useSyncStatusLabel(): string {
  const {t} = useTranslation('account');
  const {state, pendingCount} = useSyncStatus();
  const label = t(`sync.labels.${state}`);
  if (pendingCount === 0) {
    return label;
  }
  const waitingLabel = t('sync.waiting', {count: pendingCount});
  return state === 'offline' ? `${label} · ${waitingLabel}` : waitingLabel;
}
