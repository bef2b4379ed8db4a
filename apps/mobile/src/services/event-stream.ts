import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

export interface EventStream {
  /** Reads `/events` until the server ends the stream. Rejects on a failure or an abort. */
  read: (onEvent: (event: EventSourceMessage) => void, signal: AbortSignal) => Promise<void>;
}

export function createEventStream(apiUrl: string): EventStream {
  return {
    async read(onEvent, signal) {
      // React Native's own fetch buffers the whole body; Expo's streams it.
      const response = await fetch(`${apiUrl}/events`, {
        headers: { Accept: 'text/event-stream' },
        signal,
      });
      if (!response.ok || response.body === null) {
        throw new Error(`GET /events answered status=${response.status}`);
      }
      const parser = createParser({ onEvent });
      const decoder = new TextDecoder();
      const reader = response.body.getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    },
  };
}
