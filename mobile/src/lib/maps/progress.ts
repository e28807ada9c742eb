import { round } from 'es-toolkit';
import { create } from 'zustand';

/** How far each download or import has come, from 0 to 1. */
export const useProgress = create<Record<string, number>>(() => ({}));

/** In whole percent, so that a larger map costs no more renders. */
export const reportProgress = (mapId: string, share: number) =>
  useProgress.setState({ [mapId]: Math.min(1, round(share, 2)) });
