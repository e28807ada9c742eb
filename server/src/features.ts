import { account } from './account';
import { alerts } from './alerts';
import { auth } from './auth';
import { billing } from './billing';
import type { Feature } from './context';
import { health } from './health';
import { maps } from './maps';
import { media } from './media';
import { missions } from './missions';
import { organizations } from './organizations';
import { realtime } from './realtime';
import { roster } from './roster';
import { sessions } from './sessions';
import { sync } from './sync';
import { trackers } from './trackers';
import { tracks } from './tracks';
import { trails } from './trails';

export const features: Feature[] = [
  health,
  auth,
  account,
  billing,
  sync,
  realtime,
  media,
  tracks,
  trails,
  trackers,
  maps,
  organizations,
  sessions,
  roster,
  alerts,
  missions,
];
