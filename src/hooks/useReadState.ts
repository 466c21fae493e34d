import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '../offline/connection';
import { refreshTopics } from '../offline/queryCache';
import {
  countUnreadAlerts,
  markAlertsRead,
  recordOpening,
  type OpenedTarget,
  type Section,
} from '../services/alerts';
import { useApiQuery } from './useApiQuery';

export function useUnreadCountQuery() {
  return useApiQuery({
    queryKey: ['unread-count'],
    fetchData: countUnreadAlerts,
    refreshOn: ['alert'],
  });
}

/** Returns 0 until the count has loaded. */
export function useUnreadCount() {
  return useUnreadCountQuery().data?.unreadCount ?? 0;
}

/** Read marks are not queued: after a failure the alert stays unread, which loses nothing. */
export function sendReadMark(request: Promise<unknown>) {
  request.then(
    () => refreshTopics(['alert']),
    () => undefined
  );
}

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True while the user can see the screen. */
export function useIsScreenVisible() {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background'
  );
  return useIsFocused() && !isInBackground;
}

/** Records a read receipt for the record on screen, and again when a new alert may be about it. */
export function useRecordOpening(target: OpenedTarget | undefined) {
  const { targetType, targetId } = target ?? {};
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const unreadCount = useUnreadCount();
  useEffect(() => {
    if (!targetType || !targetId || !isVisible || isOffline) return;
    sendReadMark(recordOpening({ targetType, targetId, includesComments: true }));
  }, [targetType, targetId, isVisible, isOffline, unreadCount]);
}

/**
 * Marks a section's alerts read, for a screen that shows all of the section at once. `scope` is
 * undefined until the screen has loaded, and has no `studentId` when it shows all children.
 */
export function useMarkSectionRead(section: Section, scope: { studentId?: string } | undefined) {
  const isLoaded = scope !== undefined;
  const studentId = scope?.studentId;
  const isVisible = useIsScreenVisible();
  const unreadCount = useUnreadCount();
  useEffect(() => {
    if (isLoaded && isVisible && unreadCount > 0)
      sendReadMark(markAlertsRead({ section, studentId }));
  }, [section, isLoaded, studentId, isVisible, unreadCount]);
}
