import { merge } from 'es-toolkit';

type Combined<Parts> = Parts extends [infer First, ...infer Rest] ? First & Combined<Rest> : unknown;

/** Each feature has its own sections of text, and adds to the shared `errors` and `recordTypes`. */
export const combine = <Parts extends object[]>(...parts: Parts) =>
  parts.reduce((all, part) => merge(all, part), {}) as Combined<Parts>;
