import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { Skeleton } from './skeleton';

interface LocalQueryFallbackProps {
  query: Pick<UseQueryResult, 'isError'> & { refetch: () => Promise<unknown> };
  /** The skeleton parts shown while `query` loads. */
  children: ReactNode;
}

/** Takes the place of the user's records while they load, or when the database cannot be read. */
export function LocalQueryFallback({ query, children }: LocalQueryFallbackProps) {
  if (query.isError) {
    return (
      <ErrorState
        message="Your saved data couldn’t be read. Nothing was deleted."
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <Skeleton>{children}</Skeleton>;
}
