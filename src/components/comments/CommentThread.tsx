import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../context/AccountContext';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { formatDay } from '../../locales/format';
import { useOutboxItems, type OutboxItem } from '../../offline/outbox';
import { buildCommentListKey } from '../../offline/queryCache';
import { listComments, type Comment, type CommentTarget } from '../../services/comments';
import { palette, sizes, spacing } from '../../theme/tokens';
import { TextEditSheet } from '../forms/TextEditSheet';
import { OutboxCard } from '../OutboxCard';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { ActionButton, Column, QueryFallback, showMenu, Typography } from '../ui';
import { CommentBubble, QueuedCommentBubble, SkeletonBubbles } from './CommentBubble';
import { CommentComposer } from './CommentComposer';
import { useCommentMenu } from './useCommentMenu';
import { useCommentScrolling } from './useCommentScrolling';

disableMaintenanceNotice();

const PAGE_SIZE = 50;

type Message = IMessage & ({ comment: Comment } | { queued: OutboxItem });

/** Returns the stored comments and then the user's queued ones, oldest first. */
function useMessages({ targetType, targetId }: CommentTarget) {
  const { user, clockOffsetMs } = useAccount();
  const outboxItems = useOutboxItems();
  const { query, items } = usePagedQuery({
    queryKey: buildCommentListKey(targetId),
    fetchPage: (cursor) => listComments({ targetType, targetId, cursor, limit: PAGE_SIZE }),
    refreshOn: [targetType],
  });
  const messages = useMemo<Message[]>(() => {
    const stored = items.map((comment) => ({
      _id: comment.id,
      text: comment.body,
      createdAt: Date.parse(comment.createdAt),
      user: { _id: comment.authorId },
      comment,
    }));
    const queued = outboxItems
      .filter((item) => item.kind === 'comment' && item.input.targetId === targetId)
      .map((item) => ({
        _id: item.id,
        text: item.input.body,
        createdAt: Date.parse(item.createdAt) + clockOffsetMs,
        user: { _id: user.id },
        queued: item,
      }));
    return [...stored.reverse(), ...queued];
  }, [items, outboxItems, targetId, user.id, clockOffsetMs]);
  return { query, messages };
}

interface CommentThreadProps {
  target: CommentTarget;
  /** The record itself, which scrolls with its comments. */
  header: ReactNode;
  placeholder: string;
  /** `ended` explains that the session is read-only. `readOnly` just hides the input. */
  mode?: 'open' | 'ended' | 'readOnly';
}

/** The body of a detail screen: a record, its comments and the input. Put it in a ListLayout. */
export function CommentThread({ target, header, placeholder, mode = 'open' }: CommentThreadProps) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { query, messages } = useMessages(target);
  const menu = useCommentMenu(target, mode === 'ended');
  const { listRef, scrollToNewest, reportLayout } = useCommentScrolling<Message>(
    target.targetId,
    messages.length > 0 && !query.isFetching
  );

  function renderMessage(message: Message) {
    if ('queued' in message) {
      if (!message.queued.rejection) return <QueuedCommentBubble item={message.queued} />;
      return (
        <View style={styles.gapBelow}>
          <OutboxCard item={message.queued} />
        </View>
      );
    }
    const options = menu.buildOptions(message.comment);
    const openMenu = options.length > 0 ? () => showMenu(t('comments.label'), options) : undefined;
    return (
      <CommentBubble
        comment={message.comment}
        isOwn={message.comment.authorId === user.id}
        onPress={openMenu}
      />
    );
  }

  function renderInputToolbar() {
    if (mode === 'readOnly') return null;
    return (
      <View style={[styles.toolbar, { paddingBottom: bottomInset }]}>
        {mode === 'ended' ? (
          <ReadOnlyBanner />
        ) : (
          <CommentComposer
            target={target}
            placeholder={placeholder}
            scrollToNewest={scrollToNewest}
          />
        )}
      </View>
    );
  }

  const listHeader = (
    <Column gap="md" style={styles.gapBelow}>
      {header}
      {query.hasNextPage && (
        <ActionButton
          variant="text"
          label={t('comments.showEarlier')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );

  return (
    <>
      <GiftedChat<Message>
        disableKeyboardProvider
        isInverted={false}
        isDayAnimationEnabled={false}
        colorScheme="light"
        user={{ _id: user.id }}
        messages={messages}
        messagesContainerRef={listRef}
        renderMessage={({ currentMessage }) => renderMessage(currentMessage)}
        renderDay={({ createdAt }) => <CenteredNote text={formatDay(new Date(createdAt))} />}
        renderInputToolbar={renderInputToolbar}
        // Padding, not a translation, so that the top of the record stays reachable over the keyboard.
        keyboardAvoidingViewProps={{
          behavior: 'padding',
          automaticOffset: true,
          keyboardVerticalOffset: spacing.md - bottomInset,
        }}
        listProps={{
          // The list cannot scroll to a comment that it has not measured.
          initialNumToRender: PAGE_SIZE,
          onContentSizeChange: reportLayout,
          contentContainerStyle: [
            styles.content,
            mode === 'readOnly' && { paddingBottom: bottomInset },
          ],
          ListHeaderComponent: listHeader,
          ListEmptyComponent: query.data ? (
            <CenteredNote
              text={t(target.targetType === 'thread' ? 'comments.noReplies' : 'comments.empty')}
            />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonBubbles />} />
          ),
        }}
      />
      {menu.edit && <TextEditSheet edit={menu.edit} onClose={menu.closeEdit} />}
    </>
  );
}

function CenteredNote({ text }: { text: string }) {
  return (
    <Typography variant="small" color="muted" align="center" style={styles.note}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  gapBelow: { marginBottom: spacing.md },
  note: { marginTop: spacing.xs, marginBottom: spacing.md },
  toolbar: {
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: palette.card,
  },
});
