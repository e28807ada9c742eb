import type { MissionEvent } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Dog from 'lucide-react-native/icons/dog';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import type { Tone } from '../../../theme';

export const EVENT_LOOKS: Record<MissionEvent['kind'], { icon: LucideIcon; tone: Tone }> = {
  note: { icon: MessageSquareText, tone: 'accent' },
  clue: { icon: Search, tone: 'caution' },
  indication: { icon: Dog, tone: 'caution' },
  find: { icon: Flag, tone: 'good' },
  radio: { icon: RadioTower, tone: 'accent' },
  status: { icon: Activity, tone: 'muted' },
};

export const WINDS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export const DEGREES_PER_WIND = 360 / WINDS.length;

export const windOf = (degrees: number) => WINDS[Math.round(degrees / DEGREES_PER_WIND) % WINDS.length]!;
