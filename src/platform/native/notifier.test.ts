import notifee, { EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createNativeNotifier } from './notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const alert = { id: 'alert-1', title: 'New life update' };
const push = { request: { content: { data: { alertId: alert.id } } } };
const receivePush = () =>
  Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(push);
const flushPromises = () => new Promise(setImmediate);

async function registerDevice(notifier) {
  const listener = jest.fn();
  notifier.subscribeToDeviceToken('Camp news', listener);
  await flushPromises();
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  notifee.getInitialNotification.mockResolvedValue(null);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'abcd' });
});

test('the device token is reported with its platform', async () => {
  expect(await registerDevice(createNativeNotifier())).toHaveBeenCalledWith({
    token: 'abcd',
    platform: Platform.OS,
  });
});

test('the Android channel of alerts has a sound', async () => {
  await registerDevice(createNativeNotifier());

  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({ sound: 'default' }));
});

test('a push that launched the app is reported once the app subscribes', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: push });
  const listener = jest.fn();

  createNativeNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[alert.id]]);
});

test('a tap on a local notification is reported', async () => {
  const listener = jest.fn();
  createNativeNotifier().subscribeToTaps(listener);

  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: { data: { alertId: alert.id } } },
  });

  expect(listener).toHaveBeenCalledWith(alert.id);
});

test('a push is hidden after the socket has shown its alert', async () => {
  await createNativeNotifier().showAlert(alert);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(await receivePush()).toMatchObject({ shouldShowBanner: false });
});

test('a socket alert is hidden after its push has shown', async () => {
  const notifier = createNativeNotifier();

  expect(await receivePush()).toMatchObject({ shouldShowBanner: true });
  await notifier.showAlert(alert);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('in the background, a socket alert is left to the push', async () => {
  const notifier = createNativeNotifier();
  await registerDevice(notifier);
  AppState.currentState = 'background';

  await notifier.showAlert(alert);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a build without push credentials shows socket alerts in the background', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not configured'));
  const notifier = createNativeNotifier();
  await registerDevice(notifier);
  AppState.currentState = 'background';

  await notifier.showAlert(alert);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});
