import { importRoster, openStudent, tapRow } from '../support/office';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('office student list', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await expect(phone.findText(t('office.home.currentSessions'))).toBeVisible();
    await captureLoadStates(phone, 'office-students', /^GET \/students\?/, () =>
      phone.tapButton(t('office.home.findStudent'))
    );
    await captureScreen(phone, 'office-students', { isMain: true });
    await phone.tapButton(t('office.sessions.filter'));
    await captureScreen(phone, 'office-session-filter');
    await phone.page.getByRole('radio').first().click();
    await phone.tapButton(t('office.students.select'));
    await phone.findControl('checkbox', /Seoyeon/).click();
    await captureScreen(phone, 'office-students-selection', { isMain: true });
    await phone.tapButton(t('office.links.teacher.addMember'));
    await captureScreen(phone, 'office-teacher-picker');
    await tapRow(phone, 'Maria');
    await captureScreen(phone, 'office-assignment-confirmation');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('common.cancel'));
    await phone.findControl('searchbox', t('common.search')).fill('Nobody');
    await expect(phone.findText(t('common.noResults'))).toBeVisible();
    await captureScreen(phone, 'office-students-no-results');
    await phone.tapButton(t('common.clearSearch'));
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'office-students-offline');
  });

  test('office student', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await openStudent(phone, 'Hayul Moon');
    await captureScreen(phone, 'office-student', { isMain: true });
    await phone.findText(t('office.erasure.student.title')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'office-student-end');
    await captureLoadStates(phone, 'office-parent-picker', /^GET \/users\?/, () =>
      phone.tapButton(t('office.links.parent.addMember'))
    );
    await captureScreen(phone, 'office-parent-picker');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('office.links.parent.removeLabel', { name: '문정아' }));
    await captureScreen(phone, 'office-unlink-confirmation');
    await phone.tapButton(t('common.cancel'));
    await tapRow(phone, t('office.erasure.student.title'));
    await captureScreen(phone, 'office-student-erasure');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('common.edit'));
    await captureScreen(phone, 'office-student-form-edit');
    await phone.goBack();
    await phone.goBack();
    await phone.tapButton(t('office.students.new'));
    await captureScreen(phone, 'office-student-form', { isMain: true });
  });

  test('office long names', async ({ server, openAppAs }) => {
    const englishName = 'Alexandra Catherine Elizabeth Victoria Sia Namgung';
    const parentName = '남궁하늘별님구름햇님보다사랑스러우리 어머니 남궁크리스티나';
    const email = 'christina.elizabeth.namgung.family@mail.international.example.com';
    await importRoster(server, [
      `2027-WINTER-CEBU-0001,남궁하늘별님구름햇님보다사랑스러우리,${englishName},4,${parentName},${email},`,
    ]);
    const api = await server.signInAs('admin');
    const phone = await openAppAs('admin');
    await tapRow(phone, phone.t('office.attention.withoutTeacher'));
    await captureScreen(phone, 'office-students-long-text');
    await phone.tapButton(new RegExp(englishName));
    await captureScreen(phone, 'office-student-long-text');
    await phone.tapButton(new RegExp(email));
    await captureScreen(phone, 'office-account-long-text');
    await phone.goBack();
    const [student] = await api.listItems<{ id: string }>('/students?search=Namgung');
    await api.sendRequest('delete', `/students/${student?.id}`);
    await expect(phone.findText(phone.t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'office-student-not-available');
  });
});
