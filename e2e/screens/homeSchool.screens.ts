import { createPdf } from '../support/documents';
import { attachPhotos, switchChild } from '../support/flows';
import { buildSubmissionLink, findSubmission } from '../support/homeSchool';
import type { Phone } from '../support/phone';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

/** Waits until `text` is loaded, scrolls to it and takes the picture. */
async function captureAt(phone: Phone, text: string | RegExp, name: string, isMain = false) {
  // A reload can replace the element during the scroll.
  await expect(() => phone.findText(text).last().scrollIntoViewIfNeeded()).toPass();
  await captureScreen(phone, `home-school-${name}`, { isMain });
}

describeInBothLanguages(() => {
  test('home school for a parent', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openSection('home_school');
    await captureAt(phone, t('homeSchool.intro.label'), 'during-camp');
    await switchChild(phone, /Minjun/);
    await captureAt(phone, 'My Favorite Place', 'weeks', true);
    await phone.tapButton(/Cooking with Family/);
    await captureAt(phone, /I could cook this/, 'reviewed', true);
    await captureAt(phone, /^Of course, Minjun/, 'comments');
    await phone.goBack();
    await phone.tapButton(/My Favorite Place/);
    await captureAt(phone, t('homeSchool.mission.closes'), 'not-started', true);
    await phone.tapButton(t('homeSchool.answer.write'));
    await phone.fillField(t('homeSchool.answer.label'), 'My favorite place is the Han River park.');
    await captureAt(phone, t('homeSchool.answer.autosaved'), 'answer-form', true);
    phone.network.disconnect();
    await phone.tapButton(t('homeSchool.answer.submit'));
    await captureAt(phone, t('common.errors.unreachable'), 'answer-offline');
  });

  test('home school after the session', async ({ openAppAs }) => {
    const phone = await openAppAs('alumni-parent', { link: 'anbu://submission/missing' });
    const { t } = phone;
    await captureAt(phone, t('common.notAvailable'), 'not-available');
    await phone.goBack();
    phone.network.injectFault(/^GET \/students\/\w+\/home-school/, 'error');
    await phone.openSection('home_school');
    await captureAt(phone, t('common.loadFailed'), 'error');
    phone.network.restore();
    await phone.tapButton(t('common.retry'));
    await captureAt(phone, t('homeSchool.progress.average'), 'ended', true);
    await phone.tapButton(new RegExp(t('homeSchool.status.missed')));
    await captureAt(phone, t('homeSchool.mission.closes'), 'missed');
  });

  test('home school with very long text', async ({ server, openAppAs }) => {
    const api = await server.signInAs('admin');
    const submission = await findSubmission(api, 'woojin', 4);
    const { missionId, weekNo, opensAt, dueAt } = submission;
    const title = `A very long title that a teacher typed, ${'x'.repeat(60)}`;
    const body = 'Write a letter. 편지를 써 보세요. '.repeat(12);
    await api.sendRequest('put', `/missions/${missionId}`, { weekNo, opensAt, dueAt, title, body });
    const phone = await openAppAs('woojin-parent', { link: buildSubmissionLink(submission) });
    await captureAt(phone, title, 'long-text');
    await captureAt(phone, /sorry I am late/, 'late');
    await phone.goBack();
    await phone.openSection('home_school');
    await captureAt(phone, title, 'weeks-long-text');
  });

  test('home school marking', async ({ server, openAppAs }) => {
    const phone = await openAppAs('foreign-teacher');
    const { t } = phone;
    await phone.openSection('home_school');
    await captureAt(phone, 'My Favorite Place', 'missions', true);
    await phone.tapButton(/A Letter to My Teacher/);
    await captureAt(phone, /송다인|Dain Song/, 'mission', true);
    await phone.goBack();
    await phone.tapButton(t('homeSchool.review.openQueue'));
    await captureAt(phone, t('homeSchool.review.start'), 'queue', true);
    await phone.tapButton(/My Favorite Place/);
    await phone.fillField(t('homeSchool.review.score'), '88');
    await phone.fillField(t('homeSchool.review.feedback'), 'What a lovely drawing!');
    await captureAt(phone, /the beach in Cebu/, 'marking', true);
    const parentApi = await server.signInAs('dain-parent');
    const submissionId = (await findSubmission(parentApi, 'dain', 5)).id;
    await parentApi.sendRequest('post', '/answers', { submissionId, answer: 'It is the library.' });
    await captureAt(phone, 'It is the library.', 'answer-changed');
  });

  test('home school planning', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await phone.openSection('home_school');
    await phone.tapButton(new RegExp(`^${t('homeSchool.plan.chooseSession')}`));
    await captureScreen(phone, 'home-school-sessions');
    await phone.findControl('radio', new RegExp(t('common.phases.camp'))).click();
    await captureAt(phone, t('homeSchool.plan.copy'), 'missions-empty');
    await phone.tapButton(t('homeSchool.form.newMission'));
    await phone.fillField(t('homeSchool.form.title'), 'My Pet');
    await phone.fillField(t('homeSchool.form.body'), 'Describe an animal that you love.');
    await captureScreen(phone, 'home-school-mission-form', { isMain: true });
    await attachPhotos(phone, 1);
    await phone.pickFiles(t('homeSchool.form.addFile'), createPdf('Worksheet.pdf'));
    await expect(phone.findText('Worksheet.pdf')).toBeVisible();
    await captureAt(phone, t('homeSchool.form.addFile'), 'mission-form-files');
    await phone.goBack();
    await phone.findControl('tab', t('homeSchool.plan.childrenTab')).click();
    await switchChild(phone, /Dain/);
    await captureAt(phone, 'My Favorite Place', 'by-child', true);
  });
});
