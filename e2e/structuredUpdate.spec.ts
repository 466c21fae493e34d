import { addDays } from 'date-fns';

import type { Schemas } from '../src/services/client';
import { startPost } from './support/flows';
import { expect, test } from './support/test';

test("feature: structured update: chips and ratings appear in each reader's language", async ({
  server,
  openAppAs,
  openPhoneAt,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, 'A quiet day.');
  await teacher.findControl('radio', 'Happy').click();
  await teacher.findControl('radio', 'Slept poorly').click();
  await teacher.tapButton('Post to 1 family');
  await expect(teacher.page.getByRole('article').filter({ hasText: 'A quiet day.' })).toContainText(
    /Happy.*Slept poorly/
  );
  await teacher.findControl('tab', 'Academic').click();
  await startPost(teacher, /Harin/, 'A good speech.');
  await teacher.findControl('radio', 'Speaking: 4 of 5').click();
  await teacher.tapButton('Post to 1 family');
  const speechCard = teacher.page.getByRole('article').filter({ hasText: 'A good speech.' });
  await expect(speechCard.getByRole('img', { name: 'Speaking: 4 of 5' })).toBeVisible();

  await (await server.signInAs('new-parent')).sendRequest('patch', '/me', { locale: 'ko' });
  const parent = await openPhoneAt(server.url, { as: 'new-parent@example.com' });
  await parent.findControl('tab', '소식').click();
  await expect(parent.page.getByRole('article')).toContainText(/기분 좋음.*잠 설침/);
  await parent.findControl('tab', '학습').click();
  await expect(parent.findControl('img', '말하기 4점')).toBeVisible();
});

test('feature: structured update: the progress chart shows the average rating of each week', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('foreign-teacher');
  const rateSpeaking = (speaking: number) =>
    teacherApi.postUpdate('harin', 'Speaking practice.', {
      kind: 'academic',
      ratings: { speaking },
    });
  await rateSpeaking(2);
  // Noon at the camp, so that both ratings fall on one date.
  const { session } = await teacherApi.sendRequest<Schemas['StudentView']>(
    'get',
    '/students/harin'
  );
  await server.setClock(addDays(`${session.today}T12:00:00+08:00`, 7));
  await rateSpeaking(4);
  await rateSpeaking(5);

  const parent = await openAppAs('new-parent');
  await parent.openSection('academic');

  await expect(
    parent.findControl('img', /^Speaking, Week of .+: 2\.0, Week of .+: 4\.5$/)
  ).toBeVisible();
});

test('feature: structured update: a translation appears under the original update and comment', async ({
  server,
  openAppAs,
}) => {
  const updateId = await (
    await server.signInAs('foreign-teacher')
  ).postUpdate('harin', 'She read aloud.', { kind: 'academic' });
  const comment = { targetType: 'update', targetId: updateId, body: '집에서도 읽힐게요.' };
  await (await server.signInAs('new-parent')).sendRequest('post', '/comments', comment);
  const link = `anbu://update/${updateId}`;
  const author = await openAppAs('foreign-teacher', { link });
  const translator = await openAppAs('korean-teacher', { link });

  await translator.tapButton('More');
  await translator.tapButton('Add translation');
  await translator.fillField('Translation', '소리 내어 읽었어요.');
  await translator.tapButton('Save');
  await expect(translator.findControl('button', 'Save')).toHaveCount(0);
  await translator.tapButton(/집에서도 읽힐게요/);
  await translator.tapButton('Add translation');
  await translator.fillField('Translation', 'She will read at home too.');
  await translator.tapButton('Save');

  for (const text of [
    'She read aloud.',
    '소리 내어 읽었어요.',
    comment.body,
    'She will read at home too.',
  ])
    await expect(author.findText(text)).toBeVisible();
});
