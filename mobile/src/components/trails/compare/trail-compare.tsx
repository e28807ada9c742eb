import { isHiddenTrail, type Track } from '@bringsel/core';
import { useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportTracks } from '../../../lib/gpx/export-tracks';
import { useSession } from '../../../lib/session/hooks';
import { useTrackSegments } from '../../../lib/tracks';
import { IconButton, Loaded, Notice, Screen, Text, type ScreenProps } from '../../ui';
import { Comparison } from './comparison';
import { PairChoice } from './pair-choice';
import { usePair } from './use-pair';

function CompareScreen(screen: Omit<ScreenProps, 'title'>) {
  const { t } = useTranslation();
  return <Screen title={t('compare.title')} parent="/tracks" {...screen} />;
}

export function TrailCompare() {
  const { t } = useTranslation();
  const { runnerId = null, dogId = null } = useLocalSearchParams<{ runnerId?: string; dogId?: string }>();
  const pair = usePair(runnerId, dogId);
  const { runner, dog } = pair.data ?? {};
  const hidden = [runner, dog].some((track) => track && isHiddenTrail(track));
  const choice = <Loaded query={pair}>{(loaded) => <PairChoice pair={loaded} />}</Loaded>;

  if (runner && dog && !hidden) {
    return (
      <ChosenPair key={runner.id + dog.id} runner={runner} dog={dog}>
        {choice}
      </ChosenPair>
    );
  }
  return (
    <CompareScreen>
      {hidden ? (
        <Notice icon={EyeOff} text={t('errors.trail_hidden')} />
      ) : (
        <Text tone="muted">{t('compare.hint')}</Text>
      )}
      {choice}
    </CompareScreen>
  );
}

function ChosenPair({ runner, dog, children }: { runner: Track; dog: Track; children: ReactNode }) {
  const { t } = useTranslation();
  const session = useSession();
  const [laid, worked] = [useTrackSegments(runner), useTrackSegments(dog)];

  if (!laid.data?.length || !worked.data?.length) {
    return (
      <CompareScreen>
        {children}
        <Loaded query={laid.data ? worked : laid}>
          {() => <Notice tone="caution" text={t('compare.noPoints')} />}
        </Loaded>
      </CompareScreen>
    );
  }
  return (
    <CompareScreen
      layout="fill"
      actions={
        <IconButton
          icon={Share}
          label={t('compare.export')}
          onPress={() => exportTracks(session, [runner, dog])}
        />
      }
    >
      <Comparison runner={runner} dog={dog} runnerSegments={laid.data} dogSegments={worked.data}>
        {children}
      </Comparison>
    </CompareScreen>
  );
}
