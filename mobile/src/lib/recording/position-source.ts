import type { Fix } from '@bringsel/core';

/** Why a source gives no positions, or poor ones. */
export type SourceWarning =
  | 'foregroundOnly'
  | 'pageMustStayOpen'
  | 'approximate'
  | 'batteryOptimised'
  | 'batterySaver'
  | 'locationDenied'
  | 'locationOff'
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'reconnecting'
  | 'offline';

export interface FixSink {
  /** Resolves once they are stored and passed on, so that a background task knows when it may end. */
  fixes(fixes: Fix[]): Promise<void>;
  warning(warning: SourceWarning | null): void;
}

export interface PositionSink extends FixSink {
  /** The link broke. What comes next does not join up with what came before. */
  gap(): void;
  battery(percent: number | null): void;
}

/** The phone's receiver or a tracker. It feeds the sink until `signal` aborts, and mends its own link. */
export type PositionSource = (sink: PositionSink, signal: AbortSignal) => Promise<void>;
