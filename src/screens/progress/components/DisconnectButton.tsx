import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {useHealthActions} from '../../../hooks/health/useHealthActions';
import {showToast} from '../../../lib/toast';

export function DisconnectButton({providerName: provider}: {providerName: string}): ReactElement {
  const {t} = useTranslation(['health', 'common']);
  const {disconnect} = useHealthActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    disconnect().catch(() => showToast({tone: 'error', message: t('common:errors.saveFailed')}));
  }

  return (
    <>
      <Button
        label={t('connection.disconnect')}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('connection.disconnectTitle', {provider})}
        message={t('connection.disconnectMessage', {provider})}
        confirmLabel={t('connection.disconnectConfirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
