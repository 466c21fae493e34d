import type { SecretStore, SystemServices } from '../../src/platform/adapters';
import { launchParameters } from '../launchParameters';
import { deviceLog } from './deviceLog';

/** Session storage is per tab, so two windows can be two users. */
export const browserSecrets: SecretStore = {
  read: async (key) => sessionStorage.getItem(key),
  write: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
};

async function logUrl(url: string) {
  deviceLog.openedUrls.push(url);
  console.info('A phone would open', url);
}

export const browserSystem: SystemServices = {
  subscribeToLinks(listener) {
    const link = launchParameters.get('link');
    launchParameters.delete('link');
    if (link) listener(link);
    return () => undefined;
  },
  openUrl: logUrl,
  openSettings: () => logUrl('app-settings:'),
  playHaptic: () => undefined,
};
