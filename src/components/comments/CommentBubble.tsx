import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTime, joinDetails } from '../../locales/format';
import { formatAuthorName } from '../../locales/names';
import type { OutboxItem } from '../../offline/outbox';
import type { Comment } from '../../services/comments';
import { palette, radii, spacing } from '../../theme/tokens';
import { AuthorPortrait } from '../AuthorLine';
import { useOutboxStatusText } from '../OutboxCard';
import { TranslationNote } from '../TranslationNote';
import { Glyph, Row, SkeletonFrame, Tappable, Typography } from '../ui';

interface CommentBubbleProps {
  comment: Comment;
  isOwn: boolean;
  /** Set when the user can do something with the comment. */
  onPress?: () => void;
}

export function CommentBubble({ comment, isOwn, onPress }: CommentBubbleProps) {
  const { t } = useTranslation();
  const bubbleStyle = [styles.bubble, isOwn ? styles.own : styles.other];
  const content = (
    <>
      <Typography selectable={!onPress} color={isOwn ? 'inverse' : 'text'}>
        {comment.body}
      </Typography>
      {comment.translation !== undefined && <TranslationNote text={comment.translation} />}
      <Typography variant="caption" color={isOwn ? 'inverseMuted' : 'muted'}>
        {joinDetails(
          !isOwn && formatAuthorName(comment.author),
          formatTime(comment.createdAt),
          comment.editedAt && t('common.edited')
        )}
      </Typography>
    </>
  );
  return (
    <Row align="flex-end" style={[styles.line, isOwn && styles.ownLine]}>
      {!isOwn && <AuthorPortrait author={comment.author} size={30} />}
      {onPress ? (
        <Tappable
          accessibilityHint={t('comments.menuHint')}
          onPress={onPress}
          onLongPress={onPress}
          style={bubbleStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={bubbleStyle}>{content}</View>
      )}
    </Row>
  );
}

export function QueuedCommentBubble({ item }: { item: OutboxItem }) {
  const statusText = useOutboxStatusText(item);
  return (
    <Row style={[styles.line, styles.ownLine]}>
      <View style={[styles.bubble, styles.own, styles.queued]}>
        <Typography color="inverse">{item.input.body}</Typography>
        <Row gap="xs">
          <Glyph name="time-outline" size={12} color={palette.inverse} />
          <Typography variant="caption" color="inverse">
            {statusText}
          </Typography>
        </Row>
      </View>
    </Row>
  );
}

export function SkeletonBubbles() {
  return (
    <SkeletonFrame>
      <View style={[styles.skeleton, { alignSelf: 'flex-end' }]} />
      <View style={styles.skeleton} />
    </SkeletonFrame>
  );
}

const TAIL_RADIUS = 6;

const styles = StyleSheet.create({
  line: { marginBottom: spacing.md },
  ownLine: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  own: { backgroundColor: palette.navy, borderBottomRightRadius: TAIL_RADIUS },
  other: { backgroundColor: palette.card, borderBottomLeftRadius: TAIL_RADIUS },
  skeleton: { width: '60%', height: 64, borderRadius: radii.card, backgroundColor: palette.line },
  queued: { backgroundColor: palette.pendingBubble },
});
