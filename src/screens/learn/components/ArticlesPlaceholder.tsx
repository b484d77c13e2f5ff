import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {BookOpen, WifiOff} from '../../../components/icons';
import {Skeleton} from '../../../components/Skeleton';
import type {CatalogStatus} from '../../../hooks/catalog/useCatalogQuery';

interface ArticlesPlaceholderProps {
  status: CatalogStatus;
  /** Why there is nothing to show once `status` is `ready`. */
  emptyReason: 'noArticles' | 'removed';
  onRetry(): void;
}

export function ArticlesPlaceholder({
  status,
  emptyReason,
  onRetry,
}: ArticlesPlaceholderProps): ReactElement {
  const {t} = useTranslation(['learn', 'common']);
  return (
    <Card>
      {status === 'loading' && <Skeleton rowCount={5} rowHeight={84} />}
      {status === 'offline' && (
        <EmptyState
          icon={WifiOff}
          title={t('common:offline.title')}
          message={t('offlineMessage')}
        />
      )}
      {status === 'error' && <ErrorState message={t('loadFailed')} onRetry={onRetry} />}
      {status === 'ready' && (
        <EmptyState
          icon={BookOpen}
          title={t(`${emptyReason}.title`)}
          message={t(`${emptyReason}.message`)}
        />
      )}
    </Card>
  );
}
