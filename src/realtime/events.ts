import type { Socket } from 'socket.io-client';

import { getServerNow, useAccountStore } from '../context/account';
import { flushOutbox } from '../offline/outbox';
import {
  ALERT_LIST_KEY,
  buildCommentListKey,
  discardUnverifiedData,
  prependCachedItems,
  readCachedItems,
  refreshTopics,
  reloadQueries,
  type RefreshTopic,
} from '../offline/queryCache';
import { getAdapters } from '../platform/adapters';
import { shouldNotify } from '../rules/notification';
import { listAlerts, type Alert, type Target } from '../services/alerts';
import type { Comment } from '../services/comments';
import { getSocket } from './socket';

/** One post to a class arrives as many events, which then cause one reload. */
const REFRESH_BATCH_DELAY_MS = 80;
const MAX_MISSED_ALERT_COUNT = 200;

const batchedTopics = new Set<RefreshTopic>();

function scheduleRefresh(...topics: RefreshTopic[]) {
  if (batchedTopics.size === 0) {
    setTimeout(() => {
      void refreshTopics([...batchedTopics]);
      batchedTopics.clear();
    }, REFRESH_BATCH_DELAY_MS);
  }
  topics.forEach((topic) => batchedTopics.add(topic));
}

function handleAlert(alert: Alert) {
  prependCachedItems(ALERT_LIST_KEY, [alert]);
  scheduleRefresh('alert', alert.targetType);
  const user = useAccountStore.getState().account?.user;
  if (user && shouldNotify(alert, user, getServerNow()))
    void getAdapters().notifier.showAlert(alert);
}

function handleComment(comment: Comment) {
  prependCachedItems(buildCommentListKey(comment.targetId), [comment]);
  scheduleRefresh(comment.targetType);
}

/**
 * Fetches the missed alerts first, then everything else that is on screen. The first connection
 * needs it too: a change between a response and the handshake reaches the app by neither.
 */
async function reloadAfterConnect(socket: Socket) {
  void flushOutbox();
  const since = readCachedItems<Alert>(ALERT_LIST_KEY)[0]?.createdAt;
  const missedPage = since
    ? await listAlerts({ since, limit: MAX_MISSED_ALERT_COUNT }).catch(() => undefined)
    : undefined;
  // After a sign-out, the cache may belong to the next user.
  if (socket !== getSocket()) return;
  if (missedPage) prependCachedItems(ALERT_LIST_KEY, missedPage.items);
  await reloadQueries();
}

export function subscribeToEvents(socket: Socket) {
  socket.on('connect', () => reloadAfterConnect(socket));
  socket.on('alert:new', handleAlert);
  socket.on('alerts:read', () => scheduleRefresh('alert'));
  socket.on('comment:new', handleComment);
  socket.on('thread:reply', handleComment);
  socket.on('receipts:changed', ({ targetType }: Target) => scheduleRefresh(targetType));
  socket.on('lesson:status', () => scheduleRefresh('lesson'));
  // A removed record takes its alerts with it.
  socket.on('record:changed', ({ targetType }: Target) => scheduleRefresh(targetType, 'alert'));
  socket.on('access:changed', discardUnverifiedData);
}
