import type { Notifier } from '../../src/platform/adapters';
import { launchParameters } from '../launchParameters';
import { deviceLog } from './deviceLog';
import { isDenied } from './permissions';

export const browserNotifier: Notifier = {
  subscribeToDeviceToken(_channelName, listener) {
    const token = sessionStorage.getItem('device-token') ?? crypto.randomUUID();
    sessionStorage.setItem('device-token', token);
    listener({ token, platform: 'android' });
    return () => undefined;
  },
  subscribeToTaps(listener) {
    const launchAlertId = launchParameters.get('notification');
    if (launchAlertId) listener(launchAlertId);
    deviceLog.tapNotification = listener;
    return () => delete deviceLog.tapNotification;
  },
  isPermitted: async () => !isDenied('notifications'),
  async showAlert({ id, title }) {
    deviceLog.notifications.push({ id, title });
  },
  async setBadgeCount(count) {
    deviceLog.badgeCount = count;
  },
  async dismissAll() {
    deviceLog.notifications = [];
  },
};
