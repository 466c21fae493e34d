import type { Phone } from './phone';

const HEADER = 'Student ID,Name,English name,Grade,Parent name,Parent email,Teacher emails';

/** Returns a CSV file in the shape that Playwright's file chooser takes. */
export function createRoster(rows: string[], header = HEADER) {
  return {
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([header, ...rows].join('\r\n')),
  };
}

/** Opens a row of the office's screens by the start of its text. */
export const tapRow = (phone: Phone, title: string) => phone.tapButton(new RegExp(`^${title}`));

/** Opens the demo session that is at camp, from Home. */
export function openCampSession(phone: Phone) {
  return phone.tapButton(new RegExp(`${phone.t('common.phases.camp')}$`));
}

export async function openRosterImport(phone: Phone) {
  await openCampSession(phone);
  await tapRow(phone, phone.t('roster.title'));
}

/** Opens a student's page from Home. */
export async function openStudent(phone: Phone, englishName: string) {
  await phone.tapButton(phone.t('office.home.findStudent'));
  await phone.findControl('searchbox', phone.t('common.search')).fill(englishName);
  await phone.tapButton(new RegExp(englishName));
}
