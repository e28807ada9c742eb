import {
  obstaclesFor,
  SEARCH_TYPES,
  type Obstacle,
  type Organization,
  type SearchType,
} from '@bringsel/core';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import Dog from 'lucide-react-native/icons/dog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { Avatar, Choices, List, Row, Screen, Tag, Text } from '../ui';
import { useDogTeams } from './use-dog-teams';

export function ReadinessScreen({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, today } = useDogTeams(organization);
  const [searchType, setSearchType] = useState<SearchType | null>(null);
  const judged = query.data?.map((team) => ({ ...team, obstacles: obstaclesFor(team, searchType, today) }));
  const options = [null, ...SEARCH_TYPES].map((value) => ({
    value,
    label: t(value ? `searchTypes.${value}` : 'training.allTypes'),
  }));
  const describe = (obstacle: Obstacle) =>
    'date' in obstacle
      ? t(`readiness.obstacles.${obstacle.kind}`, {
          subject: obstacle.subject,
          date: format.date(obstacle.date),
        })
      : t(`readiness.obstacles.${obstacle.kind}`);

  return (
    <Screen
      title={t('readiness.title')}
      parent="/team"
      layout="list"
      toolbar={
        <Choices
          filter
          label={t('training.type')}
          options={options}
          value={searchType}
          onChange={setSearchType}
        />
      }
    >
      <List
        query={{
          ...query,
          data: judged && partition(judged, ({ obstacles }) => obstacles.length === 0).flat(),
        }}
        headingOf={({ obstacles }) =>
          t(obstacles.length === 0 ? 'readiness.canDeploy' : 'readiness.cannotDeploy')
        }
        renderRow={({ dog, handlerName, availability, obstacles }) => (
          <Row
            leading={<Avatar name={dog.name} photoUrl={dog.photoUrl} />}
            title={dog.name}
            subtitle={joinParts(
              handlerName,
              !availability && organization.modules.includes('roster') && t('readiness.noAnswer'),
            )}
            tag={availability === 'limited' && <Tag tone="caution" label={t('readiness.limited')} />}
            onPress={() => router.push(`/dogs/${dog.id}`)}
          >
            {obstacles.length > 0 && (
              <Text variant="note" tone="danger">
                {obstacles.map(describe).join('\n')}
              </Text>
            )}
          </Row>
        )}
        empty={{ icon: Dog, title: t('readiness.empty'), text: t('readiness.emptyHint') }}
      />
    </Screen>
  );
}
