import { accountFeature } from '../account/feature';
import { alertsFeature } from '../alerts/feature';
import { billingFeature } from '../billing/feature';
import { mapsFeature } from '../maps/feature';
import { missionsFeature } from '../missions/feature';
import { photosFeature } from '../photos/feature';
import { recordingFeature } from '../recording/feature';
import { remindersFeature } from '../reminders/feature';
import { tracksFeature } from '../tracks/feature';
import { trailsFeature } from '../trails/feature';
import type { DeviceFeature } from './app-session';

export const deviceFeatures = (): DeviceFeature[] => [
  accountFeature,
  photosFeature,
  billingFeature,
  tracksFeature,
  trailsFeature,
  recordingFeature,
  mapsFeature,
  remindersFeature,
  alertsFeature,
  missionsFeature,
];
