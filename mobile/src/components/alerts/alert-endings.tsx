import type { Alert, Mission } from '@bringsel/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { standEveryoneDown } from '../../lib/alerts/actions';
import { useSession } from '../../lib/session/hooks';
import { Button, Column, confirm, goBack } from '../ui';

/** A commander's ways to end an alert. None can be undone, so each asks first. */
export function AlertEndings({ alert, mission }: { alert: Alert; mission: Mission | null }) {
  const { t } = useTranslation();
  const session = useSession();
  const { store } = session;

  const asking = (ending: 'close' | 'standDown' | 'delete', act: () => Promise<unknown>) => ({
    label: t(`alerts.${ending}.action`),
    async onPress() {
      const question = {
        title: t(`alerts.${ending}.question`),
        text: t(`alerts.${ending}.effect`),
        confirmLabel: t(`alerts.${ending}.confirm`),
        destructive: ending !== 'close',
      };
      if (await confirm(question)) await act();
    },
  });

  return (
    <Column gap="sm">
      {alert.status === 'open' && (
        <Button
          large
          kind="plain"
          icon={BellOff}
          {...asking('close', () => store.update('alert', alert.id, { status: 'closed' }))}
        />
      )}
      {alert.stoodDownAt === null && mission?.status !== 'closed' && (
        <Button
          large
          kind="danger"
          icon={Undo2}
          {...asking('standDown', () => standEveryoneDown(session, alert))}
        />
      )}
      {alert.status === 'closed' && !mission && (
        <Button
          kind="danger"
          icon={Trash}
          {...asking('delete', () => store.remove('alert', alert.id).then(() => goBack('/alerts')))}
        />
      )}
    </Column>
  );
}
