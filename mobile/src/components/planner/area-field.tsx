import { patternSchema, polygonAreaM2 } from '@bringsel/core';
import Pentagon from 'lucide-react-native/icons/pentagon';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../lib/use-format';
import { size } from '../../theme';
import { useField, type FieldProps } from '../forms';
import { MapView } from '../map';
import type { Surroundings } from '../places/place-picker';
import { IconButton, Labelled, Row, RowGroup, showToast } from '../ui';
import { AreaEditor, type AreaValue } from './area-editor';
import { useAreaOverlays } from './area-overlays';
import { ButtonPair } from './editor/button-pair';
import { PatternRow } from './pattern-row';
import { PlanAreaSheet, type PickedArea } from './plan-picker-sheet';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Surroundings & {
    patternName: Path<Values>;
    /** After an area was taken from a plan, for instance to take its name too. */
    onTaken?(area: PickedArea): void;
  };

/** A polygon in `name` and its pattern in `patternName`, each or null: drawn on the map or taken from a plan. */
export function AreaField<Values extends FieldValues, Output>({
  form,
  name,
  patternName,
  label,
  hint,
  onTaken,
  ...surroundings
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const format = useFormat();
  const outlineField = useField(form, name);
  const patternField = useField(form, patternName);
  const [open, setOpen] = useState<'outline' | 'pattern' | 'plans' | null>(null);
  const value: AreaValue = { polygon: outlineField.value ?? null, pattern: patternField.value ?? null };
  const { polygon, pattern } = value;
  const overlays = useAreaOverlays(
    useMemo(() => (polygon ? [{ id: name, name: '', polygon, pattern }] : []), [name, polygon, pattern]),
  );

  function change(next: AreaValue) {
    outlineField.onChange(next.polygon);
    patternField.onChange(next.pattern && patternSchema.parse(next.pattern));
  }

  function remove() {
    change({ polygon: null, pattern: null });
    showToast(t('planner.areaRemoved'), async () => change(value));
  }

  return (
    <Labelled label={label} hint={hint} error={outlineField.error ?? patternField.error}>
      {polygon ? (
        <RowGroup>
          <MapView
            label={label}
            interactive={false}
            fit={polygon}
            overlays={overlays}
            style={styles.preview}
          />
          <Row
            icon={Pentagon}
            title={t('planner.editOutline')}
            subtitle={format.area(polygonAreaM2(polygon))}
            onPress={() => setOpen('outline')}
            action={<IconButton icon={X} tone="muted" label={t('planner.remove.areas')} onPress={remove} />}
          />
          <PatternRow pattern={pattern} onOpen={() => setOpen('pattern')} />
        </RowGroup>
      ) : (
        <ButtonPair
          other={{ icon: Pentagon, label: t('planner.drawArea'), onPress: () => setOpen('outline') }}
          main={{ kind: 'plain', label: t('planner.takeFromPlan'), onPress: () => setOpen('plans') }}
        />
      )}
      {open === 'plans' && (
        <PlanAreaSheet
          onClose={() => setOpen(null)}
          onPick={(area) => {
            change(area);
            onTaken?.(area);
          }}
        />
      )}
      {open && open !== 'plans' && (
        <AreaEditor
          {...surroundings}
          title={label}
          edits={open}
          value={value}
          onChange={change}
          onClose={() => setOpen(null)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ preview: { height: size.hero } });
