import { field } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { checkIn, type Who } from '../../../lib/missions/personnel';
import { useSession } from '../../../lib/session/hooks';
import { useMembers } from '../../../lib/team/use-people';
import { FormError, submitter, TextField, useSchemaForm } from '../../forms';
import { Button, Chip, Inline, Labelled, Loaded, Sheet, showToast } from '../../ui';
import type { MissionProps } from '../mission-route';

const helperSchema = z.object({ helperName: field.name() });

/** Stays open, because people arrive by the carload. */
export function CheckInSheet({ mission, deployment, onClose }: MissionProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const members = useMembers(mission.orgId);
  const form = useSchemaForm(helperSchema, { helperName: '' });
  const isPresent = (id: string) =>
    deployment.people.some(({ userId, presence }) => userId === id && presence === 'present');

  async function add(who: Who, name: string) {
    await store.transact((records) => checkIn(records, mission.id, who));
    showToast(t('personnel.checkedIn', { name }));
  }

  const addHelper = submitter(form, async ({ helperName }) => {
    await add({ userId: null, helperName }, helperName);
    form.reset();
  });

  return (
    <Sheet title={t('personnel.add')} onClose={onClose}>
      <TextField
        form={form}
        name="helperName"
        label={t('personnel.helperName')}
        placeholder={t('common.name')}
        autoCapitalize="words"
        onSubmitEditing={addHelper}
      />
      <FormError form={form} />
      <Button kind="plain" label={t('personnel.checkInHelper')} onPress={addHelper} />
      <Loaded query={members}>
        {(all) =>
          all.some(({ id }) => !isPresent(id)) && (
            <Labelled label={t('nav.members')}>
              <Inline wrap>
                {all
                  .filter(({ id }) => !isPresent(id))
                  .map(({ id, displayName }) => (
                    <Chip
                      key={id}
                      label={displayName}
                      onPress={() => add({ userId: id, helperName: null }, displayName)}
                    />
                  ))}
              </Inline>
            </Labelled>
          )
        }
      </Loaded>
    </Sheet>
  );
}
