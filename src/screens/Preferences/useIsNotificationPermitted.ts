import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '../../hooks/useReadState';
import { getAdapters } from '../../platform/adapters';

/** Checked again when the user returns from the system's settings. */
export function useIsNotificationPermitted() {
  const [isPermitted, setIsPermitted] = useState(true);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) void getAdapters().notifier.isPermitted().then(setIsPermitted);
  }, [isVisible]);
  return isPermitted;
}
