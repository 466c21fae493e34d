/** Runs the same App as on a phone in a browser, with stand-ins for the native adapters. */
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '../src/App';
import type { PlatformAdapters } from '../src/platform/adapters';
import { browserCalls } from './adapters/calls';
import { BrowserDateTimePicker } from './adapters/DateTimePicker';
import { browserFiles, loadStoredFiles } from './adapters/files';
import { browserMap } from './adapters/map';
import { browserNotifier } from './adapters/notifier';
import { browserPicker } from './adapters/picker';
import { browserSecrets, browserSystem } from './adapters/system';
import { applyPageStyle, showDemoLogins } from './page';
import { signInFromUrl } from './testLogins';

const apiUrl = process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? location.origin;

const adapters: PlatformAdapters = {
  secrets: browserSecrets,
  files: browserFiles,
  picker: browserPicker,
  notifier: browserNotifier,
  system: browserSystem,
  map: browserMap,
  calls: browserCalls,
  DateTimePicker: BrowserDateTimePicker,
};

enableScreens();
applyPageStyle();
showDemoLogins(apiUrl);
const preparation = Promise.all([loadStoredFiles(), signInFromUrl(apiUrl, browserSecrets)]);

function Preview() {
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => void preparation.then(() => setIsPrepared(true)), []);
  return isPrepared ? <App apiUrl={apiUrl} adapters={adapters} /> : null;
}

registerRootComponent(Preview);
