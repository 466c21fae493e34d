import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Schemas } from '../../src/services/client';
import { createApiClient } from './api';
import type { DemoServer } from './demoServer';
import { startServerProcess } from './serverProcess';
import { test } from './test';

export const ADMIN_EMAIL = 'office@camp.example.com';

type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/**
 * Runs a copy of the production binary on an empty directory, with only the required settings and
 * one admin. `mailServer` takes part only as an SMTP server on loopback.
 */
async function startProductionServer(mailServer: DemoServer) {
  const directory = await mkdtemp(join(tmpdir(), 'anbu-production-'));
  const executable = join(directory, 'anbu');
  await copyFile('build/anbu', executable);
  const env = {
    ANBU_ADDR: '127.0.0.1:0',
    ANBU_DATA_DIR: join(directory, 'data'),
    ANBU_JWT_SECRET: randomBytes(32).toString('hex'),
    ANBU_MAIL_FROM: 'Anbu <office@example.com>',
    ANBU_SMTP_URL: await mailServer.fetchSmtpUrl(),
  };
  execFileSync(executable, ['create-admin', '--email', ADMIN_EMAIL, '--name', 'Office'], {
    cwd: directory,
    env: { ...process.env, ...env },
  });
  const server = await startServerProcess([executable, 'serve'], env, /"addr":"([^"]+)"/);
  return {
    url: server.url,

    /** Signs in through the API, with the emailed code. */
    async requestToken(email: string) {
      const { sendRequest } = createApiClient(server.url);
      await sendRequest('post', '/auth/request-code', { email });
      const message = (await mailServer.listMail()).find(({ to }) => to === email);
      const code = message?.body.match(/\d{6}/)?.[0];
      return (await sendRequest<Schemas['SignInResult']>('post', '/auth/verify', { email, code }))
        .token;
    },

    async stop() {
      await server.stop();
      await rm(directory, { recursive: true });
    },
  };
}

/** `test` with the fixture `production`, an empty installation. */
export const productionTest = test.extend<{ production: ProductionServer }>({
  production: async ({ server }, provide) => {
    const production = await startProductionServer(server);
    await provide(production);
    await production.stop();
  },
});
