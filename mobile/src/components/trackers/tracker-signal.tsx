import { formatCoordinate, type Tracker } from '@bringsel/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFault } from '../../lib/crash-reports';
import { joinParts } from '../../lib/format';
import { useRecorderState } from '../../lib/recording';
import type { FeedState } from '../../lib/recording/recording';
import { useProfile, useSession } from '../../lib/session/hooks';
import { trackerSource } from '../../lib/trackers/tracker-source';
import { useFormat } from '../../lib/use-format';
import { useNow } from '../../lib/use-now';
import { Row } from '../ui';
import { BatteryTag } from './battery-tag';
import { TRACKER_ICONS, useBluetooth } from './use-trackers';

type Signal = Pick<FeedState, 'fix' | 'battery' | 'warning'>;

/** A tracker takes one connection, so while it is being recorded this shows what the recording hears. */
function useSignal({ id, kind, deviceId }: Tracker): Signal {
  const session = useSession();
  const recorded = useRecorderState((state) => (state.recording?.tracker?.id === id ? state.tracker : null));
  const listens = useIsFocused() && !recorded;
  const [signal, setSignal] = useState<Signal>({ fix: null, battery: null, warning: null });

  useEffect(() => {
    if (!listens) return;
    const listening = new AbortController();
    const show = (news: Partial<Signal>) => setSignal((shown) => ({ ...shown, ...news }));
    trackerSource(session, { id, kind, deviceId })(
      {
        fixes: async (fixes) => show({ fix: fixes.at(-1) }),
        battery: (battery) => show({ battery }),
        warning: (warning) => show({ warning }),
        gap() {},
      },
      listening.signal,
    ).catch(reportFault);
    return () => listening.abort();
  }, [session, listens, id, kind, deviceId]);

  return recorded ?? signal;
}

/** Lets the handler see that the tracker works before the dog runs off with it. */
export function TrackerSignalRow({ tracker }: { tracker: Tracker }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(1_000);
  const { coordFormat } = useProfile();
  const isOutOfReach = !useBluetooth().isSupported && tracker.kind === 'bluetooth';
  const { fix, battery, warning } = useSignal(tracker);
  const icon = TRACKER_ICONS[tracker.kind];
  if (isOutOfReach) return <Row icon={icon} tone="muted" title={t('errors.no_bluetooth')} />;

  const trouble =
    warning && t(warning === 'offline' ? 'common.liveNeedsConnection' : `recording.warnings.${warning}`);
  const age = fix && format.duration(Math.max(1, (now - fix.t) / 1000));
  return (
    <Row
      icon={icon}
      tone={fix && !warning ? 'good' : 'caution'}
      title={age ? t('trackers.lastPosition', { age }) : t('trackers.waiting')}
      subtitle={joinParts(fix && formatCoordinate(fix, coordFormat), trouble)}
      trailing={<BatteryTag percent={battery} />}
    />
  );
}
