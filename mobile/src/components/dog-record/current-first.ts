import { difference, orderBy } from 'es-toolkit';

/** The entries that hold today, then those that a booster or renewal has outdated. Each group starts with its newest. */
export const currentFirst = <Entry extends object>(all: Entry[], current: Entry[], date: keyof Entry) => [
  ...current.map((entry) => ({ ...entry, outdated: false })),
  ...orderBy(difference(all, current), [date], ['desc']).map((entry) => ({ ...entry, outdated: true })),
];
