import { drawingToGpx } from '@bringsel/core';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requirePremium } from '../../../lib/billing';
import { shareGpx } from '../../../lib/gpx';
import type { Team } from '../../../lib/missions/deployment';
import { useSession } from '../../../lib/session/hooks';
import { space } from '../../../theme';
import { RemoveButton } from '../../sync/remove-button';
import { Button, Card, Column, goBack, IconButton, Screen } from '../../ui';
import { missionPoints } from '../mission-ground';
import type { MissionProps } from '../mission-route';
import { useCommands } from '../use-commands';
import { AssignmentFacts } from './assignment-facts';
import { AssignmentMap } from './assignment-map';
import { assignmentHref } from './assignment-row';
import { AssignmentTracks } from './assignment-tracks';
import { StatusChoices } from './status-choices';

export function AssignmentDetail({ mission, team }: MissionProps & { team: Team }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const commands = useCommands(mission);
  const mayReport = commands || (mission.status !== 'closed' && team.memberIds.includes(userId));
  const parent = `/missions/${mission.id}`;
  const { name, areaPolygon: polygon, pattern } = team;

  async function exportForHandheld() {
    if (!polygon || !(await requirePremium('gpxExport'))) return;
    const patterns = pattern ? [{ ...pattern, areaName: name }] : [];
    await shareGpx(
      name,
      drawingToGpx({
        areas: [{ name, polygon }],
        patterns,
        points: missionPoints(mission),
        circles: [],
        lines: [],
      }),
    );
  }

  return (
    <Screen
      title={t('recordTypes.assignment')}
      parent={parent}
      actions={
        commands && (
          <IconButton
            icon={Pencil}
            label={t('assignments.edit')}
            onPress={() => router.push(`${assignmentHref(team)}/edit`)}
          />
        )
      }
    >
      <Card flush>
        <AssignmentMap mission={mission} team={team} />
        <Column gap="md" style={styles.words}>
          <AssignmentFacts team={team} />
          {mayReport && <StatusChoices team={team} />}
        </Column>
      </Card>
      <AssignmentTracks team={team} commands={commands} mayAttach={mayReport} />
      <Column gap="sm">
        {polygon && (
          <Button kind="plain" icon={Share} label={t('assignments.exportGpx')} onPress={exportForHandheld} />
        )}
        {commands && (
          <RemoveButton
            type="assignment"
            id={team.id}
            label={t('assignments.delete')}
            message={t('assignments.deleted')}
            onRemoved={() => goBack(parent)}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { padding: space.gutter } });
