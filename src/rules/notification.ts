import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

import type { Role, User } from '../services/account';
import type { Alert, Section } from '../services/alerts';
import { canOpenSection, CONTENT_SECTIONS, isTeacher } from './roles';

type Preferences = Pick<User, 'pushEnabled' | 'quietHours'>;

export function isSectionEnabled(preferences: Preferences, section: Section) {
  return preferences.pushEnabled[section] !== false;
}

function isQuietTime({ quietHours }: Preferences, now: Date) {
  if (!quietHours) return false;
  const { start, end, timeZone } = quietHours;
  const time = format(new TZDate(now, timeZone), 'HH:mm');
  return start <= end ? start <= time && time < end : start <= time || time < end;
}

/** A socket alert follows the same preferences as a push. */
export function shouldNotify(
  alert: Pick<Alert, 'section' | 'urgent'>,
  preferences: Preferences,
  now: Date
) {
  return (
    isSectionEnabled(preferences, alert.section) && (alert.urgent || !isQuietTime(preferences, now))
  );
}

/** The sections that have a notification toggle for a role. Health notes alert teachers only. */
export function listNotifiedSections(role: Role): Section[] {
  const sections: Section[] = CONTENT_SECTIONS.filter((section) => canOpenSection(role, section));
  return isTeacher(role) ? [...sections, 'health'] : sections;
}
