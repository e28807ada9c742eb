import { size, type Tone } from '../../theme';

export const PLOT_HEIGHT = size.portrait;
export const AXIS_WIDTH = size.touch;

export type ChartPoint = { x: number; y: number };
export type Bar = { label: string; value: number };

/** The y axis starts at 0. Without `maxY`, it ends at a round number above the data. */
export type Scale = { maxY?: number; formatY(y: number): string; tone?: Tone };
