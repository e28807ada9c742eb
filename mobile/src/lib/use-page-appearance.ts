import type { Theme } from '../theme';

/** A phone app has no page around it. */
export function usePageAppearance(_theme: Theme) {}
