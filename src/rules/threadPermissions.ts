import type { Role } from '../services/account';
import type { Student } from '../services/students';
import type { Thread } from '../services/threads';
import { isWithinEditWindow } from './editWindow';

/** Only an admin can start a thread about a child whose session has ended. */
export function acceptsThreads({ session }: Student, role: Role) {
  return role === 'admin' || session.phase !== 'ended';
}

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
