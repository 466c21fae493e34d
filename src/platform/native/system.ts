import * as Haptics from 'expo-haptics';
import { Linking, Platform } from 'react-native';

import type { SystemServices } from '../adapters';

const iosHapticPlayers = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Unlike the calls above, these obey Android's touch feedback setting. Every API level has them. */
const ANDROID_HAPTICS = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Context_Click,
  error: Haptics.AndroidHaptics.Long_Press,
};

let isLaunchLinkReported = false;

export const nativeSystem: SystemServices = {
  subscribeToLinks(listener) {
    if (!isLaunchLinkReported) {
      isLaunchLinkReported = true;
      void Linking.getInitialURL().then((url) => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  playHaptic(kind) {
    if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
    else void iosHapticPlayers[kind]();
  },
};
