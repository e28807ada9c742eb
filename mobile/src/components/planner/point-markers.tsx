import type { PlanPoint, PointIcon } from '@bringsel/core';
import i18next from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cross from 'lucide-react-native/icons/cross';
import Droplet from 'lucide-react-native/icons/droplet';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import PinIcon from 'lucide-react-native/icons/map-pin';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { Tone } from '../../theme';
import { MapPin, type MapMarker } from '../map';

export const POINT_LOOKS: Record<PointIcon, { icon: LucideIcon; tone: Tone }> = {
  pin: { icon: PinIcon, tone: 'ink' },
  lastKnown: { icon: UserSearch, tone: 'signal' },
  meeting: { icon: Flag, tone: 'accent' },
  start: { icon: Footprints, tone: 'accent' },
  hide: { icon: EyeOff, tone: 'ink' },
  clue: { icon: ScanSearch, tone: 'caution' },
  find: { icon: CircleCheck, tone: 'good' },
  hazard: { icon: TriangleAlert, tone: 'danger' },
  parking: { icon: SquareParking, tone: 'accent' },
  command: { icon: RadioTower, tone: 'ink' },
  firstAid: { icon: Cross, tone: 'good' },
  water: { icon: Droplet, tone: 'accent' },
};

export const pointName = ({ label, icon }: PlanPoint) => label || i18next.t(`planner.icons.${icon}`);

export const pointMarker = (id: string, point: PlanPoint, selected = false): MapMarker => ({
  id,
  at: point,
  label: pointName(point),
  view: <MapPin {...POINT_LOOKS[point.icon]} caption={point.label} selected={selected} />,
});
