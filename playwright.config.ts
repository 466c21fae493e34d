import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

// The headless shell comes first because it starts no browser interface for each test.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const command = CHROMIUM_NAMES.map((name) => `command -v ${name}`).join(' || ');
  try {
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  // The reporter lists a test that needed a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testMatch: '**/*.spec.ts' },
    { name: 'bench', testMatch: '**/*.bench.ts' },
    { name: 'screenshots', testMatch: '**/*.screens.ts' },
  ],
});
