import { mapNameSchema } from '@bringsel/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requirePremium } from '../../lib/billing';
import { renameMap, retryDownload } from '../../lib/maps/actions';
import type { StoredMap } from '../../lib/maps/stored-maps';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { FormSheet, TextField, useSchemaForm } from '../forms';
import { MapLayout, MapView } from '../map';
import { Button, Figures, goBack, IconButton, Inline, Screen, Text } from '../ui';
import { MapProgress, MapStateTag } from './map-state';
import { useDeleteMap } from './use-delete-map';
import { useOutlines } from './use-outlines';

export function StoredMapDetail({ map }: { map: StoredMap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const [renaming, setRenaming] = useState(false);
  const outlines = useOutlines([map.bbox], { shaded: false });
  const deletion = useDeleteMap(map);
  const { minZoom, maxZoom } = (map.tiles ?? map.area)!;

  async function retry() {
    if (map.refusal?.code !== 'premium_required' || (await requirePremium('offlineMaps')))
      await retryDownload(session, map);
  }

  return (
    <Screen
      title={map.name}
      parent="/offline-maps"
      layout="fill"
      actions={<IconButton icon={Pencil} label={t('offlineMaps.rename')} onPress={() => setRenaming(true)} />}
    >
      <MapLayout label={t('offlineMaps.details')} map={<MapView fit={map.bbox} overlays={outlines} />}>
        <Inline>
          <Text variant="compact" tone="muted" grow>
            {t(map.area ? 'offlineMaps.addedOn' : 'offlineMaps.importedOn', {
              date: format.date(map.addedAt),
            })}
          </Text>
          <MapStateTag map={map} />
        </Inline>
        <Figures
          perRow={2}
          figures={[
            { label: t('offlineMaps.size'), value: format.bytes(map.sizeBytes) },
            { label: t('offlineMaps.zoomLevels'), value: `${minZoom}–${maxZoom}` },
          ]}
        />
        <MapProgress map={map} />
        {map.status === 'failed' && <Button label={t('common.retry')} onPress={retry} />}
        <Button
          kind="danger"
          label={deletion.label}
          onPress={async () => (await deletion.run()) && goBack('/offline-maps')}
        />
      </MapLayout>
      {renaming && <RenameSheet map={map} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}

function RenameSheet({ map, onClose }: { map: StoredMap; onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useSchemaForm(mapNameSchema, { name: map.name });
  return (
    <FormSheet
      title={t('offlineMaps.rename')}
      form={form}
      onClose={onClose}
      onSubmit={({ name }) => renameMap(session, map, name)}
    >
      <TextField form={form} name="name" label={t('common.name')} />
    </FormSheet>
  );
}
