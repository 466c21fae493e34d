/** Builds what the acceptance tests run: the preview bundle and both server binaries, into build/. */
import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

execFileSync('go', ['-C', 'server', 'build', '-o', '../build/', './dev', './cmd/anbu'], {
  stdio: 'inherit',
});
// A development bundle keeps React's warnings, which fail a test.
execFileSync(
  'npx',
  ['expo', 'export', '--dev', '--no-minify', '--platform', 'web', '--output-dir', 'dist'],
  {
    cwd: 'dev',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  }
);
