import type { DemoServer } from './demoServer';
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

/** Opens an account's page from Home. */
export async function openAccount(phone: Phone, displayName: string) {
  await tapRow(phone, phone.t('office.accounts.title'));
  await phone.findControl('searchbox', phone.t('common.search')).fill(displayName);
  await tapRow(phone, displayName);
}

/** Adds students to the demo session that is at camp. `rows` are lines of a roster. */
export async function importRoster(server: DemoServer, rows: string[]) {
  const { name, buffer } = createRoster(rows);
  await (await server.signInAs('admin')).uploadFile('/sessions/camp/roster', name, buffer);
}

/** Sends the invitations from a session's page. */
export async function sendInvitations(phone: Phone) {
  await phone.tapButton(phone.t('office.invitations.send'));
  await phone.tapButton(phone.t('office.invitations.confirm'));
}
