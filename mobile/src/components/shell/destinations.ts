import type { Module } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Dog from 'lucide-react-native/icons/dog';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { en } from '../../locales/en';

export type Destination = { name: keyof typeof en.nav; href: string; icon: LucideIcon; module?: Module };

const home: Destination = { name: 'home', href: '/', icon: House };
const training: Destination = { name: 'training', href: '/training', icon: ClipboardList };
const map: Destination = { name: 'map', href: '/map', icon: MapIcon };
const dogs: Destination = { name: 'dogs', href: '/dogs', icon: Dog };

export const TABS = { left: [home, training], right: [map, dogs] };

export const TRAINING_VIEWS: Destination[] = [
  { ...training, name: 'log' },
  { name: 'tracks', href: '/tracks', icon: Route },
  { name: 'programs', href: '/programs', icon: ListChecks },
];

export const PERSONAL_DESTINATIONS: Destination[] = [
  home,
  { name: 'record', href: '/record', icon: CircleDot },
  training,
  ...TRAINING_VIEWS.slice(1),
  map,
  { name: 'offlineMaps', href: '/offline-maps', icon: HardDriveDownload },
  dogs,
  { name: 'reminders', href: '/reminders', icon: Bell },
];

export const TEAM_OVERVIEW: Destination = { name: 'team', href: '/team', icon: Shield };
export const SETTINGS: Destination = { name: 'settings', href: '/settings', icon: Settings };

const TEAM_DESTINATIONS: Destination[] = [
  { name: 'alerts', href: '/alerts', icon: Siren, module: 'operations' },
  { name: 'missions', href: '/missions', icon: Radar, module: 'operations' },
  { name: 'sessions', href: '/sessions', icon: CalendarDays, module: 'training' },
  { name: 'roster', href: '/roster', icon: CalendarRange, module: 'roster' },
  { name: 'timesheet', href: '/timesheet', icon: Clock, module: 'roster' },
  { name: 'equipment', href: '/equipment', icon: Truck, module: 'equipment' },
  { name: 'members', href: '/members', icon: Users },
];

export const teamDestinations = (modules: readonly Module[]) =>
  TEAM_DESTINATIONS.filter(({ module }) => !module || modules.includes(module));

export const isDestination = (routeName: string) =>
  [...PERSONAL_DESTINATIONS, TEAM_OVERVIEW, ...TEAM_DESTINATIONS, SETTINGS].some(
    ({ href }) => href === `/${routeName.replace(/\/index$/, '')}`,
  );

export const isWithin = (pathname: string, { href }: Destination) => `${pathname}/`.startsWith(`${href}/`);
