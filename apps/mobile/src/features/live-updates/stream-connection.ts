import type { EventSourceMessage } from 'eventsource-parser';

import type { EventStream } from '@/services/event-stream';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** The server pings every 25 s, so a stream that is silent for this long is dead. */
export const IDLE_TIMEOUT_MS = 60_000;

/** Doubles with each failure. `random`, from 0 to 1, spreads the reconnections after a restart. */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + random)) / 2;
}

interface StreamListeners {
  onEvent: (event: EventSourceMessage) => void;
  onDisconnect: () => void;
}

/** Reads `eventStream`, and reconnects with backoff until the returned function is called. */
export function keepStreamOpen(
  eventStream: EventStream,
  { onEvent, onDisconnect }: StreamListeners,
): () => void {
  let failureCount = 0;
  let abortController: AbortController;
  /** The idle timeout while connected, and the retry delay otherwise. */
  let timer: ReturnType<typeof setTimeout>;

  function disconnect(): void {
    clearTimeout(timer);
    abortController.abort();
    onDisconnect();
  }

  function scheduleReconnection(): void {
    disconnect();
    timer = setTimeout(connect, getRetryDelayMs(failureCount, Math.random()));
    failureCount += 1;
  }

  function restartIdleTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
  }

  function connect(): void {
    abortController = new AbortController();
    const { signal } = abortController;

    function handleEvent(event: EventSourceMessage): void {
      if (signal.aborted) return;
      // "ready" does not reset the backoff, since a proxy may close each stream right after it.
      if (event.event !== 'ready') failureCount = 0;
      restartIdleTimeout();
      onEvent(event);
    }

    function handleEnd(): void {
      if (!signal.aborted) scheduleReconnection();
    }

    restartIdleTimeout();
    eventStream.read(handleEvent, signal).then(handleEnd, handleEnd);
  }

  connect();
  return disconnect;
}
