import { randomUUID } from 'expo-crypto';
import { v5 as createUuidV5 } from 'uuid';

// Stored IDs derive from this value, so it never changes.
const ID_NAMESPACE = '6f1d0c52-8a47-4b1e-9c35-2d7e5b90a4c8';

export function createRandomId(): string {
  return randomUUID();
}

/** Returns the same UUID for the same `parts` on every phone. */
export function createNameBasedId(...parts: string[]): string {
  return createUuidV5(JSON.stringify(parts), ID_NAMESPACE);
}
