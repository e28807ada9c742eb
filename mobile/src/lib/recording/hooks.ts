import { useStore } from 'zustand';
import { useSession } from '../session/hooks';
import type { RecorderState } from './recorder';
import { recorderOf } from './recorders';

export const useRecorder = () => recorderOf(useSession());

export const useRecorderState = <Part>(select: (state: RecorderState) => Part) =>
  useStore(useRecorder().state, select);

/** The recording that is running, paused or interrupted. It does not change with each fix. */
export const useRecording = () => useRecorderState(({ recording }) => recording);
