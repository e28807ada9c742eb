import type { Mission } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { feelWarning } from '../../../lib/haptics';
import { addToLog } from '../../../lib/missions/add-to-log';
import { useLog } from '../../../lib/missions/use-log';
import { useSession } from '../../../lib/session/hooks';
import { useFormat } from '../../../lib/use-format';
import { Button, confirm, Notice } from '../../ui';
import { CallButton } from '../personnel/call-button';
import { EVENT_LOOKS } from './event-looks';
import { useWhereabouts } from './use-whereabouts';

/** Two taps and no typing. It then says plainly whether the call has left the device. */
export function CallForHelp({ mission: { id, commanderId } }: { mission: Mission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const whereabouts = useWhereabouts(id);
  const called = useLog(id).data?.find(
    ({ kind, authorId, corrected }) => kind === 'help' && authorId === session.userId && !corrected,
  );
  const label = t('callForHelp.call');
  const state = called?.syncState === 'synced' ? 'sent' : 'waiting';

  async function call() {
    const question = { title: `${label}?`, text: t('callForHelp.text'), confirmLabel: label };
    if (!(await confirm({ ...question, destructive: true }))) return;
    const { at, assignmentId } = whereabouts();
    await addToLog(session, id, { ...at, assignmentId, kind: 'help' });
    feelWarning();
  }

  if (commanderId === session.userId) return null;
  return (
    <>
      {called && (
        <Notice
          tone={state === 'sent' ? 'caution' : 'danger'}
          title={t(`callForHelp.${state}`, { time: format.time(called.t) })}
          text={t(`callForHelp.${state}Hint`)}
        >
          {commanderId && <CallButton userId={commanderId} />}
        </Notice>
      )}
      <Button large kind="danger" icon={EVENT_LOOKS.help.icon} label={label} onPress={call} />
    </>
  );
}
