import { TRACK_ROLES, type Track, type TrackRole } from '@bringsel/core';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTITLEMENT } from '../../lib/billing/entitlement';
import { useLocalQuery } from '../../lib/db/hooks';
import { feelTap } from '../../lib/haptics';
import { startRecording } from '../../lib/recording';
import { useSession } from '../../lib/session/hooks';
import { wornTrackers } from '../../lib/trackers/worn-trackers';
import { useFormat } from '../../lib/use-format';
import { useMyDogs } from '../dogs/use-dogs';
import { TRACKER_ICONS, useUsableTrackers } from '../trackers/use-trackers';
import { Button, Choices, IconButton, Labelled, RowGroup, ToggleRow } from '../ui';
import { TrailRow } from './trail-row';

const LAST_SETUP = 'lastRecordingSetup';

type Setup = { role: TrackRole; dogId: string | null; trackerId: string | null; alsoHandler: boolean };

/** Starts from the last recording's choices, as far as they still apply. */
function useSetup(roles: readonly TrackRole[]) {
  const session = useSession();
  const myDogs = useMyDogs();
  const dogs = myDogs.data?.filter(({ retired }) => !retired) ?? [];
  const trackers = useUsableTrackers();
  const { data: known, isPending } = useLocalQuery({
    topics: [LAST_SETUP, 'tracker', ENTITLEMENT],
    key: [],
    read: async (store) => ({
      last: await store.kept<Partial<Setup>>(LAST_SETUP),
      worn: await wornTrackers(session),
    }),
  });
  const [edits, setEdits] = useState<Partial<Setup>>({});
  const { role: wanted, dogId, trackerId, alsoHandler = true } = { ...known?.last, ...edits };

  const role = roles.find((known) => known === wanted) ?? 'dog';
  const hasDog = role === 'dog' || role === 'handler';
  const dog = hasDog && dogId !== null ? (dogs.find(({ id }) => id === dogId) ?? dogs[0]) : undefined;
  const usual = role === 'dog' ? known?.worn.find((worn) => worn.dogId === dog?.id) : null;
  return {
    ...{ role, dog, alsoHandler, trackers },
    dogs: hasDog ? dogs : [],
    tracker: trackerId === undefined ? usual : trackers.find(({ id }) => id === trackerId),
    isLoading: isPending || myDogs.isPending,
    toRemember: { role, dogId, alsoHandler },
    choose: (choice: Partial<Setup>) => setEdits({ ...edits, ...choice }),
  };
}

function Picker<Value>(props: Parameters<typeof Choices<Value>>[0]) {
  return (
    <Labelled label={props.label}>
      <Choices {...props} />
    </Labelled>
  );
}

export function SetupPanel({ trail }: { trail: Track | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const roles = trail ? (['dog', 'handler'] as const) : TRACK_ROLES;
  const { role, dog, dogs, tracker, trackers, alsoHandler, isLoading, toRemember, choose } = useSetup(roles);
  const offersHandler = !!tracker && role !== 'handler';
  const leaveTrail = () => router.setParams({ trailId: undefined });

  async function start() {
    const nameFor = (own: TrackRole) => {
      const withDog = own === 'dog' ? dog?.name : dog && t('recording.handlerWith', { name: dog.name });
      return t('recording.trackName', {
        who: withDog ?? t(`trackRoles.${own}`),
        when: format.date(store.now()),
      });
    };
    const started = await startRecording({
      role,
      dogId: dog?.id ?? null,
      name: nameFor(role),
      tracker: tracker ?? null,
      handlerTrackName: offersHandler && alsoHandler ? nameFor('handler') : null,
      trailId: trail?.id,
    });
    if (!started) return;
    feelTap();
    leaveTrail();
    await store.keep(LAST_SETUP, toRemember);
  }

  return (
    <>
      <Button
        large
        kind="accent"
        icon={Play}
        label={t('recording.start')}
        disabled={isLoading}
        onPress={start}
      />
      {trail && (
        <RowGroup>
          <TrailRow
            trail={trail}
            action={<IconButton icon={X} label={t('recording.leaveTrail')} onPress={leaveTrail} />}
          />
        </RowGroup>
      )}
      <Picker
        filter
        label={t('recording.role')}
        options={roles.map((value) => ({ value, label: t(`trackRoles.${value}`) }))}
        value={role}
        onChange={(chosen) => choose({ role: chosen })}
      />
      {dogs.length > 0 && (
        <Picker
          label={t('common.dog')}
          options={[
            ...dogs.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('common.noDog') },
          ]}
          value={dog?.id ?? null}
          onChange={(dogId) => choose({ dogId })}
        />
      )}
      {trackers.length > 0 && (
        <Picker
          label={t('recording.source')}
          options={[
            { value: null, label: t('recording.phone'), icon: Smartphone },
            ...trackers.map(({ id, name, kind }) => ({ value: id, label: name, icon: TRACKER_ICONS[kind] })),
          ]}
          value={tracker?.id ?? null}
          onChange={(trackerId) => choose({ trackerId })}
        />
      )}
      {offersHandler && (
        <RowGroup>
          <ToggleRow
            title={t('recording.alsoHandler')}
            value={alsoHandler}
            onChange={(value) => choose({ alsoHandler: value })}
          />
        </RowGroup>
      )}
    </>
  );
}
