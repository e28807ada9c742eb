import type { Mission } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import RadioOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../lib/team/use-people';
import { LiveNotice } from '../../shell/live-notice';
import { Notice } from '../../ui';
import { MissionNotice } from '../mission-notice';
import type { Situation } from './use-situation';

/** What must be seen whichever panel is open. */
export const MapNotices = memo(function MapNotices({
  mission,
  silent,
}: {
  mission: Mission;
  silent: Situation['silent'];
}) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return (
    <>
      <LiveNotice />
      <MissionNotice mission={mission} />
      {silent.length > 0 && (
        <Notice
          tone="danger"
          icon={RadioOff}
          title={t('commandMap.silent', { count: silent.length })}
          text={silent.map(({ id, name }) => name ?? nameOf(id)).join(', ')}
        />
      )}
    </>
  );
}, isEqual);
