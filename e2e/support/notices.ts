import type { Schemas } from '../../src/services/client';
import type { DemoServer } from './demoServer';

/** Posts a notice for the demo camp as the admin, and returns its id. */
export async function postNotice(server: DemoServer, fields: Partial<Schemas['NoticeInput']> = {}) {
  const adminApi = await server.signInAs('admin');
  const input = { title: 'Flight change', body: 'We land at 6 PM.', sessionId: 'camp', ...fields };
  return (await adminApi.sendRequest<Schemas['NoticeView']>('post', '/notices', input)).id;
}
