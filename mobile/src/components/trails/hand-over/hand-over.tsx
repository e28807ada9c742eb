import { isHiddenTrail, type Track } from '@bringsel/core';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganizations, useProfile } from '../../../lib/session/hooks';
import { useFormat } from '../../../lib/use-format';
import { Card, Screen, Segmented, ToggleRow } from '../../ui';
import { TeammateChoice } from './teammate-choice';
import { TrailCodes } from './trail-codes';

const WAYS = ['code', 'teammate'] as const;

/** A runner's trail goes by QR code or to a teammate. Other tracks only go to a teammate. */
export function HandOver({ track }: { track: Track }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useProfile();
  const inTeam = useOrganizations().length > 0;
  const isTrail = track.role === 'runner';
  const [way, setWay] = useState<(typeof WAYS)[number]>(isTrail ? 'code' : 'teammate');
  const [blind, setBlind] = useState(isTrail);
  // A name such as "To the quarry" would give the trail away.
  const name = blind ? t('handOver.blindName', { when: format.dateAndTime(track.date) }) : track.name;
  const options = WAYS.map((value) => ({ value, label: t(`handOver.ways.${value}`) }));
  const parent = `/tracks/${track.id}`;

  if (isHiddenTrail(track) || track.ownerId !== me.id) return <Redirect href={parent} />;
  return (
    <Screen
      title={t(isTrail ? 'handOver.title' : 'handOver.sendTitle')}
      parent={parent}
      toolbar={
        isTrail && inTeam && <Segmented options={options} value={way} onChange={(chosen) => setWay(chosen)} />
      }
    >
      {isTrail && (
        <Card flush>
          <ToggleRow
            title={t('handOver.blind')}
            subtitle={t('handOver.blindHint')}
            value={blind}
            onChange={setBlind}
          />
        </Card>
      )}
      {way === 'code' ? (
        <TrailCodes track={track} name={name} from={me.displayName} blind={blind} />
      ) : (
        <TeammateChoice track={track} name={name} blind={blind} />
      )}
    </Screen>
  );
}
