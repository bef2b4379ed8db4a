import { createListeners } from '@/lib/listeners';
import type { Push, PushMessage, PushPermission } from '@/services/push';

export interface FakePush extends Push {
  permission: PushPermission;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  delivered: PushMessage[];
  scheduled: (PushMessage & { at: Date })[];
  systemSettingsOpenCount: number;
  tapMessage: (message: PushMessage) => void;
}

/** Records notifications in place of showing them. */
export function createFakePush(): FakePush {
  const tapListeners = createListeners<string>();
  const push: FakePush = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    delivered: [],
    scheduled: [],
    systemSettingsOpenCount: 0,
    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === 'undetermined') push.permission = push.promptAnswer;
      return push.permission;
    },
    async openSystemSettings() {
      push.systemSettingsOpenCount += 1;
    },
    async deliver(message) {
      if (push.permission === 'granted') push.delivered.push(message);
    },
    async schedule(message, at) {
      if (push.permission !== 'granted') return;
      push.scheduled = [
        ...push.scheduled.filter(({ id }) => id !== message.id),
        { ...message, at },
      ];
    },
    async cancel(id) {
      push.scheduled = push.scheduled.filter((message) => message.id !== id);
    },
    async cancelAll() {
      push.scheduled = [];
      push.delivered = [];
    },
    subscribeToTaps: tapListeners.subscribe,
    tapMessage: ({ path }) => tapListeners.notify(path),
  };
  return push;
}
