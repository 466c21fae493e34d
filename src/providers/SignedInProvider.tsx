import { useEffect, useState, type ReactNode } from 'react';

import { StatusBanners } from '../components/StatusBanners';
import { BannerRendererContext, type QueryState } from '../components/ui';
import type { AccountState } from '../context/account';
import { AccountContext } from '../context/AccountContext';
import { closeLogin, getActiveToken } from '../context/login';
import { refreshAccount } from '../context/profile';
import { useApiQuery } from '../hooks/useApiQuery';
import { useUnreadCountQuery } from '../hooks/useReadState';
import { useStoredDocuments } from '../hooks/useStoredDocuments';
import { i18n } from '../locales';
import { useIsOffline } from '../offline/connection';
import { getAdapters, type DevicePushToken } from '../platform/adapters';
import { subscribeToEvents } from '../realtime/events';
import { openSocket } from '../realtime/socket';
import { registerDeviceToken } from '../services/account';
import { useStudentListSync } from './useStudentListSync';

const renderBanners = (query: QueryState | undefined) => <StatusBanners query={query} />;

function useSocketConnection() {
  useEffect(() => {
    const { socket, closeSocket } = openSocket(getActiveToken() ?? '', closeLogin);
    subscribeToEvents(socket);
    return closeSocket;
  }, []);
}

/** Registers the device token, and again after a time offline, in case that lost the request. */
function usePushRegistration() {
  const [deviceToken, setDeviceToken] = useState<DevicePushToken>();
  const isOffline = useIsOffline();
  useEffect(
    () =>
      getAdapters().notifier.subscribeToDeviceToken(i18n.t('alerts.channelName'), setDeviceToken),
    []
  );
  useEffect(() => {
    if (deviceToken && !isOffline) registerDeviceToken(deviceToken).catch(() => undefined);
  }, [deviceToken, isOffline]);
}

/**
 * A push sets the badge too, so it is set again after every load, and never from a cached or unknown
 * count. On Android, a count of 0 also dismisses the app's notifications.
 */
function useIconBadge() {
  const { data, dataUpdatedAt, isSuccess, isFetchedAfterMount, isFetching } = useUnreadCountQuery();
  const unreadCount =
    isSuccess && isFetchedAfterMount && !isFetching ? data.unreadCount : undefined;
  useEffect(() => {
    if (unreadCount !== undefined) void getAdapters().notifier.setBadgeCount(unreadCount);
  }, [unreadCount, dataUpdatedAt]);
}

/** Runs what must go on for as long as a user is signed in. */
export function SignedInProvider({
  account,
  children,
}: {
  account: AccountState;
  children: ReactNode;
}) {
  useApiQuery({ queryKey: ['account'], fetchData: refreshAccount, refreshOn: ['user'] });
  useSocketConnection();
  useStudentListSync(account);
  useStoredDocuments(account.user.id);
  usePushRegistration();
  useIconBadge();
  return (
    <AccountContext value={account}>
      <BannerRendererContext value={renderBanners}>{children}</BannerRendererContext>
    </AccountContext>
  );
}
