import type { PlatformAdapters } from '../adapters';
import { nativeCalls } from './calls';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeFiles } from './files';
import { nativeMap } from './map';
import { createNativeNotifier } from './notifier';
import { nativePicker } from './picker';
import { nativeSecrets } from './secrets';
import { nativeSystem } from './system';

/** Call it once at start-up: the notifier must register its handlers before the app mounts. */
export function createNativeAdapters(): PlatformAdapters {
  return {
    secrets: nativeSecrets,
    files: nativeFiles,
    picker: nativePicker,
    notifier: createNativeNotifier(),
    system: nativeSystem,
    map: nativeMap,
    calls: nativeCalls,
    DateTimePicker: NativeDateTimePicker,
  };
}
