import { useNotificationTaps } from './use-notification-taps';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function AppWideTasks() {
  useNotificationTaps();
  return null;
}
