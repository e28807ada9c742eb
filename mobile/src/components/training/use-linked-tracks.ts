import { useLocalQuery } from '../../lib/db/hooks';

export const useLinkedTracks = (trackIds: string[]) =>
  useLocalQuery({
    topics: ['track'],
    key: ['linked', trackIds],
    read: (store) => store.list('track', { where: { id: { in: trackIds } }, orderBy: 'date' }),
    keepPrevious: true,
  }).data ?? [];
