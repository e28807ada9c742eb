import { useRecords } from '../../lib/db/hooks';

/** The user's own plans and those shared with them, the last edited first. */
export const usePlans = () => useRecords('mapPlan', { orderBy: 'updatedAt', descending: true });
