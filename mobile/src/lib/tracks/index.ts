export { loadSegments, saveTrack } from './points';
export { fetchChunks } from './transfer';
export { useTrackSegments } from './use-track-segments';
