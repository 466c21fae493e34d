import { createRoster, openRosterImport, tapRow } from '../support/office';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('roster import', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await openRosterImport(phone);
    await captureScreen(phone, 'roster-start', { isMain: true });
    const resumeRequests = phone.network.pauseRequests(/roster\?/);
    await phone.pickFiles(t('roster.pickFile'), createRoster(['1,2'], 'Room,Bed'));
    await captureScreen(phone, 'roster-checking');
    resumeRequests();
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
    await phone.tapButton(t('common.done'));
    await tapRow(phone, t('roster.title'));
    await phone.pickFiles(
      t('roster.pickFile'),
      createRoster(['2001,남도현,101'], 'Student ID,Name,Room')
    );
    await expect(phone.findText(t('roster.nothingToChange'))).toBeVisible();
    await captureScreen(phone, 'roster-unchanged');
  });
});
