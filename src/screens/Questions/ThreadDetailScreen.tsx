import { useTranslation } from 'react-i18next';

import { AuthorLine } from '../../components/AuthorLine';
import { CommentThread } from '../../components/comments/CommentThread';
import { ImageGrid } from '../../components/media/ImageGrid';
import { Column, ListLayout, ScrollLayout, Surface, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useRecordOpening } from '../../hooks/useReadState';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDayAndTime, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { getThreadPermissions } from '../../rules/threadPermissions';
import type { Thread } from '../../services/threads';
import { useThread } from './queries';
import { ThreadMenuButton } from './ThreadMenuButton';
import { ThreadStatusBar } from './ThreadStatusBar';

export function ThreadDetailScreen({ route }: ScreenProps<'ThreadDetail'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useServerNow();
  const target = { targetType: 'thread', targetId: route.params.threadId } as const;
  const query = useThread(target.targetId);
  const thread = query.data;
  useRecordOpening(thread && target);
  if (!thread) return <ScrollLayout title={t('questions.title')} query={query} />;

  const permissions = getThreadPermissions(thread, user, now);
  const reopensOnReply = user.role === 'parent' && thread.status === 'closed';
  return (
    <ListLayout
      title={t(`questions.categories.${thread.category}`)}
      trailing={<ThreadMenuButton thread={thread} permissions={permissions} />}
      toolbar={<ThreadStatusBar thread={thread} permissions={permissions} />}
      query={query}>
      <CommentThread
        target={target}
        header={<OpeningMessage thread={thread} />}
        mode={permissions.canReply ? 'open' : 'ended'}
        placeholder={reopensOnReply ? t('questions.reopenHint') : t('questions.replyHint')}
      />
    </ListLayout>
  );
}

function OpeningMessage({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const detail = joinDetails(
    formatStudentName(thread.student),
    formatDayAndTime(thread.createdAt),
    thread.editedAt && t('common.edited')
  );
  return (
    <Surface>
      <AuthorLine author={thread.author} detail={detail} />
      <Column gap="xs">
        <Typography selectable role="heading" variant="subheading" color="navy">
          {thread.title}
        </Typography>
        <Typography selectable variant="post">
          {thread.body}
        </Typography>
      </Column>
      {thread.imageKey !== undefined && <ImageGrid imageKeys={[thread.imageKey]} />}
    </Surface>
  );
}
