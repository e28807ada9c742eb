import type * as English from '../en/tracks';

export const tracks: typeof English.tracks = {};
