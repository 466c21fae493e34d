import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';

import type { SystemServices } from '../adapters';

const hapticPlayers = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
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
  playHaptic: (kind) => void hapticPlayers[kind](),
};
