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

/** One post to a class arrives as many events, which then cause one reload. */
const REFRESH_BATCH_DELAY_MS = 80;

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

/** Fetches the alerts that were missed first, then everything else that is on screen. */
async function fillGap() {
  void flushOutbox();
  const since = readCachedItems<Alert>(ALERT_LIST_KEY)[0]?.createdAt;
  const missed = since ? await listAlerts({ since, limit: 200 }).catch(() => undefined) : undefined;
  if (missed) prependCachedItems(ALERT_LIST_KEY, missed.items);
  await reloadQueries();
}

export function subscribeToEvents(socket: Socket) {
  socket.on('connect', fillGap);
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
