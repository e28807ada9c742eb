import type { AvailabilityState } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../theme';

export const AVAILABILITY_LOOKS: Record<AvailabilityState, { tone: Tone; icon: LucideIcon }> = {
  available: { tone: 'good', icon: Check },
  limited: { tone: 'caution', icon: Minus },
  off: { tone: 'danger', icon: X },
};
