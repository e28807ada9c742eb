import { useEffect, useState } from 'react';
import { Workbox } from 'workbox-window';

const CHECK_EVERY_MS = 30 * 60_000;

/** Installs the offline copy of the app. Once a newer one is ready, returns the function that switches to it. */
export function useAppUpdate(): (() => void) | null {
  const [applyUpdate, setApplyUpdate] = useState<(() => void) | null>(null);

  useEffect(() => {
    // Only an exported app has a service worker, and its page links to it.
    const script = document.querySelector<HTMLLinkElement>('link[rel=serviceworker]')?.href;
    if (!script || !navigator.serviceWorker) return;
    const worker = new Workbox(script);
    worker.addEventListener('waiting', () =>
      setApplyUpdate(() => () => {
        worker.addEventListener('controlling', () => location.reload());
        worker.messageSkipWaiting();
      }),
    );
    // Both fail without a connection, and the next check tries again.
    const check = () => worker.update().catch(() => {});
    worker.register().catch(() => {});
    const timer = setInterval(check, CHECK_EVERY_MS);
    window.addEventListener('focus', check);
    return () => {
      clearInterval(timer);
      window.removeEventListener('focus', check);
    };
  }, []);

  return applyUpdate;
}
