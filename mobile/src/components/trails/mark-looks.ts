import type { MarkKind } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shirt from 'lucide-react-native/icons/shirt';
import Wind from 'lucide-react-native/icons/wind';
import type { Tone } from '../../theme';

export const MARK_LOOKS: Record<MarkKind, { icon: LucideIcon; tone: Tone }> = {
  indication: { icon: Megaphone, tone: 'signal' },
  article: { icon: Shirt, tone: 'ink' },
  scentLost: { icon: CircleQuestionMark, tone: 'caution' },
  scentRegained: { icon: Wind, tone: 'accent' },
  find: { icon: Flag, tone: 'good' },
};
