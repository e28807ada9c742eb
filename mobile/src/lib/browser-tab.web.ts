import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme';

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

/** Scroll bars, date pickers and screen readers follow the page's own theme and language. */
export function useTabAppearance() {
  const { night, color } = useTheme();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = night ? 'dark' : 'light';
    page.style.background = color.page;
  }, [night, color, language]);
}
