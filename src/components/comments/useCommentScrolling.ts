import { useCallback, useEffect, useRef, useState, type ComponentProps } from 'react';
import type { GiftedChat, IMessage } from 'react-native-gifted-chat';
import { useReducedMotion } from 'react-native-reanimated';

import { ALERT_LIST_KEY, readCachedItems } from '../../offline/queryCache';
import type { Alert } from '../../services/alerts';

/** The time that a new bubble takes to be laid out. */
const SCROLL_DELAY_MS = 100;

type MessageListRef<Message extends IMessage> = NonNullable<
  ComponentProps<typeof GiftedChat<Message>>['messagesContainerRef']
>;

function hasOnlyUnreadReplies(targetId: string) {
  const unreadAlerts = readCachedItems<Alert>(ALERT_LIST_KEY).filter(
    (alert) => alert.targetId === targetId && !alert.read
  );
  return (
    unreadAlerts.length > 0 &&
    unreadAlerts.every(({ type }) => type === 'comment' || type === 'thread')
  );
}

/** A record opens at its top, or at its newest comment if only replies are unread. */
export function useCommentScrolling<Message extends IMessage>(
  targetId: string,
  areCommentsLoaded: boolean
) {
  const listRef = useRef(null) as unknown as MessageListRef<Message>;
  const isMotionReduced = useReducedMotion();
  const [opensAtNewest] = useState(() => hasOnlyUnreadReplies(targetId));
  const [isLaidOut, setIsLaidOut] = useState(false);
  const hasScrolled = useRef(false);

  const scrollToNewest = useCallback(() => {
    setTimeout(() => listRef.current?.scrollToEnd({ animated: !isMotionReduced }), SCROLL_DELAY_MS);
  }, [listRef, isMotionReduced]);

  useEffect(() => {
    if (!opensAtNewest || !isLaidOut || !areCommentsLoaded || hasScrolled.current) return;
    hasScrolled.current = true;
    scrollToNewest();
  }, [opensAtNewest, isLaidOut, areCommentsLoaded, scrollToNewest]);

  return { listRef, scrollToNewest, reportLayout: () => setIsLaidOut(true) };
}
