export { resumeRecording, startRecording, stopRecording } from './controls';
export { useRecorder, useRecorderState, useRecording } from './hooks';
export { onPosition, recorderOf, type PositionEvent } from './recorders';
export type { Recording, RecordingPlan } from './recording';
