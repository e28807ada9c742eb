import { useRecords } from '../../lib/db/hooks';

/** All of a dog's training, newest first. */
export const useTrainingsOf = (dogId: string) =>
  useRecords('trainingRecord', { where: { dogId }, orderBy: 'date', descending: true });
