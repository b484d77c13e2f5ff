import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {CircleAlert} from './icons';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry(): void;
}

export function ErrorState({title, message, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      tone="danger"
      icon={CircleAlert}
      title={title ?? t('errors.title')}
      message={message}>
      <Button label={t('actions.retry')} variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}
