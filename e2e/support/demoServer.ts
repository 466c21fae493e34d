import type { Schemas } from '../../src/services/client';
import { createApiClient } from './api';
import { startServerProcess } from './serverProcess';

/** The server's clock starts here in every test: a Friday afternoon, on the twelfth day of camp. */
export const DEMO_TIME = new Date('2027-01-15T16:00:00+08:00');

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;

/** Starts the development server with fresh demo data. A demo user's id is the local part of the email. */
export async function startDemoServer() {
  const { url, stop } = await startServerProcess(
    ['build/dev'],
    { ANBU_ADDR: '127.0.0.1:0', ANBU_DEMO_TIME: DEMO_TIME.toISOString() },
    /API ready at http:\/\/(\S+)\n/
  );
  const { sendRequest } = createApiClient(url);
  return {
    url,
    stop,

    async signInAs(userId: string) {
      const { token } = await sendRequest<Schemas['SignInResult']>('post', '/dev/sign-in', {
        email: `${userId}@example.com`,
      });
      return createApiClient(url, token);
    },

    /** Also runs the scheduled jobs. An open app learns the new time when it restarts. */
    setClock: (now: Date | string) => sendRequest('put', '/dev/clock', { now }),

    listPushes: (userId: string) =>
      sendRequest<{ title: string; body: string; targetId: string; alertId: string }[]>(
        'get',
        `/dev/pushes?userId=${userId}`
      ),

    /** The mailbox's SMTP address, through which another server can send. */
    fetchSmtpUrl: async () => (await sendRequest<{ url: string }>('get', '/dev/mailbox/smtp')).url,

    /** Newest first. */
    listMail: () =>
      sendRequest<{ to: string; subject: string; body: string }[]>('get', '/dev/mailbox'),
  };
}
