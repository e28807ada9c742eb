import { useRecord } from '../../lib/db/hooks';
import { isServerWritten, type Recording } from '../../lib/recording/recording';

/** A network tracker's track, which grows by sync and not on this device. */
export const useServerWrittenTrack = (recording: Recording | null) =>
  useRecord('track', recording?.tracks.find((track) => isServerWritten(recording, track))?.id).data;
