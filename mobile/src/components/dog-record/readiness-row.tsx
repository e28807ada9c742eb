import { obstaclesFor, SEARCH_TYPES, type Organization, type SearchType } from '@bringsel/core';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { Row } from '../ui';
import { useDogTeams } from './use-dog-teams';

export function ReadinessRow({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const { query, today } = useDogTeams(organization);
  const ready = (type: SearchType | null) =>
    query.data?.filter((team) => obstaclesFor(team, type, today).length === 0).length ?? 0;
  const byType = SEARCH_TYPES.map(
    (type) => ready(type) > 0 && `${t(`searchTypes.${type}`)}\u00a0${ready(type)}`,
  );
  return (
    <Row
      icon={ShieldCheck}
      tone="good"
      title={t('readiness.title')}
      subtitle={query.data && (joinParts(...byType) || t('readiness.nobody'))}
      onPress={() => router.push('/readiness')}
    />
  );
}
