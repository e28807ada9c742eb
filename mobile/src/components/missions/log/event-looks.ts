import type { MissionEvent } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Dog from 'lucide-react-native/icons/dog';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { Tone } from '../../../theme';
import { POINT_LOOKS } from '../../planner/point-markers';

export const EVENT_LOOKS: Record<MissionEvent['kind'], { icon: LucideIcon; tone: Tone }> = {
  note: { icon: MessageSquareText, tone: 'accent' },
  clue: POINT_LOOKS.clue,
  indication: { icon: Dog, tone: 'caution' },
  find: POINT_LOOKS.find,
  radio: { icon: RadioTower, tone: 'accent' },
  help: { icon: LifeBuoy, tone: 'danger' },
  status: { icon: Activity, tone: 'muted' },
};

export const WINDS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export const DEGREES_PER_WIND = 360 / WINDS.length;

export const windOf = (degrees: number) => WINDS[Math.round(degrees / DEGREES_PER_WIND) % WINDS.length]!;
