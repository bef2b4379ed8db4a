import { createFakeEventStream } from '@test/fakes';

import { getRetryDelayMs, IDLE_TIMEOUT_MS, keepStreamOpen } from './stream-connection';

function openStream() {
  jest.useFakeTimers();
  const eventStream = createFakeEventStream();
  const close = keepStreamOpen(eventStream, { onEvent: jest.fn(), onDisconnect: jest.fn() });
  const { connections } = eventStream;

  async function failAndWait(durationMs: number) {
    connections.at(-1)?.fail(new Error('Connection lost'));
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  function sendEvent(event: string) {
    connections.at(-1)?.sendEvent({ event, data: '{}' });
  }
  return { connections, close, failAndWait, sendEvent };
}

test('the retry delay doubles up to a minute', () => {
  const delaysMs = [0, 1, 2, 6, 2000].map((failureCount) => getRetryDelayMs(failureCount, 1));

  expect(delaysMs).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('reconnects within a second of the first failure', async () => {
  const { connections, failAndWait } = openStream();

  await failAndWait(1000);

  expect(connections).toHaveLength(2);
});

test.each([
  ['ping', 4],
  ['ready', 3],
])('after two failures and a "%s" event, a third leaves %d attempts', async (event, count) => {
  const { connections, failAndWait, sendEvent } = openStream();
  await failAndWait(1000);
  await failAndWait(2000);

  sendEvent(event);
  await failAndWait(1000);

  expect(connections).toHaveLength(count);
});

test('replaces a silent stream', async () => {
  const { connections } = openStream();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + 1000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a ping keeps the stream open', async () => {
  const { connections, sendEvent } = openStream();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  sendEvent('ping');
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([false]);
});

test('closing cancels a pending retry', async () => {
  const { connections, close, failAndWait } = openStream();
  await failAndWait(0);

  close();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(connections).toHaveLength(1);
});
