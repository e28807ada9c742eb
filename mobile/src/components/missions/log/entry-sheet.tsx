import { EVENT_KINDS, field, missionEventSchema, pointOfEvent, type LatLon } from '@bringsel/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { feelSuccess } from '../../../lib/haptics';
import { addToLog } from '../../../lib/missions/add-to-log';
import type { LogEntry } from '../../../lib/missions/use-log';
import { useSession } from '../../../lib/session/hooks';
import {
  ChoiceField,
  FormSheet,
  InstantField,
  PhotoField,
  TextField,
  ToggleField,
  useSchemaForm,
} from '../../forms';
import { PlaceField } from '../../places/place-field';
import { Fold, showToast, Text } from '../../ui';
import { missionSurroundings, useAssignmentOverlays } from '../mission-ground';
import type { MissionProps } from '../mission-route';
import { useCommands } from '../use-commands';
import { DEGREES_PER_WIND, EVENT_LOOKS, WINDS } from './event-looks';

const formSchema = missionEventSchema
  .pick({ t: true, text: true, assignmentId: true, windFromDeg: true, photoUrl: true })
  .extend({
    kind: z.enum(EVENT_KINDS),
    at: field.optional(field.latLon()),
    recalls: z.boolean().default(false),
  })
  .refine(({ kind, text, photoUrl, at }) => kind !== 'note' || !!(text || photoUrl || at), {
    path: ['text'],
    error: 'note_is_empty',
  });

export type EntryDraft =
  | { kind: (typeof EVENT_KINDS)[number]; at?: LatLon | null; assignmentId?: string | null; text?: string }
  | { corrects: LogEntry };

export function EntrySheet({
  mission,
  deployment: { teams },
  draft,
  onClose,
}: MissionProps & { draft: EntryDraft; onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const commands = useCommands(mission);
  const overlays = useAssignmentOverlays(teams);
  const [openedAt] = useState(() => session.store.now());
  const earlier = 'corrects' in draft ? draft.corrects : null;
  const form = useSchemaForm(
    formSchema.refine((entry) => entry.t <= session.store.now(), { path: ['t'], error: 'date_in_future' }),
    { ...(earlier ? { ...earlier, at: pointOfEvent(earlier) } : draft), t: openedAt } as z.input<
      typeof formSchema
    >,
  );
  const kind = useWatch({ control: form.control, name: 'kind' });

  async function save({ at, recalls, windFromDeg, ...entry }: z.output<typeof formSchema>) {
    await addToLog(session, mission.id, {
      ...entry,
      ...at,
      windFromDeg: kind === 'indication' ? windFromDeg : null,
      change: kind === 'find' && recalls ? 'personFound' : null,
      correctsId: earlier?.id,
    });
    feelSuccess();
    showToast(t('missionLog.added'));
  }

  return (
    <FormSheet
      large
      title={t(earlier ? 'missionLog.correct' : 'missionLog.newEntry')}
      form={form}
      submitLabel={t('missionLog.add')}
      onSubmit={save}
      onClose={onClose}
    >
      {earlier && (
        <Text variant="compact" tone="muted">
          {t('missionLog.correctHint')}
        </Text>
      )}
      <ChoiceField
        form={form}
        name="kind"
        label={t('missionLog.kind')}
        options={EVENT_KINDS.map((value) => ({
          value,
          label: t(`missionLog.kinds.${value}`),
          icon: EVENT_LOOKS[value].icon,
        }))}
      />
      {kind === 'find' && (
        <ToggleField
          form={form}
          name="recalls"
          label={t('missionOrders.personFound.title')}
          hint={t('missionLog.foundText')}
        />
      )}
      {kind === 'indication' && (
        <ChoiceField
          large
          optional
          form={form}
          name="windFromDeg"
          label={t('missionLog.windFrom')}
          options={WINDS.map((wind, index) => ({
            value: index * DEGREES_PER_WIND,
            label: t(`missionLog.winds.${wind}`),
          }))}
        />
      )}
      {(commands || kind === 'radio') && teams.length > 0 && (
        <ChoiceField
          optional
          form={form}
          name="assignmentId"
          label={t('assignments.team')}
          options={teams.map(({ id, name, callSign }) => ({ value: id, label: callSign || name }))}
        />
      )}
      <TextField form={form} name="text" label={t('missionLog.text')} multiline />
      <PlaceField
        form={form}
        name="at"
        label={t('missionLog.point')}
        overlays={overlays}
        {...missionSurroundings(mission, teams)}
      />
      <PhotoField form={form} name="photoUrl" label={t('common.photo')} />
      {!earlier && (
        <Fold title={t('missionLog.earlier')}>
          <InstantField form={form} name="t" label={t('missionLog.time')} />
        </Fold>
      )}
    </FormSheet>
  );
}
