import { Refusal } from '@bringsel/core';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createApi } from '../../lib/api/client';
import { usePreferences } from '../../lib/preferences';
import { chosenServerUrl } from '../../lib/session/chosen-server';
import { serverAddressSchema } from '../../lib/session/server-address';
import { FormSheet, TextField, useSchemaForm } from '../forms';
import { Button } from '../ui';

/** Lets a phone sign in to a team's own server. It opens by itself in a build that names none. */
export function ServerChoice() {
  const { t } = useTranslation();
  const serverUrl = usePreferences(chosenServerUrl);
  const [open, setOpen] = useState(serverUrl === '');
  return (
    <>
      <Button
        kind="quiet"
        icon={Server}
        label={serverUrl ? new URL(serverUrl).host : t('auth.server')}
        onPress={() => setOpen(true)}
      />
      {open && <ServerSheet serverUrl={serverUrl} onClose={() => setOpen(false)} />}
    </>
  );
}

function ServerSheet({ serverUrl, onClose }: { serverUrl: string; onClose(): void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ address: serverAddressSchema }), { address: serverUrl });

  async function choose({ address }: { address: string }) {
    const { data } = await createApi(address).get<{ ok?: boolean }>('/health');
    if (!data?.ok) throw new Refusal('not_a_bringsel_server', 'Something else answered at this address.');
    usePreferences.setState({ serverUrl: address });
  }

  return (
    <FormSheet
      title={t('auth.server')}
      form={form}
      onSubmit={choose}
      submitLabel={t('auth.connect')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="address"
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
