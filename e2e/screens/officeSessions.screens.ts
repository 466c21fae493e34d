import { importRoster, openCampSession, sendInvitations, tapRow } from '../support/office';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('office sessions', async ({ server, openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await captureLoadStates(phone, 'office-sessions', /^GET \/sessions\?/, () =>
      tapRow(phone, `${t('office.sessions.title')} ${t('office.home.sessionsHint')}`)
    );
    await captureScreen(phone, 'office-sessions', { isMain: true });
    await phone.tapButton(new RegExp(`${t('common.phases.ended')}$`));
    await captureScreen(phone, 'office-session-ended');
    await tapRow(phone, t('office.erasure.session.title'));
    await captureScreen(phone, 'office-session-erasure', { isMain: true });
    await phone.tapButton(t('common.close'));
    await (await server.signInAs('admin')).sendRequest('delete', '/sessions/ended');
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'office-session-not-available');
    await phone.goBack();

    await openCampSession(phone);
    await captureScreen(phone, 'office-session', { isMain: true });
    await phone.findText(t('office.erasure.session.title')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'office-session-end');
    await phone.tapButton(t('common.edit'));
    const longName = '여름 세부 막탄 주니어 몰입 영어캠프 '.repeat(4).trim();
    await phone.fillField(t('office.sessions.name'), longName);
    await phone.findText(t('office.sessions.timeZoneHint')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'office-session-form-end');
    await phone.tapButton(t('common.save'));
    await phone.findControl('heading', longName).scrollIntoViewIfNeeded();
    await expect(phone.findText(t('common.saved'))).toHaveCount(0);
    await captureScreen(phone, 'office-session-long-text');
    await phone.goBack();
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'office-sessions-offline');
  });

  test('office invitations', async ({ server, openAppAs }) => {
    await importRoster(server, ['2001,남도현,,4,남기훈,nam@example.invalid,']);
    const phone = await openAppAs('admin');
    const { t } = phone;
    await openCampSession(phone);
    const resumeRequests = phone.network.pauseRequests(/invitations/);
    await phone.tapButton(t('office.invitations.send'));
    await captureScreen(phone, 'office-invitations-confirmation');
    await phone.tapButton(t('office.invitations.confirm'));
    await expect(phone.findControl('progressbar', t('office.invitations.send'))).toBeVisible();
    await captureScreen(phone, 'office-invitations-sending');
    resumeRequests();
    await expect(phone.findText(t('office.invitations.failed', { count: 1 }))).toBeVisible();
    await captureScreen(phone, 'office-invitations-failed');

    await tapRow(phone, '남기훈');
    await phone.tapButton(t('common.edit'));
    await phone.fillField(t('office.accounts.email'), 'nam@example.com');
    await phone.tapButton(t('common.save'));
    await captureScreen(phone, 'office-account-email-confirmation');
    await phone.tapButton(t('office.accounts.changeEmail'));
    await expect(phone.findControl('heading', '남기훈')).toBeVisible();
    await phone.goBack();
    await sendInvitations(phone);
    await expect(phone.findText(t('office.invitations.sent', { count: 1 }))).toBeVisible();
    await expect(phone.findText(t('common.saved'))).toHaveCount(0);
    await captureScreen(phone, 'office-invitations-sent');
  });
});
