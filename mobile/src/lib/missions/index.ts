export { missionsOfDog } from './missions-of-dog';
export { useDeployment, type Deployment, type Team } from './deployment';
export { useLog, type LogEntry } from './use-log';
export { useMissionTracks, type SharedTrack } from './use-mission-tracks';
