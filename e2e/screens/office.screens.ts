import { DEMO_TIME } from '../support/demoServer';
import {
  createRoster,
  openCampSession,
  openRosterImport,
  openStudent,
  tapRow,
} from '../support/office';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

describeInBothLanguages(() => {
  test('office home', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await expect(phone.findText(t('office.home.currentSessions'))).toBeVisible();
    await captureScreen(phone, 'office-home', { isMain: true });
    await tapRow(phone, t('office.attention.overdue'));
    await captureScreen(phone, 'office-overdue');
    await phone.goBack();
    await tapRow(phone, t('office.audit.title'));
    await captureScreen(phone, 'office-audit-log');
    await phone.goBack();
    await phone.findText(t('common.sections.map')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'office-home-end');
    phone.network.injectFault(/^GET \/users/, 'error');
    await tapRow(phone, t('office.accounts.title'));
    await expect(phone.findText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(phone, 'office-error');
    await phone.goBack();
    phone.network.disconnect();
    await openCampSession(phone);
    await expect(phone.findText(new RegExp(`^${t('common.offline')}`))).toBeVisible();
    await captureScreen(phone, 'office-offline');
  });

  test('office setup', async ({ server, openAppAs }) => {
    await server.setClock(new Date(DEMO_TIME.getTime() + 200 * DAY_MS));
    const phone = await openAppAs('admin');
    const { t } = phone;
    await expect(phone.findText(t('office.setup.title'))).toBeVisible();
    await captureScreen(phone, 'office-setup', { isMain: true });
    await phone.tapButton(t('office.setup.session'));
    await phone.fillField(t('office.sessions.coordinates'), 'Cebu');
    await phone.tapButton(t('common.save'));
    await captureScreen(phone, 'office-session-form');
    await phone.fillField(
      t('office.sessions.name'),
      '여름 세부 막탄 주니어 몰입 영어캠프 '.repeat(3)
    );
    await phone.fillField(t('office.sessions.coordinates'), '10.2897, 124.0003');
    await phone.tapButton(t('common.save'));
    await phone.tapButton(/^1\. /);
    await captureScreen(phone, 'office-session-long-name');
    await tapRow(phone, `${t('office.students.title')}: 0`);
    await captureScreen(phone, 'office-students-empty');
  });

  test('office sessions', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await tapRow(phone, `${t('office.sessions.title')} `);
    await captureScreen(phone, 'office-sessions');
    await openCampSession(phone);
    await captureScreen(phone, 'office-session', { isMain: true });
    phone.network.injectFault(/invitations/, { delayMs: 3000 });
    await phone.tapButton(t('office.invitations.send'));
    await phone.tapButton(t('office.invitations.confirm'));
    await captureScreen(phone, 'office-invitations-sending');
    await phone.goBack();
    await phone.tapButton(new RegExp(`${t('common.phases.ended')}$`));
    await tapRow(phone, t('office.erasure.session.title'));
    await captureScreen(phone, 'office-erasure');
  });

  test('office students', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await phone.tapButton(t('office.home.findStudent'));
    await captureScreen(phone, 'office-students', { isMain: true });
    await phone.tapButton(t('office.students.select'));
    await phone.findControl('checkbox', /Seoyeon/).click();
    await captureScreen(phone, 'office-students-selection', { isMain: true });
    await phone.tapButton(t('office.links.teacher.addMember'));
    await captureScreen(phone, 'office-teacher-picker');
    await tapRow(phone, 'Maria');
    await captureScreen(phone, 'office-assignment-confirmation');
    await phone.launchApp();
    await openStudent(phone, 'Hayul Moon');
    await captureScreen(phone, 'office-student', { isMain: true });
    await phone.findText(t('office.erasure.student.title')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'office-student-end');
    await phone.tapButton(t('common.edit'));
    await captureScreen(phone, 'office-student-form');
  });

  test('office accounts', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await tapRow(phone, t('office.attention.neverSignedIn'));
    await captureScreen(phone, 'office-accounts', { isMain: true });
    await tapRow(phone, '문정아');
    await captureScreen(phone, 'office-account-parent');
    await phone.goBack();
    await phone.findControl('tab', t('office.accounts.groups.teacher')).click();
    await tapRow(phone, 'Maria');
    await captureScreen(phone, 'office-account-teacher');
    await phone.goBack();
    await phone.tapButton(t('office.accounts.new'));
    await captureScreen(phone, 'office-account-form', { isMain: true });
  });

  test('roster import', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await openRosterImport(phone);
    await captureScreen(phone, 'roster-start', { isMain: true });
    await phone.pickFiles(t('roster.pickFile'), createRoster(['1,2'], 'Room,Bed'));
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await captureScreen(phone, 'roster-refused');
    await phone.pickFiles(
      t('roster.pickFile'),
      createRoster([
        '2001,남도현,,4,,nam-at-example,',
        '2001,,,3,,,',
        '2003,류시아,,5,,,nobody@example.com',
      ])
    );
    await expect(phone.findText(t('roster.toFix'))).toBeVisible();
    await captureScreen(phone, 'roster-errors');
    await phone.pickFiles(
      t('roster.pickAnotherFile'),
      createRoster([
        '2001,남도현,Dohyun Nam,4,남기훈,nam@example.com,korean-teacher@example.com',
        '2002,류시아,Alexandra Catherine Elizabeth Sia Ryu,5,,,former-teacher@example.com',
        '1001,김서연,Sally Kim,4,,parent@example.com,',
      ])
    );
    await expect(phone.findText(t('roster.summary.newParents'))).toBeVisible();
    await captureScreen(phone, 'roster-preview', { isMain: true });
    await phone.tapButton(t('roster.apply', { count: 3 }));
    await expect(phone.findText(t('roster.appliedTitle'))).toBeVisible();
    await captureScreen(phone, 'roster-imported');
  });
});
