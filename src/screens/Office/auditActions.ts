import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme/tokens';

/** Each action that the server logs. Red marks a removal, and amber a loss of access. */
export const AUDIT_STYLES = {
  link_parent: { icon: 'link', tone: 'green' },
  unlink_parent: { icon: 'unlink', tone: 'amber' },
  assign_teacher: { icon: 'link', tone: 'green' },
  unassign_teacher: { icon: 'unlink', tone: 'amber' },
  create_user: { icon: 'person-add', tone: 'green' },
  invite_user: { icon: 'mail', tone: 'blue' },
  change_email: { icon: 'at', tone: 'amber' },
  change_role: { icon: 'swap-horizontal', tone: 'amber' },
  deactivate_user: { icon: 'ban', tone: 'amber' },
  reactivate_user: { icon: 'refresh', tone: 'green' },
  delete_account: { icon: 'person-remove', tone: 'red' },
  create_session: { icon: 'calendar', tone: 'green' },
  edit_session: { icon: 'pencil', tone: 'blue' },
  import_roster: { icon: 'cloud-upload', tone: 'blue' },
  create_student: { icon: 'school', tone: 'green' },
  edit_student: { icon: 'pencil', tone: 'blue' },
  edit_photo_consent: { icon: 'images', tone: 'blue' },
  grant_photo_consent: { icon: 'images', tone: 'green' },
  withdraw_photo_consent: { icon: 'images', tone: 'amber' },
  remove: { icon: 'trash', tone: 'red' },
  remove_comment: { icon: 'trash', tone: 'red' },
  remove_recording: { icon: 'trash', tone: 'red' },
  erase_student: { icon: 'trash', tone: 'red' },
  erase_session: { icon: 'trash', tone: 'red' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type AuditAction = keyof typeof AUDIT_STYLES;

export const AUDIT_ACTIONS = Object.keys(AUDIT_STYLES) as AuditAction[];

/** A newer server may log an action that this app does not know. */
export function isAuditAction(action: string): action is AuditAction {
  return Object.hasOwn(AUDIT_STYLES, action);
}
