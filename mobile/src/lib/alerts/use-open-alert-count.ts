import { useCount } from '../db/hooks';

export const useOpenAlertCount = (): number => useCount('alert', { status: 'open' }).data ?? 0;
