import type { Tracker } from '@bringsel/core';
import Dog from 'lucide-react-native/icons/dog';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecording } from '../../lib/recording';
import { useSession } from '../../lib/session/hooks';
import { useDogNameOf } from '../dogs/use-dogs';
import { Button, confirm, goBack, IconButton, Notice, Row, RowGroup, Screen } from '../ui';
import { NetworkSetup } from './network-setup';
import { TrackerSheet } from './tracker-sheet';
import { TrackerSignalRow } from './tracker-signal';

const PARENT = '/settings/trackers';

export function TrackerDetail({ tracker }: { tracker: Tracker }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const dogName = useDogNameOf()(tracker.dogId);
  const isRecording = useRecording()?.tracker?.id === tracker.id;
  const [editing, setEditing] = useState(false);

  async function forget() {
    const question = {
      title: t('trackers.forgetTitle', { name: tracker.name }),
      text: t('trackers.forgetText'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('trackers.forgetConfirm'), destructive: true })))
      return;
    await store.remove('tracker', tracker.id);
    goBack(PARENT);
  }

  return (
    <Screen
      title={tracker.name}
      parent={PARENT}
      actions={<IconButton icon={Pencil} label={t('trackers.edit')} onPress={() => setEditing(true)} />}
    >
      <RowGroup>
        <TrackerSignalRow tracker={tracker} />
        <Row
          icon={Dog}
          title={t('trackers.wornBy')}
          subtitle={dogName ?? t('common.noDog')}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {tracker.kind === 'network' && <NetworkSetup trackerId={tracker.id} />}
      {isRecording ? (
        <Notice text={t('trackers.inUse')} />
      ) : (
        <Button kind="danger" icon={Trash} label={t('trackers.forget')} onPress={forget} />
      )}
      {editing && <TrackerSheet tracker={tracker} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
