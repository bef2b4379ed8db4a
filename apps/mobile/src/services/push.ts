import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Unsubscribe } from '@/lib/listeners';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** Android lists these names in the system's notification settings. */
const CHANNEL_NAMES = {
  alerts: 'Price alerts',
  weeklyReport: 'Weekly report',
  achievements: 'Achievements',
  missionReminder: 'Mission reminder',
};

export interface PushMessage {
  /** A message replaces an earlier one with the same `id`. */
  id: string;
  channel: keyof typeof CHANNEL_NAMES;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Without permission, `deliver` and `schedule` show nothing. */
  deliver: (message: PushMessage) => Promise<void>;
  schedule: (message: PushMessage, at: Date) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Cancels scheduled messages and removes delivered ones. */
  cancelAll: () => Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
}

function mapPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<PushPermission> {
  return mapPermission(await Notifications.getPermissionsAsync());
}

/** Does nothing on iOS. Android 13 shows the permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

async function submitMessage(
  { id, title, body, path }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if ((await getPermission()) !== 'granted') return;
  await createChannels();
  const content = { title, body, data: { path } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

function subscribeToTaps(listener: (path: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDevicePush(): Push {
  // An open app shows its own toast, so the system only lists the notification.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission,
    async requestPermission() {
      await createChannels();
      return mapPermission(await Notifications.requestPermissionsAsync());
    },
    openSystemSettings: () => Linking.openSettings(),
    deliver: (message) => submitMessage(message, { channelId: message.channel }),
    schedule: (message, at) =>
      submitMessage(message, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: message.channel,
      }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
