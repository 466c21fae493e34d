import { requestCode } from '../support/flows';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('sign-in', async ({ server, openPhoneAt }) => {
    const phone = await openPhoneAt(server.url);
    const { t } = phone;
    await expect(phone.findControl('button', t('signIn.requestCode'))).toBeVisible();
    await captureScreen(phone, 'sign-in-email', { isMain: true });
    await requestCode(phone, 'stranger@example.com');
    await expect(phone.findText(t('signIn.errors.unknown_email'))).toBeVisible();
    await captureScreen(phone, 'sign-in-unknown-email');
    phone.network.disconnect();
    await requestCode(phone, 'parent@example.com');
    await expect(phone.findText(t('common.errors.unreachable'))).toBeVisible();
    await captureScreen(phone, 'sign-in-offline');
    phone.network.restore();
    await requestCode(phone, 'parent@example.com');
    await phone.fillField(t('signIn.codeLabel'), '482');
    await captureScreen(phone, 'sign-in-code', { isMain: true });
    const [message] = await server.listMail();
    await phone.fillField(
      t('signIn.codeLabel'),
      message?.body.includes('000000') ? '111111' : '000000'
    );
    await expect(phone.findText(t('signIn.errors.code_incorrect'))).toBeVisible();
    await captureScreen(phone, 'sign-in-wrong-code');
  });
});
