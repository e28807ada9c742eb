import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Play from 'lucide-react-native/icons/play';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addToLog } from '../../../lib/missions/add-to-log';
import { useRecall } from '../../../lib/missions/use-log';
import { useIsLive, useSession } from '../../../lib/session/hooks';
import { Button, confirm } from '../../ui';
import type { MissionProps } from '../mission-route';
import { CloseSheet } from './close-sheet';

/** Start, recall or resume, and close. */
export const CommandActions = memo(function CommandActions({ mission, deployment }: MissionProps) {
  const { t } = useTranslation();
  const session = useSession();
  const isLive = useIsLive();
  const recalled = !!useRecall(mission.id);
  const [closing, setClosing] = useState(false);
  const order = recalled ? 'resume' : 'recall';
  const label = t(`missions.${order}`);
  const start = () =>
    session.store.update('mission', mission.id, { status: 'active', startedAt: session.store.now() });

  async function giveOrder() {
    const text = t(isLive ? `missions.${order}Text` : 'missions.orderOffline');
    if (await confirm({ title: `${label}?`, text, confirmLabel: label }))
      await addToLog(session, mission.id, { kind: 'status', change: recalled ? 'resumed' : 'recalled' });
  }

  return (
    <>
      {mission.status === 'planning' && (
        <Button kind="signal" icon={Play} label={t('missions.start')} onPress={start} />
      )}
      {mission.status === 'active' && (
        <Button kind="plain" icon={Megaphone} label={label} onPress={giveOrder} />
      )}
      <Button
        kind={recalled ? 'main' : 'plain'}
        icon={Lock}
        label={t('missions.close')}
        onPress={() => setClosing(true)}
      />
      {closing && <CloseSheet mission={mission} deployment={deployment} onClose={() => setClosing(false)} />}
    </>
  );
});
