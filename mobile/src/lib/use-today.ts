import { dayOf } from './format';
import { useNow } from './use-now';

/** The calendar day on this device. It moves on at midnight. */
export const useToday = () => dayOf(useNow());
