import type { Mission } from '@bringsel/core';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '../ui';
import { useCommands } from './use-commands';

/** Opens a form only if it could be saved. One that is open when the mission closes stays, with what was typed. */
export function CommandGate({ mission, children }: { mission: Mission; children: ReactNode }) {
  const { t } = useTranslation();
  const commands = useCommands(mission);
  const [commandedAtFirst] = useState(commands);
  if (commands || commandedAtFirst) return children;
  return (
    <Screen title={mission.title} parent={`/missions/${mission.id}`}>
      <EmptyView
        icon={Lock}
        title={t(mission.status === 'closed' ? 'errors.mission_closed' : 'errors.forbidden')}
      />
    </Screen>
  );
}
