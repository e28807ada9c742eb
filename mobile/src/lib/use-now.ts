import { startTransition, useEffect, useState } from 'react';
import { useSession } from './session/hooks';

/** The time by the server's clock, renewed every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const { store } = useSession();
  const [now, setNow] = useState(() => store.now());
  useEffect(() => {
    const timer = setInterval(() => startTransition(() => setNow(store.now())), intervalMs);
    return () => clearInterval(timer);
  }, [store, intervalMs]);
  return now;
}
