import { useEffect } from 'react';

import { showFailure } from '../components/feedback';
import { sendReadMark } from '../hooks/useReadState';
import { ALERT_LIST_KEY, readCachedItems } from '../offline/queryCache';
import { openUserStorage } from '../offline/userStorage';
import { getAdapters } from '../platform/adapters';
import { fetchAlert, markAlertsRead, type Alert } from '../services/alerts';
import { openLink, openTarget } from './destinations';

const REMEMBERED_TAP_COUNT = 50;

export function openAlert(alert: Alert) {
  openTarget(alert);
  if (!alert.read) sendReadMark(markAlertsRead({ alertId: alert.id }));
}

/** Android reports the launch tap again on later cold starts, so each tap is remembered. */
async function handleTap(userId: string, alertId: string) {
  const storage = openUserStorage<string[]>(userId, 'local');
  const tappedIds = (await storage.read('tapped-alerts')) ?? [];
  if (tappedIds.includes(alertId)) return;
  await storage.write('tapped-alerts', [alertId, ...tappedIds].slice(0, REMEMBERED_TAP_COUNT));
  const cached = readCachedItems<Alert>(ALERT_LIST_KEY).find(({ id }) => id === alertId);
  openAlert(cached ?? (await fetchAlert(alertId)));
}

/** Opens the targets of notification taps and links, once the navigator is ready. */
export function useExternalNavigation(userId: string, isReady: boolean) {
  useEffect(() => {
    if (!isReady) return undefined;
    const { notifier, system } = getAdapters();
    // Two libraries can report the same tap, so taps are handled one at a time.
    let lastTap = Promise.resolve();
    const unsubscribeFromTaps = notifier.subscribeToTaps((alertId) => {
      lastTap = lastTap.then(() => handleTap(userId, alertId)).catch(showFailure);
    });
    const unsubscribeFromLinks = system.subscribeToLinks(openLink);
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromLinks();
    };
  }, [userId, isReady]);
}
