// Fakes that only Jest needs. Those that the dev entry point shares are in dev/fakes.
import type { EventSourceMessage } from 'eventsource-parser';

import { createListeners } from '@/lib/listeners';
import type { EventStream } from '@/services/event-stream';
import type { FileStore, TextFile } from '@/services/file-store';
import type { Network } from '@/services/network';
import type { KeyValueStore } from '@/services/storage';

export function createMemoryStore() {
  const values = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    clear: async () => values.clear(),
  };
  return { ...store, values };
}

export function createFakeNetwork(isInitiallyOnline: boolean) {
  const listeners = createListeners<boolean>();
  let isOnline = isInitiallyOnline;
  const network: Network = {
    subscribe(listener) {
      listener(isOnline);
      return listeners.subscribe(listener);
    },
  };
  return {
    ...network,
    setOnline(value: boolean) {
      isOnline = value;
      listeners.notify(value);
    },
  };
}

interface FakeFileStore extends FileStore {
  sharedFiles: TextFile[];
  /** The content of the file that the user picks; null cancels the picker. */
  bytesToPick: Uint8Array | null;
}

export function createFakeFileStore(): FakeFileStore {
  const fileStore: FakeFileStore = {
    sharedFiles: [],
    bytesToPick: null,
    shareFile: async (file) => void fileStore.sharedFiles.push(file),
    async pickFile() {
      const bytes = fileStore.bytesToPick;
      return bytes && { sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    async deleteFiles() {
      fileStore.sharedFiles = [];
    },
  };
  return fileStore;
}

interface FakeConnection {
  sendEvent: (event: EventSourceMessage) => void;
  fail: (error: Error) => void;
  signal: AbortSignal;
}

export function createFakeEventStream(): EventStream & { connections: FakeConnection[] } {
  const connections: FakeConnection[] = [];
  return {
    connections,
    read: (sendEvent, signal) =>
      new Promise((_resolve, fail) => {
        connections.push({ sendEvent, fail, signal });
        signal.addEventListener('abort', () => fail(new Error('The stream was aborted')));
      }),
  };
}
