import type { Role } from '../services/account';
import type { Session } from '../services/students';

/** An ended session is read-only, except to admins. */
export function isSessionReadOnly(role: Role, { phase }: Pick<Session, 'phase'>) {
  return phase === 'ended' && role !== 'admin';
}
