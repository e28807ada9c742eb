import { USUAL_TIME_CATEGORIES } from '@bringsel/core';
import i18next from 'i18next';

export function describeCategory(category: string): string {
  const usual = USUAL_TIME_CATEGORIES.find((name) => name === category);
  return usual ? i18next.t(`timesheet.categories.${usual}`) : category;
}

/** A typed name that is one of the `known` categories, in any case, must not start a second total. */
export const matchCategory = (typed: string, known: string[]) =>
  known.find((category) => describeCategory(category).toLowerCase() === typed.toLowerCase()) ?? typed;
