import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CatalogState} from '../hooks/catalog/useCatalogQuery';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {WifiOff} from './icons';
import {Skeleton} from './Skeleton';

interface CatalogLoadStateProps {
  state: CatalogState;
  offlineMessage: string;
  errorMessage: string;
}

/** Shows why catalog content is not on the phone yet. Renders nothing once it is. */
export function CatalogLoadState({
  state,
  offlineMessage,
  errorMessage,
}: CatalogLoadStateProps): ReactElement | null {
  const {t} = useTranslation();
  switch (state.status) {
    case 'loading':
      return <Skeleton rowCount={5} />;
    case 'offline':
      return <EmptyState icon={WifiOff} title={t('offline.title')} message={offlineMessage} />;
    case 'error':
      return <ErrorState message={errorMessage} onRetry={state.retry} />;
    case 'ready':
      return null;
  }
}
