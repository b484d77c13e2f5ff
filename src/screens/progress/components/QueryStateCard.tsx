import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {ErrorState} from '../../../components/ErrorState';
import {Skeleton} from '../../../components/Skeleton';

interface QueryStateCardProps {
  query: UseQueryResult;
  errorMessage: string;
}

/** Shows the loading or error state of `query`, and nothing once it has succeeded. */
export function QueryStateCard({query, errorMessage}: QueryStateCardProps): ReactElement | null {
  if (query.isSuccess) {
    return null;
  }
  return (
    <Card>
      {query.isError ? (
        <ErrorState message={errorMessage} onRetry={query.refetch} />
      ) : (
        <Skeleton rowCount={1} rowHeight={190} />
      )}
    </Card>
  );
}
