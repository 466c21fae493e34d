import type { RequestOptions } from '../services/client';
import { createComment, type CommentInput } from '../services/comments';
import { createThread, type ThreadInput } from '../services/threads';
import { postUpdates, type PostInput } from '../services/updates';
import { buildCommentListKey, prependCachedItems, refreshTopics } from './queryCache';

/** The writes that can wait for a connection. Their image keys are added when they are sent. */
export type OutboxRequest =
  | { kind: 'comment'; input: CommentInput }
  | { kind: 'post'; input: Omit<PostInput, 'imageKeys'> }
  | { kind: 'thread'; input: Omit<ThreadInput, 'imageKey'> };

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
    case 'post':
      await postUpdates({ ...request.input, imageKeys }, options);
      void refreshTopics(['update']);
      return;
    case 'thread':
      await createThread({ ...request.input, imageKey: imageKeys[0] }, options);
      void refreshTopics(['thread']);
      return;
  }
}
