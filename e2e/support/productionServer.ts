import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServerProcess } from './serverProcess';

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** Runs a copy of the production binary on an empty directory, with only the required settings and one admin. */
export async function startProductionServer(smtpUrl: string, adminEmail: string) {
  const directory = await mkdtemp(join(tmpdir(), 'anbu-production-'));
  const executable = join(directory, 'anbu');
  await copyFile('build/anbu', executable);
  const env = {
    ANBU_ADDR: '127.0.0.1:0',
    ANBU_DATA_DIR: join(directory, 'data'),
    ANBU_JWT_SECRET: randomBytes(32).toString('hex'),
    ANBU_MAIL_FROM: 'Anbu <office@example.com>',
    ANBU_SMTP_URL: smtpUrl,
  };
  execFileSync(executable, ['create-admin', '--email', adminEmail, '--name', 'Office'], {
    cwd: directory,
    env: { ...process.env, ...env },
  });
  const server = await startServerProcess([executable, 'serve'], env, /"addr":"([^"]+)"/);
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await rm(directory, { recursive: true });
    },
  };
}
