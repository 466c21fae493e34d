import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

import { showConfirmation } from '../components/ui';

/**
 * For a component that is mounted during a call or an upload: keeps the screen awake, and asks
 * `leaveQuestion` before a button, Android's back button or the swipe leaves the screen.
 */
export function useOngoingTask(leaveQuestion: {
  title: string;
  message: string;
  confirmLabel: string;
}) {
  const navigation = useNavigation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, ({ data }) =>
    showConfirmation({
      ...leaveQuestion,
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    })
  );
}
