import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('child profile for a parent', async ({ server, openAppAs }) => {
    const phone = await openAppAs('parent', { link: 'anbu://student/seoyeon' });
    const { t } = phone;
    await expect(phone.findText(/shrimp/)).toBeVisible();
    await captureScreen(phone, 'child-profile', { isMain: true });
    const downloadButton = phone.findControl('button', /· [\d.]+\s[KM]B$/);
    await downloadButton.scrollIntoViewIfNeeded();
    await captureScreen(phone, 'record-export', { isMain: true });
    phone.network.injectFault(/record-export$/, { delayMs: 20_000 });
    await downloadButton.click();
    await captureScreen(phone, 'record-export-progress');
    await phone.tapButton(t('common.cancel'));
    phone.network.restore();
    await downloadButton.click();
    await expect(phone.findControl('button', t('recordExport.share'))).toBeVisible();
    await captureScreen(phone, 'record-export-ready');
    await phone.findControl('switch', t('child.consent.toggle')).click();
    await captureScreen(phone, 'photo-consent-confirmation');
    await phone.tapButton(t('child.consent.grant'));
    await expect(phone.findText(t('common.saved'))).toBeVisible();
    await captureScreen(phone, 'photo-consent-granted');
    await phone.tapButton(t('child.health.edit'));
    await captureScreen(phone, 'health-note-edit', { isMain: true });
    const note = { allergies: '새우, 게, 키위', medication: '', revision: 1 };
    await (
      await server.signInAs('parent')
    ).sendRequest('put', '/students/seoyeon/health-note', note);
    await expect(phone.findText(t('child.health.conflict'))).toBeVisible();
    await captureScreen(phone, 'health-note-conflict');
  });

  test('child profile states', async ({ server, openAppAs }) => {
    const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });
    const { t } = parent;
    await expect(parent.findControl('button', t('child.health.write'))).toBeVisible();
    await captureScreen(parent, 'child-profile-empty');
    await parent.tapButton(t('profile.changePhoto'));
    await captureScreen(parent, 'child-photo-menu');
    const allergies = `${'아주 긴 메모예요. A very long note. '.repeat(8)}${'x'.repeat(80)}`;
    const note = { allergies, medication: '', revision: 0 };
    await (
      await server.signInAs('new-parent')
    ).sendRequest('put', '/students/harin/health-note', note);

    const teacher = await openAppAs('foreign-teacher', { link: 'anbu://student/harin' });
    await expect(teacher.findText(allergies)).toBeVisible();
    teacher.network.disconnect();
    await teacher.waitForOfflineBanner();
    await captureScreen(teacher, 'child-profile-teacher-offline');

    const alumniParent = await openAppAs('alumni-parent', { link: 'anbu://student/doyun' });
    await expect(alumniParent.findText(t('child.health.emptyForReader'))).toBeVisible();
    await captureScreen(alumniParent, 'child-profile-ended');
  });

  test('child profile for staff', async ({ openAppAs }) => {
    for (const [userId, name] of [
      ['korean-teacher', 'child-profile-teacher'],
      ['admin', 'child-profile-office'],
    ] as const) {
      const phone = await openAppAs(userId, { link: 'anbu://student/seoyeon' });
      await expect(phone.findText(/shrimp/)).toBeVisible();
      await captureScreen(phone, name);
    }
  });

  test('child profile that does not load', async ({ openAppAs }) => {
    const phone = await openAppAs('new-parent');
    const { t } = phone;
    await captureLoadStates(phone, 'child-profile', /^GET \/students\/seoyeon$/, () =>
      phone.launchApp({ as: 'new-parent@example.com', link: 'anbu://student/seoyeon' })
    );
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'child-profile-not-available');

    phone.network.injectFault(/health-note$/, 'error');
    await phone.launchApp({ link: 'anbu://student/harin' });
    await expect(phone.findControl('button', t('common.retry'))).toBeVisible();
    await captureScreen(phone, 'health-note-error');
  });
});
