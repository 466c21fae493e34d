import type { Role } from '../services/account';
import type { Thread } from '../services/threads';
import { isWithinEditWindow } from './editWindow';

/** Decides which controls a thread shows to `user`. The server decides what is allowed. */
export function getThreadPermissions(
  thread: Pick<Thread, 'createdBy' | 'createdAt' | 'status' | 'sessionEnded'>,
  user: { id: string; role: Role },
  now: Date
) {
  const isAdmin = user.role === 'admin';
  const isWritable = isAdmin || !thread.sessionEnded;
  const isWritableByCreator = isWritable && thread.createdBy === user.id;
  const canEdit = isWritableByCreator && isWithinEditWindow(thread.createdAt, now);
  return {
    canReply: isWritable,
    canSetStatus: isWritable && user.role !== 'parent',
    canClose: isWritableByCreator && thread.status !== 'closed',
    canEdit,
    canRemove: canEdit || isAdmin,
  };
}

export type ThreadPermissions = ReturnType<typeof getThreadPermissions>;
