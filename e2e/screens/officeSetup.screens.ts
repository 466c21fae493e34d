import { createApiClient } from '../support/api';
import { signInWithCode } from '../support/flows';
import { createRoster, tapRow } from '../support/office';
import { ADMIN_EMAIL, productionTest as test } from '../support/productionServer';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect } from '../support/test';

describeInBothLanguages(() => {
  test('office setup', async ({ server, production, openPhoneAt, appLocale }) => {
    const api = createApiClient(production.url, await production.requestToken(ADMIN_EMAIL));
    await api.sendRequest('patch', '/me', { locale: appLocale });
    const phone = await openPhoneAt(production.url);
    const { t } = phone;
    await captureLoadStates(phone, 'office-home', /^GET \/office\/overview/, () =>
      signInWithCode(phone, ADMIN_EMAIL, server.listMail)
    );
    await expect(phone.findText(t('office.setup.title'))).toBeVisible();
    await captureScreen(phone, 'office-setup', { isMain: true });
    await tapRow(phone, `${t('office.sessions.title')} ${t('office.home.sessionsHint')}`);
    await captureScreen(phone, 'office-sessions-empty');
    await phone.goBack();
    await tapRow(phone, t('office.audit.title'));
    await phone.tapButton(t('office.audit.filter'));
    await phone.findControl('radio', t('office.audit.actions.link_parent')).click();
    await expect(phone.findText(t('office.audit.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'office-audit-log-empty');
    await phone.goBack();
    await phone.tapButton(t('office.home.findStudent'));
    await phone.tapButton(t('office.students.new'));
    await captureScreen(phone, 'office-student-form-no-session');
    await phone.goBack();
    await phone.goBack();

    await phone.tapButton(t('office.setup.session'));
    await captureScreen(phone, 'office-session-form', { isMain: true });
    await phone.fillField(t('office.sessions.coordinates'), 'Cebu');
    await phone.tapButton(t('common.save'));
    await captureScreen(phone, 'office-session-form-invalid');
    await phone.fillField(t('office.sessions.name'), '여름 세부 영어캠프');
    await phone.fillField(t('office.sessions.coordinates'), '10.2897, 124.0003');
    await phone.tapButton(t('common.save'));
    await phone.tapButton(/^1\. /);
    await tapRow(phone, `${t('office.students.title')}: 0`);
    await expect(phone.findText(t('common.saved'))).toHaveCount(0);
    await captureScreen(phone, 'office-students-empty');
    await phone.goBack();
    await phone.goBack();
    await phone.tapButton(t('office.setup.teachers'));
    await captureScreen(phone, 'office-accounts-empty');
    await phone.goBack();

    await phone.tapButton(/^3\. /);
    await phone.pickFiles(t('roster.pickFile'), createRoster(['1001,김서연,,4,,lee@example.com,']));
    await phone.tapButton(t('roster.apply', { count: 1 }));
    await phone.tapButton(t('common.done'));
    await expect(phone.findText(t('roster.appliedTitle'))).toHaveCount(0);
    await captureScreen(phone, 'office-setup-underway');
    await tapRow(phone, t('office.attention.overdue'));
    await captureScreen(phone, 'office-overdue-empty');
  });
});
