import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readApiUrl } from './src/config/apiUrl';
import { createNativeAdapters } from './src/platform/native';

const props = { apiUrl: readApiUrl(), adapters: createNativeAdapters() };

registerRootComponent(() => createElement(App, props));
