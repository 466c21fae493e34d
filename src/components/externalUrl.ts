import { getAdapters } from '../platform/adapters';
import { showErrorMessage } from './feedback';

/** Opens `url` in another app. Shows `failureMessage` if the phone has none for it. */
export function openExternalUrl(url: string, failureMessage: string) {
  getAdapters()
    .system.openUrl(url)
    .catch(() => showErrorMessage(failureMessage));
}
