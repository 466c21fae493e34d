import type { RequestOptions } from '../services/client';
import { createComment, type CommentInput } from '../services/comments';
import { createThread, type ThreadInput } from '../services/threads';
import type { Today } from '../services/today';
import { postUpdates, type PostInput, type Update } from '../services/updates';
import {
  buildCommentListKey,
  buildUpdateFeedKey,
  prependCachedItems,
  queryClient,
  refreshTopics,
  TODAY_KEY,
} from './queryCache';

/** The writes that can wait for a connection. Their image keys are added when they are sent. */
export type OutboxRequest =
  | { kind: 'comment'; input: CommentInput }
  | { kind: 'post'; input: Omit<PostInput, 'imageKeys'> }
  | { kind: 'thread'; input: Omit<ThreadInput, 'imageKey'> };

/** Without it, a sent post is absent until the reload succeeds, and the teacher posts it again. */
function cachePostedUpdate(update: Update) {
  const { kind, studentId, createdAt } = update;
  prependCachedItems(buildUpdateFeedKey(kind, studentId), [update]);
  prependCachedItems(buildUpdateFeedKey(kind, undefined), [update]);
  queryClient.setQueryData<Today>(
    TODAY_KEY,
    (today) =>
      today && {
        ...today,
        children: today.children.map((child) =>
          child.id === studentId
            ? { ...child, hasUpdateToday: true, lastUpdateAt: createdAt }
            : child
        ),
      }
  );
}

export async function sendOutboxRequest(
  request: OutboxRequest,
  imageKeys: string[],
  options: RequestOptions
) {
  switch (request.kind) {
    case 'comment': {
      const comment = await createComment(request.input, options);
      prependCachedItems(buildCommentListKey(comment.targetId), [comment]);
      void refreshTopics([comment.targetType]);
      return;
    }
    case 'post': {
      const { updates } = await postUpdates({ ...request.input, imageKeys }, options);
      updates.forEach(cachePostedUpdate);
      void refreshTopics(['update']);
      return;
    }
    case 'thread':
      await createThread({ ...request.input, imageKey: imageKeys[0] }, options);
      void refreshTopics(['thread']);
      return;
  }
}
