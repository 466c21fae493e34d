import { useEffect, useState } from 'react';

import { useAccountStore } from '../context/account';

/** Returns the server's time, and renders again every `intervalMs`. */
export function useServerNow(intervalMs = 30_000) {
  const clockOffsetMs = useAccountStore((state) => state.account?.clockOffsetMs ?? 0);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return new Date(phoneTimeMs + clockOffsetMs);
}
