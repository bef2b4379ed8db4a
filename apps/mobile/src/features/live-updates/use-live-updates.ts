import { useQueryClient, type InvalidateOptions, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { z } from 'zod/v4';
import { create } from 'zustand';

import { SERVER_QUERY_KEY } from '@/api/query-client';
import { useServices } from '@/services/services-context';
import { useIsInForeground, useIsOnline } from '@/services/use-app-status';

import { keepStreamOpen } from './stream-connection';

/** Each topic is the second element of the keys of the queries that it affects. */
const ALL_TOPICS = ['games', 'catalog', 'metrics'];

const refreshEventSchema = z.object({ changedTopics: z.array(z.string()) });

const useConnectionStore = create(() => ({ isConnected: false }));

export function useIsLiveConnected(): boolean {
  return useConnectionStore((state) => state.isConnected);
}

/** Refetches what each server refresh changed, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { eventStream } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const mayHaveMissedEvents = useRef(false);

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    return keepStreamOpen(eventStream, {
      onEvent({ event, data }) {
        if (event === 'refresh') invalidateTopics(queryClient, parseChangedTopics(data));
        if (event !== 'ready') return;
        useConnectionStore.setState({ isConnected: true });
        if (!mayHaveMissedEvents.current) return;
        // The return to the foreground or the network has just started most of these requests.
        invalidateTopics(queryClient, ALL_TOPICS, { cancelRefetch: false });
      },
      onDisconnect() {
        mayHaveMissedEvents.current = true;
        useConnectionStore.setState({ isConnected: false });
      },
    });
  }, [eventStream, queryClient, isOnline, isInForeground]);
}

/** Unreadable `data` still means that something changed. */
function parseChangedTopics(data: string): string[] {
  try {
    return refreshEventSchema.parse(JSON.parse(data)).changedTopics;
  } catch {
    return ALL_TOPICS;
  }
}

function invalidateTopics(
  queryClient: QueryClient,
  topics: string[],
  options?: InvalidateOptions,
): void {
  for (const topic of topics) {
    void queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY, topic] }, options);
  }
}
