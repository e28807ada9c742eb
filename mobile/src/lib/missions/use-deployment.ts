import { useLocalQuery } from '../db/hooks';
import { DEPLOYMENT_TOPICS, readDeployment } from './deployment';

export const useDeployment = (missionId: string) =>
  useLocalQuery({
    topics: DEPLOYMENT_TOPICS,
    key: ['deployment', missionId],
    read: (store) => readDeployment(store, missionId),
  });
