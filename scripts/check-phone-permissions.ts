/** Generates the native projects in a temporary directory, and asserts the permissions that they request. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import englishTexts from '../assets/permission-texts/en.json';
import koreanTexts from '../assets/permission-texts/ko.json';
import { dependencies } from '../package.json';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_DESCRIPTION_KEYS = Object.keys(englishTexts.ios).filter((key) =>
  key.endsWith('UsageDescription')
);
/** expo-dev-client adds it to find Metro, with a build phase that deletes it from a release. */
const DEVELOPMENT_ONLY_IOS_KEY = 'NSLocalNetworkUsageDescription';

function generateProjects(directory: string) {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  const template = path.resolve('node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', template], {
    cwd: directory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    stdio: 'inherit',
  });
}

function listPermissionTags(manifestPath: string) {
  const tags = readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)?.[1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** Gradle merges each library's manifest into the app's, less what the app's manifest removes. */
function checkAndroidPermissions(directory: string) {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const tags = [
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    ...libraryManifests,
  ].flatMap(listPermissionTags);
  const removedNames = tags.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const requestedNames = new Set(
    tags.map(({ name }) => name).filter((name) => !removedNames.includes(name))
  );
  assert.deepEqual([...requestedNames].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosPermissions(directory: string) {
  const infoPlist = readFileSync(path.join(directory, 'ios/Anbu/Info.plist'), 'utf8');
  const expectedKeys = [...IOS_DESCRIPTION_KEYS, DEVELOPMENT_ONLY_IOS_KEY];
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), expectedKeys.sort());
  assert.deepEqual(Object.keys(koreanTexts.ios), Object.keys(englishTexts.ios));
  for (const [language, texts] of Object.entries({ ko: koreanTexts, en: englishTexts })) {
    const strings = readFileSync(
      path.join(directory, `ios/Anbu/Supporting/${language}.lproj/InfoPlist.strings`),
      'utf8'
    );
    for (const text of Object.values(texts.ios))
      assert(strings.includes(text), `${language}.lproj lacks "${text}"`);
  }
}

const directory = mkdtempSync(path.join(tmpdir(), 'anbu-prebuild-'));
try {
  generateProjects(directory);
  checkIosPermissions(directory);
  checkAndroidPermissions(directory);
  console.log('The native projects request only the expected permissions.');
} finally {
  rmSync(directory, { recursive: true });
}
