import { renderApp } from '@test/render';
import { createTestServices } from '@test/services';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { createDevicePush } from '@/services/push';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const notifications = jest.mocked(Notifications);

const TAP_RESPONSE = {
  notification: { request: { content: { data: { path: '/friends' } } } },
} as unknown as Notifications.NotificationResponse;

async function launchWithDevicePush(): Promise<void> {
  const services = await createTestServices();
  const { subscribeToTaps } = createDevicePush();
  renderApp('/', { ...services, push: { ...services.push, subscribeToTaps } });
}

test('an unknown link offers a way back', async () => {
  renderApp('/unknown', await createTestServices());

  expect(await screen.findByRole('button', { name: /Radar/ })).toBeOnTheScreen();
});

test('a tapped notification opens its screen', async () => {
  await launchWithDevicePush();
  await screen.findByRole('heading', { name: 'Radar' });

  const [reportTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall ?? [];
  act(() => reportTap?.(TAP_RESPONSE));

  expect(await screen.findByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
});

test('a notification that launches the app opens its screen above Radar', async () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  await launchWithDevicePush();
  await screen.findByRole('heading', { name: 'Friends' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Radar' })).toBeOnTheScreen();
});
