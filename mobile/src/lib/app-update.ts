/** Phones update through their store, so there is never one to offer here. */
export const useAppUpdate = (): (() => void) | null => null;
