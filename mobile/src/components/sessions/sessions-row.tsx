import type { Organization, Session } from '@bringsel/core';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { Row, Text } from '../ui';
import { useNextSessionIn } from './queries';
import { useSessionTime } from './use-session-time';

export function SessionsRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const next = useNextSessionIn([organization.id]);
  return (
    <Row
      icon={CalendarDays}
      title={t('nav.sessions')}
      subtitle={next === null ? t('sessions.empty.upcoming') : null}
      onPress={() => router.push('/sessions')}
    >
      {next && <NextLine session={next} />}
    </Row>
  );
}

function NextLine({ session }: { session: Session }) {
  return (
    <Text variant="note" tone="muted" numberOfLines={2}>
      {joinParts(useSessionTime(session).day, session.title)}
    </Text>
  );
}
