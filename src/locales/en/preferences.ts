import type { preferences as korean } from '../ko/preferences';
import type { Translation } from '../translation';

export const preferences: Translation<typeof korean> = {
  sections: 'Notify me about',
  sectionsHint: 'Alerts still appear in the list when a section is off.',
  quietHours: 'Quiet hours',
  quietHoursHint: 'Hold notifications until they end',
  urgentException: 'Urgent news still comes through',
  start: 'From',
  end: 'Until',
  periodHint: "In this phone's time zone. Alerts still appear in the list at once.",
  otherTimeZone: "These hours are in {{timeZone}} time, which is not this phone's.",
  usePhoneTime: 'Update',
  errors: { empty_quiet_hours: 'Choose different start and end times.' },
};
