import { haversineM, mapNameSchema, type Bounds, type MapSource } from '@bringsel/core';
import { clamp } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/describe-error';
import { randomId } from '../../lib/ids';
import { downloadArea } from '../../lib/maps/actions';
import { useAreaSize, useChosenSource } from '../../lib/maps/hooks';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { FormError, submitter, TextField, useSchemaForm } from '../forms';
import { cornersOf, MapLayout, MapView } from '../map';
import { Button, Choices, Column, goBack, IconButton, Inline, Text } from '../ui';
import { useMayAddArea } from './use-may-add-area';
import { useOutlines } from './use-outlines';
import { useRectangle } from './use-rectangle';
import { ZoomStepper } from './zoom-stepper';

/** `sources` are those that may be downloaded, at least one. */
export function AreaPicker({ sources, suggestedName }: { sources: MapSource[]; suggestedName: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const gate = useMayAddArea();
  const form = useSchemaForm(mapNameSchema, { name: suggestedName });
  const [sourceId, setSourceId] = useState(useChosenSource().source?.id);
  const source = sources.find(({ id }) => id === sourceId) ?? sources[0]!;
  const [wanted, setWanted] = useState({ minZoom: 0, maxZoom: Infinity });
  const maxZoom = clamp(wanted.maxZoom, source.minZoom, source.maxZoom);
  const minZoom = clamp(wanted.minZoom, source.minZoom, maxZoom);
  const { bbox, ...rectangle } = useRectangle();
  const outlines = useOutlines(bbox ? [bbox] : []);
  const choice = bbox && { sourceId: source.id, bbox, minZoom, maxZoom };
  const { data: sizeBytes, error } = useAreaSize(choice);

  const start = submitter(form, async ({ name }) => {
    if (!choice || !sizeBytes || !(await gate.ask())) return;
    await downloadArea(session, { ...choice, id: randomId(), name, sizeBytes });
    goBack('/offline-maps');
  });

  function describeSides(box: Bounds) {
    const [northWest, northEast, southEast] = cornersOf(box);
    return `${format.distance(haversineM(northWest!, northEast!))} × ${format.distance(haversineM(northEast!, southEast!))}`;
  }

  const map = (
    <MapView
      sourceId={source.id}
      onSourceChange={setSourceId}
      overlays={outlines}
      markers={rectangle.corners}
      onViewChange={rectangle.onViewChange}
    >
      {rectangle.isPlaced && (
        <IconButton
          kind="floating"
          icon={Scan}
          label={t('offlineMaps.followView')}
          onPress={rectangle.followView}
        />
      )}
    </MapView>
  );

  return (
    <MapLayout label={t('offlineMaps.details')} map={map} maxShare={0.55}>
      <Text variant="note" tone="muted">
        {t('offlineMaps.pickHint')}
      </Text>
      {sources.length > 1 && (
        <Choices
          label={t('maps.baseMap')}
          options={sources.map(({ id, name }) => ({ value: id, label: name }))}
          value={source.id}
          onChange={setSourceId}
        />
      )}
      <TextField form={form} name="name" label={t('common.name')} />
      <Inline gap="md" align="flex-start">
        <ZoomStepper
          label={t('offlineMaps.fromZoom')}
          value={minZoom}
          least={source.minZoom}
          most={maxZoom}
          onChange={(zoom) => setWanted({ ...wanted, minZoom: zoom })}
        />
        <ZoomStepper
          label={t('offlineMaps.toZoom')}
          value={maxZoom}
          least={minZoom}
          most={source.maxZoom}
          onChange={(zoom) => setWanted({ ...wanted, maxZoom: zoom })}
        />
      </Inline>
      <FormError form={form} />
      <Inline gap="md">
        <Column gap="none" grow role="status">
          {error ? (
            <Text variant="note" tone="danger">
              {describeError(error)}
            </Text>
          ) : (
            <>
              <Text variant="strong" tabular>
                {sizeBytes ? format.bytes(sizeBytes) : t('offlineMaps.measuring')}
              </Text>
              <Text variant="note" tone="muted" tabular>
                {bbox && describeSides(bbox)}
              </Text>
            </>
          )}
        </Column>
        <Button
          icon={Download}
          label={t('offlineMaps.download')}
          disabled={!sizeBytes || !!error}
          onPress={start}
        />
      </Inline>
    </MapLayout>
  );
}
