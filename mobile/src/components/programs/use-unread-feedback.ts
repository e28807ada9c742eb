import { useLocalQuery } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';

/** Keeps Home quick however many years of feedback there are. */
const LATEST = 100;

/** What others wrote about the user's training and the user has not opened, newest first. */
export function useUnreadFeedback() {
  const { userId } = useSession();
  return useLocalQuery({
    topics: ['feedback', 'feedbackReceipt'],
    key: ['unread'],
    async read(store) {
      const latest = await store.list('feedback', {
        where: { handlerId: userId },
        orderBy: 'createdAt',
        descending: true,
        limit: LATEST,
      });
      const receipts = await store.find('feedbackReceipt', {
        feedbackId: { in: latest.map(({ id }) => id) },
      });
      const readIds = new Set(receipts.map(({ feedbackId }) => feedbackId));
      return latest.filter(({ id, trainerId }) => trainerId !== userId && !readIds.has(id));
    },
  }).data;
}
