import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from './format';
import { currentLocale } from './i18n';
import { useProfile } from './session/hooks';

// Intl's formatters are slow to make, so all rows share one set.
const formats = new Map<string, Format>();

/** Formats figures and dates in the user's language and units. */
export function useFormat(): Format {
  const { i18n } = useTranslation();
  const { units } = useProfile();
  const key = `${i18n.language} ${units}`;
  if (!formats.has(key))
    formats.set(key, createFormat(i18n.getFixedT(i18n.language), currentLocale(), units));
  return formats.get(key)!;
}
