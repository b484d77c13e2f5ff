import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {showToast} from '../../lib/toast';
import {useHealthActions} from './useHealthActions';
import {useHealthConnection, type HealthStatus} from './useHealthConnection';

type StepName = 'connect' | 'openSettings' | 'install' | 'retry';

const STEP_NAMES: Partial<Record<HealthStatus, StepName>> = {
  notConnected: 'connect',
  installRequired: 'install',
  denied: 'openSettings',
  noData: 'openSettings',
  connected: 'openSettings',
  failed: 'retry',
};

export interface HealthNextStep {
  status: HealthStatus;
  providerName: string;
  /** Explains `status`. Empty while it is loading. */
  message: string;
  /** What the user can do about `status`. It shows a toast if it fails. */
  action?: {label: string; isLoading: boolean; onPress(): void};
}

export function useHealthNextStep(): HealthNextStep {
  const {t} = useTranslation('health');
  const {healthStore} = useServices();
  const {status, provider: providerId} = useHealthConnection();
  const {connect, refresh, isConnecting, isRefreshing} = useHealthActions();
  const provider = t(`providers.${providerId}`);
  const stepName = STEP_NAMES[status];
  const openSettings = (): Promise<void> => healthStore.openSettings();
  const steps = {connect, retry: refresh, install: openSettings, openSettings};

  return {
    status,
    providerName: provider,
    message: status === 'loading' ? '' : t(`connection.messages.${status}`, {provider}),
    action: stepName && {
      label: t(`connection.actions.${stepName}`, {provider}),
      isLoading: isConnecting || isRefreshing,
      onPress() {
        steps[stepName]().catch(() =>
          showToast({tone: 'error', message: t('connection.actionFailed', {provider})}),
        );
      },
    },
  };
}
