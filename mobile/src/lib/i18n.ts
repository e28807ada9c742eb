import 'dayjs/locale/de';
import 'dayjs/locale/en-gb';
import { LANGUAGES, type Language } from '@bringsel/core';
import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from '../locales/de';
import { en } from '../locales/en';
import { usePreferences } from './preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function currentLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return usePreferences.getState().language ?? spoken[0] ?? 'en';
}

/** Decides date order, clock, decimal sign and week start. */
export function currentLocale() {
  if (currentLanguage() === 'de') return 'de';
  return getLocales()[0]?.regionCode === 'US' ? 'en' : 'en-gb';
}

export function startTranslations() {
  dayjs.extend(localizedFormat);
  dayjs.extend(relativeTime);
  dayjs.locale(currentLocale());
  void i18next.use(initReactI18next).init({
    resources: { en: { translation: en }, de: { translation: de } },
    lng: currentLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    // React escapes what it renders, and printed pages escape their own text.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    dayjs.locale(currentLocale());
    void i18next.changeLanguage(currentLanguage());
  });
}
