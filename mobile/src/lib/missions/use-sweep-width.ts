import { DEFAULT_SWEEP_WIDTH_M } from '@bringsel/core';
import { useRecords } from '../db/hooks';

export const useSweepWidth = (missionId: string) =>
  useRecords('missionSweep', { where: { missionId } }).data?.[0]?.sweepWidthM ?? DEFAULT_SWEEP_WIDTH_M;
