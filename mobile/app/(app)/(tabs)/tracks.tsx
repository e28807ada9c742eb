export { TrackList as default } from '../../../src/components/tracks/track-list';
