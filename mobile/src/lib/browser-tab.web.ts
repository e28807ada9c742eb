import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

export function useTabTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      document.title = title ? `${title} · Bringsel` : 'Bringsel';
    }, [title]),
  );
}

export function useTabCloseWarning(active: boolean) {
  useEffect(() => {
    if (!active) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}
