import { fetchLedger, findSheetField, openLedger, openWeek } from '../support/allowance';
import { switchChild } from '../support/flows';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { endAllSessions } from '../support/sessionEnd';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('allowance for a parent', async ({ server, openAppAs }) => {
    const phone = await openAppAs('parent');
    await captureLoadStates(phone, 'allowance', /\/allowance$/, () =>
      phone.openSection('allowance')
    );
    await expect(phone.findText(phone.t('allowance.ledgerTitle'))).toBeVisible();
    await captureScreen(phone, 'allowance', { isMain: true });
    await openWeek(phone, 1);
    await captureScreen(phone, 'allowance-history');

    const api = await server.signInAs('korean-teacher');
    const firstEntry = (await fetchLedger(api, 'seoyeon')).entries.at(-1);
    const note = '아얄라몰에서 가족 선물과 건망고를 샀어요. '.repeat(8);
    await api.sendRequest('put', `/allowance-entries/${firstEntry?.id}`, {
      paid: 1_000_000,
      spent: 987_650,
      note,
    });
    await expect(phone.findText('₱1,000 → ₱1,000,000')).toBeVisible();
    await captureScreen(phone, 'allowance-history-long');
    await phone.tapButton(phone.t('common.close'));
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'allowance-offline-long');
  });

  for (const [userId, state] of [
    ['new-parent', 'empty'],
    ['alumni-parent', 'ended'],
  ] as const) {
    test(`allowance when ${state}`, async ({ openAppAs }) => {
      const phone = await openAppAs(userId);
      await phone.openSection('allowance');
      await expect(phone.findText(phone.t('allowance.spent')).first()).toBeVisible();
      await captureScreen(phone, `allowance-${state}`);
    });
  }

  test('allowance for the Korean teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await openLedger(phone, /Jiwoo/);
    await expect(phone.findText(t('allowance.ledgerTitle'))).toBeVisible();
    await captureScreen(phone, 'allowance-teacher', { isMain: true });
    await phone.tapButton(t('allowance.addWeek'));
    await phone.fillField(t('allowance.spent'), '700');
    await captureScreen(phone, 'allowance-add-week', { isMain: true });
    await phone.fillField(t('allowance.spent'), '1200');
    await phone.tapButton(t('common.save'));
    await expect(phone.findText(/₱100 (short|모자라게)/)).toBeVisible();
    await captureScreen(phone, 'allowance-add-week-rejected');
    await phone.tapButton(t('common.close'));
    await openWeek(phone, 1);
    await phone.tapButton(t('allowance.correct'));
    await captureScreen(phone, 'allowance-correction');
    await phone.tapButton(t('common.close'));
    await switchChild(phone, /Harin/);
    await expect(phone.findText(t('allowance.emptyTeacherHint'))).toBeVisible();
    await captureScreen(phone, 'allowance-teacher-empty');
  });

  test('the class sheet', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await openLedger(phone, /Jiwoo/);
    await captureLoadStates(phone, 'allowance-class-sheet', /^GET \/allowance-sheet/, () =>
      phone.tapButton(t('allowance.sheet.title'))
    );
    await findSheetField(phone, 'Chaewon', 'spent').fill('650');
    await captureScreen(phone, 'allowance-class-sheet', { isMain: true });
    await findSheetField(phone, 'Chaewon', 'spent').fill('6.5');
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'allowance-class-sheet-offline');
    await phone.tapButton(t('allowance.sheet.submit', { count: 1 }));
    await captureScreen(phone, 'allowance-class-sheet-invalid');
    await expect(phone.findText(t('allowance.sheet.invalid'))).toHaveCount(0);
    await phone.findText(t('allowance.sheet.recorded')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'allowance-class-sheet-recorded');
  });

  test('allowance for the Korean teacher after the session', async ({ server, openAppAs }) => {
    await endAllSessions(server);
    const phone = await openAppAs('korean-teacher', { link: 'anbu://allowance/any' });
    await switchChild(phone, /Jiwoo/);
    await expect(phone.findText(phone.t('allowance.ledgerTitle'))).toBeVisible();
    await captureScreen(phone, 'allowance-teacher-ended');
  });

  test('allowance for the office', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    await openLedger(phone, /Jiwoo/);
    await openWeek(phone, 1);
    await captureScreen(phone, 'allowance-office');
    await phone.tapButton(phone.t('common.delete'));
    await captureScreen(phone, 'allowance-delete');
  });

  test('allowance for the foreign teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('foreign-teacher', { link: 'anbu://allowance/any' });
    await expect(phone.findText(phone.t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'allowance-not-available');
  });
});
