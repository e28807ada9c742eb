import type * as English from '../en/recording';

export const recording: typeof English.recording = {};
