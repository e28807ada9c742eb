import { isHiddenTrail } from '@bringsel/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { useSession } from '../../lib/session/hooks';
import { RemoveButton } from '../sync/remove-button';
import { HiddenTrail } from '../trails/hidden-trail';
import { goBack, IconButton, Screen } from '../ui';
import { EditTrackSheet } from './edit-track-sheet';
import { OpenTrack } from './open-track';

export function TrackDetail({ track }: { track: Stored<'track'> }) {
  const { t } = useTranslation();
  const mine = useSession().userId === track.ownerId;
  const [editing, setEditing] = useState(false);
  const deletion = mine && (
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
