import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {CircleAlert} from '../../../components/icons';
import type {TransferFailure} from '../../../hooks/importExport/useTransferRunner';
import {TransferStepScreen} from './TransferStepScreen';

interface FailureStepProps {
  failure: TransferFailure;
  onDismiss(): void;
}

export function FailureStep({failure, onDismiss}: FailureStepProps): ReactElement {
  const {t} = useTranslation(['importExport', 'common']);
  const {stage, importError: error} = failure;
  const message = error
    ? `${t(`failure.file.${error.code}`, {value: error.value, lineNumber: error.lineNumber})} ${t('failure.unchanged')}`
    : t(`failure.stage.${stage}`);

  return (
    <TransferStepScreen title={t('title')} onBack={onDismiss}>
      <Card role="alert">
        <EmptyState
          tone="danger"
          icon={CircleAlert}
          title={error ? t('failure.fileTitle') : t('common:errors.title')}
          message={message}>
          <Button label={t('failure.dismiss')} variant="tinted" onPress={onDismiss} />
        </EmptyState>
      </Card>
    </TransferStepScreen>
  );
}
