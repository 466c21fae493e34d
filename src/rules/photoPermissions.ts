import type { Role } from '../services/account';
import type { Photo } from '../services/photos';
import type { Session } from '../services/students';
import { isWithinEditWindow } from './editWindow';

// These decide which controls to show. The server decides what is allowed.

/** Covers uploading and tagging. */
export function canManagePhotos(role: Role, phase: Session['phase']) {
  return role === 'admin' || (role === 'korean_teacher' && phase !== 'ended');
}

/** Covers the caption and removal, for a user who passes `canManagePhotos`. */
export function canChangePhoto(
  user: { id: string; role: Role },
  photo: Pick<Photo, 'uploadedBy' | 'createdAt'>,
  now: Date
) {
  if (user.role === 'admin') return true;
  return photo.uploadedBy === user.id && isWithinEditWindow(photo.createdAt, now);
}
