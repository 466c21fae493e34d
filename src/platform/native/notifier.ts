import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { palette } from '../../theme/tokens';
import type { Notifier } from '../adapters';

/** The same id is the default channel of remote pushes in app.config.ts. */
const CHANNEL_ID = 'alerts';

function readAlertId(data: unknown): string | undefined {
  const hasAlertId = typeof data === 'object' && data !== null && 'alertId' in data;
  return hasAlertId && typeof data.alertId === 'string' ? data.alertId : undefined;
}

function readRemoteAlertId(notification: Notifications.Notification) {
  return readAlertId(notification.request.content.data);
}

/** Notifee shows socket alerts. expo-notifications supplies the device token and remote taps. */
export function createNativeNotifier(): Notifier {
  const shownAlertIds = new Set<string>();
  let hasDeviceToken = false;
  let tapListener: ((alertId: string) => void) | undefined;
  let unreportedTap: string | undefined;

  /** Returns true the first time that it is called for an alert. */
  function claimAlert(alertId: string) {
    const isFirst = !shownAlertIds.has(alertId);
    shownAlertIds.add(alertId);
    return isFirst;
  }

  function reportTap(alertId: string | undefined) {
    if (!alertId) return;
    if (tapListener) tapListener(alertId);
    else unreportedTap = alertId;
  }

  async function handleNotifeeEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportTap(readAlertId(detail.notification?.data));
  }

  function handleRemoteTap(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    reportTap(readRemoteAlertId(response.notification));
  }

  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);
  void notifee
    .getInitialNotification()
    .then((tap) => reportTap(readAlertId(tap?.notification.data)));
  Notifications.addNotificationResponseReceivedListener(handleRemoteTap);
  handleRemoteTap(Notifications.getLastNotificationResponse());
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const alertId = readRemoteAlertId(notification);
      const isShown = alertId !== undefined && claimAlert(alertId);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    subscribeToDeviceToken(channelName, listener) {
      function reportToken({ data }: Notifications.DevicePushToken) {
        hasDeviceToken = true;
        listener({ token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' });
      }
      async function requestToken() {
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: channelName,
          importance: AndroidImportance.HIGH,
          // Notifee's channels are silent by default, and a channel cannot be changed later.
          sound: 'default',
        });
        await Notifications.requestPermissionsAsync();
        reportToken(await Notifications.getDevicePushTokenAsync());
      }
      // A build without push credentials has no token. It still shows socket alerts.
      requestToken().catch(() => undefined);
      const subscription = Notifications.addPushTokenListener(reportToken);
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      const launchTap = unreportedTap;
      tapListener = listener;
      unreportedTap = undefined;
      reportTap(launchTap);
      return () => {
        tapListener = undefined;
      };
    },

    isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,

    async showAlert({ id, title }) {
      const isShownBySystem = hasDeviceToken && AppState.currentState !== 'active';
      if (isShownBySystem || !claimAlert(id)) return;
      await notifee.displayNotification({
        id,
        title,
        data: { alertId: id },
        ios: { sound: 'default' },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'notification_icon',
          color: palette.brandFill,
          pressAction: { id: 'default' },
        },
      });
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },

    async dismissAll() {
      await Promise.all([
        notifee.cancelAllNotifications(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
  };
}
