import type { Mission } from '@bringsel/core';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../lib/format';
import { feelSuccess } from '../../../lib/haptics';
import type { Team } from '../../../lib/missions/deployment';
import { reportDone, startSearching } from '../../../lib/missions/searching';
import { useRecall } from '../../../lib/missions/use-log';
import { useSharing } from '../../../lib/missions/use-sharing';
import { useSession } from '../../../lib/session/hooks';
import { space } from '../../../theme';
import { Button, Card, Column, Section, showToast, Text } from '../../ui';
import { AssignmentFacts } from '../assignments/assignment-facts';
import { AssignmentMap } from '../assignments/assignment-map';

const MAX_TRACK_NAME = 160;

type Props = { mission: Mission; team: Team; broughtDogId: string | null };

export function MyAssignment({ mission, team, broughtDogId }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const isSearching = useSharing()?.assignmentId === team.id;
  const recalled = !!useRecall(mission.id);

  async function start() {
    const name = joinParts(team.name, mission.title).slice(0, MAX_TRACK_NAME);
    const dog = await session.store.get('dog', team.dogId ?? broughtDogId);
    const dogId = dog?.ownerUserId === session.userId ? dog.id : null;
    await startSearching(session, mission.id, team.id, { role: 'handler', dogId, name });
  }

  async function finish() {
    await reportDone(session, team);
    feelSuccess();
    const reopen = () =>
      session.store.save('assignmentStatus', {
        missionId: mission.id,
        assignmentId: team.id,
        status: 'searching',
      });
    showToast(t('searching.finished'), isSearching ? start : reopen);
  }

  return (
    <Section title={t('assignments.yours')}>
      <Card flush>
        <AssignmentMap mission={mission} team={team} />
        <Column gap="md" style={styles.words}>
          <AssignmentFacts team={team} />
          {!isSearching && (
            <>
              <Button
                large
                kind={recalled ? 'plain' : 'signal'}
                icon={Play}
                label={t('searching.start')}
                onPress={start}
              />
              <Text variant="note" tone="muted" centered>
                {t('searching.startHint')}
              </Text>
            </>
          )}
          {team.status === 'searching' && (
            <Button large kind="plain" icon={Check} label={t('searching.finish')} onPress={finish} />
          )}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ words: { padding: space.gutter } });
