import type { Schemas } from '../../src/services/client';
import { createPdf } from '../support/documents';
import { attachPhotos, switchChild } from '../support/flows';
import { buildSubmissionLink, findSubmission, openCampMissions } from '../support/homeSchool';
import type { Phone } from '../support/phone';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

/** Waits until `text` is loaded, scrolls to it and captures home-school-<name>. */
async function captureAt(
  phone: Phone,
  text: string | RegExp,
  name: string,
  { isMain = false } = {}
) {
  // A reload can replace the element during the scroll.
  await expect(() => phone.findText(text).last().scrollIntoViewIfNeeded()).toPass();
  await captureScreen(phone, `home-school-${name}`, { isMain });
}

async function captureOffline(phone: Phone, name: string) {
  phone.network.disconnect();
  await phone.waitForOfflineBanner();
  await captureScreen(phone, `home-school-${name}-offline`);
}

describeInBothLanguages(() => {
  test('home school for a parent', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openSection('home_school');
    await captureAt(phone, t('homeSchool.intro.label'), 'during-camp');
    await switchChild(phone, /Minjun/);
    await captureAt(phone, 'My Favorite Place', 'weeks', { isMain: true });
    await captureLoadStates(phone, 'home-school-submission', /^GET \/submissions/, () =>
      phone.tapButton(/Cooking with Family/)
    );
    await captureAt(phone, /I could cook this/, 'reviewed', { isMain: true });
    await captureAt(phone, /^Of course, Minjun/, 'comments');
    await phone.goBack();
    await phone.tapButton(/My Favorite Place/);
    await captureAt(phone, t('homeSchool.mission.closes'), 'not-started', { isMain: true });
    await phone.tapButton(t('homeSchool.answer.write'));
    await phone.tapButton(t('homeSchool.answer.submit'));
    await captureAt(phone, t('homeSchool.errors.answer_empty'), 'answer-empty');
    await phone.fillField(t('homeSchool.answer.label'), 'My favorite place is the Han River park.');
    await captureAt(phone, t('homeSchool.answer.autosaved'), 'answer-form', { isMain: true });
    await captureOffline(phone, 'answer');
    await phone.goBack();
    await captureAt(phone, 'My favorite place is the Han River park.', 'draft-offline');
    await phone.goBack();
    await captureAt(phone, t('homeSchool.answer.resume'), 'weeks-offline');
  });

  test('home school after the session', async ({ openAppAs }) => {
    const phone = await openAppAs('alumni-parent', { link: 'anbu://submission/missing' });
    const { t } = phone;
    await captureAt(phone, t('common.notAvailable'), 'not-available');
    await phone.goBack();
    await captureLoadStates(phone, 'home-school-weeks', /^GET \/students\/\w+\/home-school/, () =>
      phone.openSection('home_school')
    );
    await captureAt(phone, t('homeSchool.progress.average'), 'ended', { isMain: true });
    await phone.tapButton(new RegExp(t('homeSchool.status.missed')));
    await captureAt(phone, t('homeSchool.mission.closes'), 'missed');
  });

  test('home school after a deadline', async ({ server, openAppAs }) => {
    const submission = await findSubmission(await server.signInAs('parent'), 'minjun', 5);
    await server.setClock(new Date(Date.parse(submission.dueAt) + 60_000));
    const phone = await openAppAs('parent', {
      link: buildSubmissionLink(submission),
      deny: ['camera'],
    });
    const { t } = phone;
    await phone.tapButton(t('homeSchool.answer.write'));
    await captureAt(phone, t('homeSchool.answer.lateWarning'), 'answer-late');
    await phone.tapButton(t('media.addPhoto'));
    await phone.tapButton(t('media.camera'));
    await captureAt(phone, t('common.permissions.camera.title'), 'answer-camera-denied');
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

  test('home school missions', async ({ openAppAs }) => {
    const phone = await openAppAs('foreign-teacher');
    const { t } = phone;
    await captureLoadStates(phone, 'home-school-missions', /^GET \/sessions\/.+\/missions/, () =>
      phone.openSection('home_school')
    );
    await captureAt(phone, 'My Favorite Place', 'missions', { isMain: true });
    await captureLoadStates(phone, 'home-school-mission', /^GET \/missions\/[\w-]+$/, () =>
      phone.tapButton(/A Letter to My Teacher/)
    );
    await captureAt(phone, /송다인|Dain Song/, 'mission', { isMain: true });
    await phone.tapButton(/송다인|Dain Song/);
    await captureAt(phone, t('homeSchool.review.mark'), 'submission-teacher');
    await phone.goBack();
    await phone.tapButton(t('common.edit'));
    await captureAt(phone, t('homeSchool.form.editMission'), 'mission-edit');
    await phone.goBack();
    await phone.goBack();
    await captureOffline(phone, 'missions');
  });

  test('home school for a Korean teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await phone.openSection('home_school');
    await captureAt(phone, 'My Favorite Place', 'missions-korean-teacher');
    await phone.tapButton(new RegExp(`^${t('homeSchool.plan.chooseSession')}`));
    await captureScreen(phone, 'home-school-sessions');
    await phone.findControl('radio', new RegExp(t('common.phases.ended'))).click();
    await captureAt(phone, t('common.readOnly'), 'missions-read-only');
  });

  test('home school marking', async ({ server, openAppAs }) => {
    const phone = await openAppAs('foreign-teacher');
    const { t } = phone;
    await phone.openSection('home_school');
    await phone.tapButton(t('homeSchool.review.openQueue'));
    await captureAt(phone, t('homeSchool.review.start'), 'queue', { isMain: true });
    await captureLoadStates(phone, 'home-school-marking', /^GET \/submissions/, () =>
      phone.tapButton(/My Favorite Place/)
    );
    await captureAt(phone, /the beach in Cebu/, 'marking', { isMain: true });
    await phone.fillField(t('homeSchool.review.score'), '120');
    await phone.tapButton(t('homeSchool.review.saveAndNext'));
    await captureAt(
      phone,
      t('common.validation.range', { minimum: 0, maximum: 100 }),
      'marking-invalid'
    );
    await phone.fillField(t('homeSchool.review.score'), '88');
    await phone.fillField(t('homeSchool.review.feedback'), 'What a lovely drawing!');
    const parentApi = await server.signInAs('dain-parent');
    const submissionId = (await findSubmission(parentApi, 'dain', 5)).id;
    await parentApi.sendRequest('post', '/answers', { submissionId, answer: 'It is the library.' });
    await captureAt(phone, 'It is the library.', 'answer-changed');
  });

  test('home school with nothing to mark', async ({ server, openAppAs }) => {
    const teacherApi = await server.signInAs('foreign-teacher');
    for (const { id } of await teacherApi.listItems<{ id: string }>('/review-queue')) {
      const { revision } = await teacherApi.sendRequest<Schemas['SubmissionDetail']>(
        'get',
        `/submissions/${id}`
      );
      await teacherApi.sendRequest('post', '/reviews', { submissionId: id, revision, score: 90 });
    }
    const phone = await openAppAs('foreign-teacher');
    const { t } = phone;
    await captureLoadStates(phone, 'home-school-queue', /^GET \/review-queue/, () =>
      phone.tapButton(new RegExp(t('today.toMark')))
    );
    await captureAt(phone, t('homeSchool.review.emptyTitle'), 'queue-empty');
  });

  test('home school planning', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await openCampMissions(phone);
    await captureAt(phone, t('homeSchool.plan.copy'), 'missions-empty');
    await phone.tapButton(new RegExp(`^${t('homeSchool.plan.copy')}`));
    await phone.tapButton(new RegExp(t('homeSchool.plan.missionCount', { count: 17 })));
    await captureAt(phone, t('homeSchool.plan.copyMessage'), 'missions-copy');
    await phone.tapButton(t('common.cancel'));
    await phone.tapButton(t('homeSchool.form.newMission'));
    await phone.fillField(t('homeSchool.form.title'), 'My Pet');
    await phone.fillField(t('homeSchool.form.body'), 'Describe an animal that you love.');
    await captureScreen(phone, 'home-school-mission-form', { isMain: true });
    await attachPhotos(phone, 1);
    await phone.pickFiles(t('homeSchool.form.addFile'), createPdf('Worksheet.pdf'));
    await expect(phone.findText('Worksheet.pdf')).toBeVisible();
    await captureAt(phone, t('homeSchool.form.addFile'), 'mission-form-files');
    await phone.goBack();
    await phone.tapButton(/Back Home/);
    await phone.tapButton(t('common.more'));
    await phone.tapButton(t('common.delete'));
    await captureAt(phone, t('homeSchool.mission.deleteTitle'), 'mission-delete');
    await phone.tapButton(t('common.cancel'));
    await phone.goBack();
    await phone.findControl('tab', t('homeSchool.plan.childrenTab')).click();
    await switchChild(phone, /Dain/);
    await captureAt(phone, 'My Favorite Place', 'by-child', { isMain: true });
  });
});
