import { combine } from '../combine';
import { alerts } from './alerts';
import { auth } from './auth';
import { billing } from './billing';
import { common } from './common';
import { dogRecord } from './dog-record';
import { dogs } from './dogs';
import { equipment } from './equipment';
import { home } from './home';
import { maps } from './maps';
import { missions } from './missions';
import { planner } from './planner';
import { programs } from './programs';
import { recording } from './recording';
import { reminders } from './reminders';
import { review } from './review';
import { roster } from './roster';
import { sessions } from './sessions';
import { settings } from './settings';
import { team } from './team';
import { timeZones } from './time-zones';
import { timesheet } from './timesheet';
import { trackers } from './trackers';
import { tracks } from './tracks';
import { trails } from './trails';
import { training } from './training';

export const de = combine(
  common,
  auth,
  home,
  dogs,
  training,
  dogRecord,
  reminders,
  recording,
  trackers,
  tracks,
  trails,
  maps,
  planner,
  review,
  billing,
  settings,
  team,
  timeZones,
  sessions,
  programs,
  roster,
  timesheet,
  equipment,
  alerts,
  missions,
);
