import { ASSIGNMENT_STATES } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../lib/missions/deployment';
import { useSession } from '../../../lib/session/hooks';
import { Choices } from '../../ui';

/** For a status that reaches the commander by radio. */
export function StatusChoices({ team: { id: assignmentId, missionId, status } }: { team: Team }) {
  const { t } = useTranslation();
  const { store } = useSession();
  return (
    <Choices
      label={t('assignments.status')}
      options={ASSIGNMENT_STATES.map((value) => ({ value, label: t(`assignments.states.${value}`) }))}
      value={status}
      onChange={(chosen) =>
        chosen !== status && store.save('assignmentStatus', { missionId, assignmentId, status: chosen })
      }
    />
  );
}
