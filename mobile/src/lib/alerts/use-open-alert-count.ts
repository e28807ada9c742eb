export const useOpenAlertCount = (): number => 0;
