import type { Schemas } from '../../src/services/client';
import type { ApiClient } from './api';
import type { Phone } from './phone';

/** Creates a question, unless `fields` says otherwise, and returns its id. */
export async function createThread(
  api: ApiClient,
  studentId: string,
  title: string,
  fields: Partial<Schemas['ThreadInput']> = {}
) {
  const input = { studentId, title, category: 'question', body: 'Please let me know.', ...fields };
  return (await api.sendRequest<Schemas['ThreadView']>('post', '/threads', input)).id;
}

/** Opens a parent's form from the Questions tab, and writes a request in it. */
export async function startRequest(phone: Phone, title: string, body: string) {
  const { t } = phone;
  await phone.openTab('Questions');
  await phone.tapButton(t('questions.ask'));
  await phone.findControl('radio', t('questions.categories.request')).click();
  await phone.fillField(t('questions.titleLabel'), title);
  await phone.fillField(t('questions.body'), body);
}
