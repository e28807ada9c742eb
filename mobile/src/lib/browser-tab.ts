// A phone has no tab to name or to close by accident.

export const useTabTitle = (_title: string) => {};

export const useTabCloseWarning = (_active: boolean) => {};
