/** What the app asked of the phone, for a developer's console and for the acceptance tests. */
export interface DeviceLog {
  notifications: { id: string; title: string }[];
  badgeCount: number;
  openedUrls: string[];
  tapNotification?: (alertId: string) => void;
}

declare global {
  interface Window {
    device: DeviceLog;
  }
}

export const deviceLog: DeviceLog = { notifications: [], badgeCount: 0, openedUrls: [] };

window.device = deviceLog;
