import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { finishSignOut } from '../context/login';
import { didLastRequestFail } from '../offline/connection';
import { flushOutbox } from '../offline/outbox';
import { queryClient } from '../offline/queryCache';
import { getSocket, reconnectSocketNow } from '../realtime/socket';
import { buildApiUrl } from '../services/client';

const PROBE_INTERVAL_MS = 5000;

function resumeNetworkWork() {
  reconnectSocketNow();
  void flushOutbox();
  void finishSignOut();
}

/** A request can fail while the socket stays up. No reconnect follows then, so this reloads. */
function reloadAfterFailure() {
  if (didLastRequestFail() && getSocket()?.connected)
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

/** Resumes sending and loading when the network or the app comes back. Returns its clean-up. */
export function startRecovery() {
  // By default NetInfo probes a third party's host.
  NetInfo.configure({
    reachabilityUrl: buildApiUrl('/healthz'),
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
  });
  let wasReachable = true;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable && !wasReachable) resumeNetworkWork();
    wasReachable = isInternetReachable ?? wasReachable;
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') resumeNetworkWork();
  });
  const probeTimer = setInterval(reloadAfterFailure, PROBE_INTERVAL_MS);
  void finishSignOut();
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
