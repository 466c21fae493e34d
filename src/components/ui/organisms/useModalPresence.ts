import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** Android reports no dismissal, and iOS reports none for a modal that never finished appearing. */
const DISMISSAL_TIMEOUT_MS = Platform.OS === 'android' ? 0 : 500;

let lastDismissal: Promise<unknown> = Promise.resolve();

/** Resolves once no modal is closing. iOS freezes if anything is presented before then. */
export function waitForModalDismissal() {
  return lastDismissal;
}

/** Returns the `visible` and `onDismiss` props of a Modal that opens only after others have closed. */
export function useModalPresence(isOpen: boolean, onClosed?: () => void) {
  const [isPresentable, setIsPresentable] = useState(false);
  const finishDismissal = useRef<() => void>(undefined);
  const reportClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (!isOpen) return undefined;
    let isStillOpen = true;
    void waitForModalDismissal().then(() => isStillOpen && setIsPresentable(true));
    return () => {
      isStillOpen = false;
      setIsPresentable(false);
      lastDismissal = new Promise<void>((resolve) => {
        finishDismissal.current = resolve;
        setTimeout(resolve, DISMISSAL_TIMEOUT_MS);
      }).then(() => reportClosed());
    };
  }, [isOpen]);

  return { visible: isOpen && isPresentable, onDismiss: () => finishDismissal.current?.() };
}
