import { isHiddenTrail } from '@bringsel/core';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { useRecording } from '../../lib/recording';
import { useSession } from '../../lib/session/hooks';
import { RemoveButton } from '../sync/remove-button';
import { HiddenTrail } from '../trails/hidden-trail';
import { Button, goBack, IconButton, Screen } from '../ui';
import { EditTrackSheet } from './edit-track-sheet';
import { OpenTrack } from './open-track';

export function TrackDetail({ track }: { track: Stored<'track'> }) {
  const { t } = useTranslation();
  const mine = useSession().userId === track.ownerId;
  const [editing, setEditing] = useState(false);
  const beingRecorded = useRecording()?.tracks.some(({ id }) => id === track.id);
  const deletion = mine && !beingRecorded && (
    <RemoveButton
      type="track"
      id={track.id}
      label={t('tracks.delete')}
      message={t('tracks.deleted')}
      onRemoved={() => goBack('/tracks')}
    />
  );
  return (
    <Screen
      title={track.name}
      parent="/tracks"
      layout="fill"
      toolbar={
        beingRecorded && (
          <Button
            kind="signal"
            label={t('shell.backToRecording')}
            onPress={() => router.dismissTo('/record')}
          />
        )
      }
      actions={mine && <IconButton icon={Pencil} label={t('tracks.edit')} onPress={() => setEditing(true)} />}
    >
      {isHiddenTrail(track) ? (
        <HiddenTrail track={track} mine={mine}>
          {deletion}
        </HiddenTrail>
      ) : (
        <OpenTrack track={track} mine={mine}>
          {deletion}
        </OpenTrack>
      )}
      {editing && <EditTrackSheet track={track} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
