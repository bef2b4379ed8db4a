import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { EmptyState } from '@/components/empty-state';
import type { IconSource } from '@/components/icon';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { SkeletonRows } from '@/components/skeleton';

interface EmptyListProps {
  query: UseQueryResult;
  icon: IconSource;
  title: string;
  message: string;
}

/** The loading, error and empty states of Watchlist and Alerts. */
export function EmptyList({ query, ...content }: EmptyListProps) {
  if (query.data === undefined) {
    return (
      <LocalQueryFallback query={query}>
        <SkeletonRows rowCount={4} />
      </LocalQueryFallback>
    );
  }
  return (
    <EmptyState
      {...content}
      action={{ label: 'Browse items', onPress: () => router.dismissTo('/economy') }}
    />
  );
}
