import type { UseQueryResult } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getErrorMessage } from '@/api/errors';
import { formatRecentTime } from '@/lib/dates';
import { useIsOnline } from '@/services/use-app-status';
import { useNow } from '@/services/use-time';

import { AsOfTag } from './as-of-tag';
import { ErrorState } from './error-state';
import { RetryBanner } from './retry-banner';

const MAX_FRESH_SAMPLE_AGE_MINUTES = 30;

type ServerQuery = Pick<UseQueryResult, 'error' | 'isError' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

interface QueryStatusProps {
  query: ServerQuery;
  /** When the server sampled the data on screen; null if it has no sample yet. */
  sampledAt: string | null | undefined;
}

/** Goes above cached data. Draws nothing while that data is fresh. */
export function QueryStatus({ query, sampledAt }: QueryStatusProps) {
  const isOnline = useIsOnline();
  const now = useNow();
  const isStale =
    sampledAt != null &&
    (!isOnline ||
      query.isError ||
      differenceInMinutes(now, sampledAt) > MAX_FRESH_SAMPLE_AGE_MINUTES);

  return (
    <>
      {isStale && <AsOfTag timeLabel={formatRecentTime(sampledAt, now)} isOffline={!isOnline} />}
      {isOnline && query.isError && (
        <RetryBanner onRetry={() => void query.refetch()} isRetrying={query.isFetching} />
      )}
    </>
  );
}

/** Takes the place of data that has never loaded. */
export function QueryError({ query }: { query: ServerQuery }) {
  const isOnline = useIsOnline();

  return (
    <ErrorState
      title={isOnline ? 'Couldn’t load this' : 'You’re offline'}
      message={
        isOnline
          ? getErrorMessage(query.error)
          : 'Connect once to load this. After that, it works offline too.'
      }
      onRetry={() => void query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}
