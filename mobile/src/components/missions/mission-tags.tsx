import type { AssignmentState, Mission } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

const STATUS_TONES = { planning: 'accent', active: 'signal', closed: 'muted' } as const;
export const STATE_TONES = { assigned: 'muted', searching: 'accent', done: 'good' } as const;

export function MissionTags({ mission: { status, exercise } }: { mission: Mission }) {
  const { t } = useTranslation();
  return (
    <>
      <Tag tone={STATUS_TONES[status]} label={t(`missions.statuses.${status}`)} />
      {exercise && <Tag tone="caution" label={t('missions.exercise')} />}
    </>
  );
}

export function AssignmentTag({ status }: { status: AssignmentState }) {
  const { t } = useTranslation();
  return <Tag tone={STATE_TONES[status]} label={t(`assignments.states.${status}`)} />;
}
