/** The elapsed time of the recording that is running or paused, or null without one. */
export const useRecordingSeconds = (): number | null => null;
