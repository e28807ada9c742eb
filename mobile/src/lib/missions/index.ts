export { missionsOfDog } from './missions-of-dog';
export type { Deployment, Team } from './deployment';
export { useDeployment } from './use-deployment';
export { useLog, type LogEntry } from './use-log';
export { useMissionTracks, type SharedTrack } from './use-mission-tracks';
