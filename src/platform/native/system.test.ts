import * as Haptics from 'expo-haptics';
import { Linking, Platform } from 'react-native';

import { nativeSystem } from './system';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test("a haptic uses the call that obeys the platform's setting", () => {
  nativeSystem.playHaptic('selection');

  const isAndroid = Platform.OS === 'android';
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('the link that launched the app is not reported to the next user', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('anbu://notice/1');
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  nativeSystem.subscribeToLinks(firstListener);
  nativeSystem.subscribeToLinks(secondListener);
  await new Promise(setImmediate);

  expect(firstListener).toHaveBeenCalledWith('anbu://notice/1');
  expect(secondListener).not.toHaveBeenCalled();
});
