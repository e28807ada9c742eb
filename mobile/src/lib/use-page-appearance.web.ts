import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Theme } from '../theme';

/** Scroll bars, date pickers and screen readers follow the page's own theme and language. */
export function usePageAppearance({ night, color }: Theme) {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = night ? 'dark' : 'light';
    page.style.background = color.page;
  }, [night, color, language]);
}
