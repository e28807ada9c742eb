import { Refusal, type MissionTrack, type TrackRole } from '@bringsel/core';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../lib/db/hooks';
import { joinParts } from '../../../lib/format';
import { pickGpx, type PickedGpx } from '../../../lib/gpx';
import { attachTrack } from '../../../lib/missions/attach-tracks';
import type { Team } from '../../../lib/missions/deployment';
import { useSession } from '../../../lib/session/hooks';
import { useNameOf } from '../../../lib/team/use-people';
import { saveTrack } from '../../../lib/tracks';
import { useFormat } from '../../../lib/use-format';
import { SyncTag } from '../../sync/sync-tag';
import {
  Button,
  confirm,
  IconButton,
  Inline,
  Loaded,
  Row,
  RowGroup,
  Section,
  Sheet,
  showToast,
  Text,
} from '../../ui';
import { LateTag } from '../log/event-row';

const CARRIERS = ['handler', 'dog', 'drone'] as const;

export function AssignmentTracks({
  team,
  commands,
  mayAttach,
}: {
  team: Team;
  commands: boolean;
  mayAttach: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { store, userId } = useSession();
  const tracks = useRecords('missionTrack', {
    where: { missionId: team.missionId, assignmentId: team.id },
    orderBy: 'from',
  });
  const [file, setFile] = useState<PickedGpx | null>(null);

  async function chooseFile() {
    const picked = await pickGpx();
    if (picked?.tracks.length === 0) throw new Refusal('gpx_only_waypoints', 'The file holds no track.');
    setFile(picked);
  }

  async function attach(picked: PickedGpx, role: TrackRole) {
    const segments = picked.tracks.flatMap((track) => track.segments);
    await store.transact(async (records) =>
      attachTrack(
        records,
        team,
        await saveTrack(records, { name: team.name, role, source: 'gpx' }, segments),
      ),
    );
    setFile(null);
    showToast(t('assignments.trackAdded'));
  }

  async function remove({ id }: MissionTrack, title: string) {
    const question = {
      title,
      text: t('assignments.removeTrackText'),
      confirmLabel: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await store.remove('missionTrack', id);
  }

  return (
    <Section title={t('nav.tracks')}>
      <Loaded query={tracks}>
        {(all) =>
          all.length === 0 ? (
            <Text variant="compact" tone="muted">
              {t('assignments.noTracks')}
            </Text>
          ) : (
            <RowGroup>
              {all.map((track) => {
                const { id, ownerId, role, origin, from, late, syncState } = track;
                const label = t('assignments.removeTrack', { name: nameOf(ownerId) });
                const mayRemove = commands || (mayAttach && ownerId === userId && origin !== 'live');
                return (
                  <Row
                    key={id}
                    icon={Route}
                    title={joinParts(t(`trackRoles.${role}`), nameOf(ownerId))}
                    subtitle={joinParts(
                      t(`assignments.origins.${origin}`),
                      from !== null && format.dayAndTime(from),
                    )}
                    action={
                      mayRemove && (
                        <IconButton
                          icon={X}
                          tone="muted"
                          label={label}
                          onPress={() => remove(track, label)}
                        />
                      )
                    }
                  >
                    <Inline wrap gap="xs">
                      {late && <LateTag />}
                      <SyncTag quiet state={syncState} />
                    </Inline>
                  </Row>
                );
              })}
            </RowGroup>
          )
        }
      </Loaded>
      {mayAttach && (
        <Button kind="plain" icon={Paperclip} label={t('assignments.attachGpx')} onPress={chooseFile} />
      )}
      {file && (
        <Sheet title={t('assignments.recordedBy')} onClose={() => setFile(null)}>
          {CARRIERS.map((role) => (
            <Button
              key={role}
              kind="plain"
              label={t(`trackRoles.${role}`)}
              onPress={() => attach(file, role)}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
