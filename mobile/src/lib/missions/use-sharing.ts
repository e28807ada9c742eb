import { useLocalQuery } from '../db/hooks';
import { currentSharing, SHARING } from './sharing';

/** What this device shares its position with, if anything. */
export const useSharing = () => useLocalQuery({ topics: [SHARING], key: [], read: currentSharing }).data;
