/** Exports the iOS and Android Hermes bundles, and fails if either holds development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const OUTPUT_DIRECTORY = 'build/phone-export';
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|src\/testing)\/|node_modules\/react-native-web\//;

// The Hermes compiler ships no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const exportFlags = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync(
  'npx',
  ['expo', 'export', ...exportFlags, ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
  {
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://anbu.example.com' },
    stdio: 'inherit',
  }
);

for (const platform of ['ios', 'android']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(mapName, `${directory} has no source map`);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(directory, mapName), 'utf8')
  );

  assert(
    sources.includes('/src/platform/native/index.ts'),
    `the ${platform} bundle lacks the native adapters`
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `the ${platform} bundle holds development code`
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
