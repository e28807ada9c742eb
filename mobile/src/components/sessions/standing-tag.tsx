import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';
import type { Standing } from './queries';

const LOOKS = {
  present: { tone: 'good', icon: Check },
  attending: { tone: 'accent', icon: Check },
  unanswered: { tone: 'caution' },
  absent: { tone: 'muted', icon: X },
  declined: { tone: 'muted', icon: X },
} as const;

export function StandingTag({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  return <Tag label={t(`sessions.standings.${standing}`)} {...LOOKS[standing]} />;
}
