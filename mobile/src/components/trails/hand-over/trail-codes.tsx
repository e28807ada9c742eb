import { writeTrailCodes, type HandedTrail, type Track } from '@bringsel/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../../lib/db/hooks';
import { useSession } from '../../../lib/session/hooks';
import { loadSegments } from '../../../lib/tracks';
import { Column, Loaded, Text } from '../../ui';
import { QrCode } from './qr-code';

const SHOWN_FOR_MS = 900;

type Props = Pick<HandedTrail, 'name' | 'from' | 'blind'> & { track: Track };

export function TrailCodes({ track, ...terms }: Props) {
  const session = useSession();
  const codes = useLocalQuery({
    topics: [],
    key: ['trailCodes', track.id, track.updatedAt, terms],
    read: async () =>
      writeTrailCodes({ ...terms, waypoints: track.waypoints, segments: await loadSegments(session, track) }),
  });
  return <Loaded query={codes}>{(texts) => <CodesInTurn texts={texts} />}</Loaded>;
}

function CodesInTurn({ texts }: { texts: string[] }) {
  const { t } = useTranslation();
  const [turn, setTurn] = useState(0);
  const total = texts.length;
  useKeepAwake('trail-codes', { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (total === 1) return;
    const timer = setInterval(() => setTurn((last) => last + 1), SHOWN_FOR_MS);
    return () => clearInterval(timer);
  }, [total]);
  return (
    <Column gap="md">
      <QrCode text={texts[turn % total]!} label={t('handOver.codeLabel')} />
      {total > 1 && (
        <Text variant="strong" centered tabular>
          {t('handOver.codeOf', { number: (turn % total) + 1, total })}
        </Text>
      )}
      <Text variant="compact" tone="muted" centered>
        {t('handOver.codeHint', { count: total })}
      </Text>
    </Column>
  );
}
