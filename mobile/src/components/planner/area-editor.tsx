import { EMPTY_DRAWING, patternSchema, type Drawing, type LatLon, type Pattern } from '@bringsel/core';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/use-format';
import { confirmDiscard } from '../forms/confirm-discard';
import type { MapHandle } from '../map';
import { MapModal } from '../places/map-modal';
import type { Surroundings } from '../places/place-picker';
import { describeShape } from './describe-shapes';
import { ButtonPair } from './editor/button-pair';
import { EditorLayout } from './editor/editor-layout';
import { HistoryButtons } from './editor/history-buttons';
import { PanelHead } from './editor/panel-head';
import { PatternPanel } from './editor/pattern-panel';
import { useEditor, type Activity } from './editor/use-editor';

export type AreaValue = { polygon: LatLon[] | null; pattern: Pattern | null };

type Props = Surroundings & {
  title: string;
  edits: 'outline' | 'pattern';
  value: AreaValue;
  /** Called with each finished step. */
  onChange(value: AreaValue): void;
  onClose(): void;
};

const THE_AREA = { kind: 'areas', index: 0 } as const;

function firstActivity(name: string, { edits, value }: Pick<Props, 'edits' | 'value'>): Activity {
  if (!value.polygon) return { is: 'sketching', sketch: { ...THE_AREA, shape: { name, polygon: [] } } };
  return edits === 'pattern'
    ? { is: 'patterning', key: THE_AREA }
    : { is: 'editing', key: THE_AREA, corner: null };
}

/** The planner's tools for a single area, over the whole window. Render it to open it. */
export function AreaEditor({ title, edits, value, onChange, onClose, ...surroundings }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const name = t('planner.kinds.areas');
  const [fit] = useState(value.polygon ?? surroundings.fit);
  const [drawing, setDrawing] = useState<Drawing>({
    ...EMPTY_DRAWING,
    areas: value.polygon ? [{ name, polygon: value.polygon }] : [],
    patterns: value.polygon && value.pattern ? [{ ...value.pattern, areaName: name }] : [],
  });

  function change(next: Drawing) {
    setDrawing(next);
    onChange({
      polygon: next.areas[0]?.polygon ?? null,
      pattern: patternSchema.safeParse(next.patterns[0]).data ?? null,
    });
  }

  const editor = useEditor(drawing, change, firstActivity(name, { edits, value }));
  const { activity, selected, history } = editor;

  return (
    <MapModal
      title={title}
      actions={<HistoryButtons history={history} />}
      onClose={async () => (editor.sketchedCorners === 0 || (await confirmDiscard())) && onClose()}
    >
      <EditorLayout single editor={editor} map={{ ...surroundings, ref: map, fit }}>
        {activity.is === 'patterning' && (
          <PatternPanel key={history.jumps} editor={editor} area={drawing.areas[0]!} onDone={onClose} />
        )}
        {activity.is === 'editing' && selected && (
          <>
            <PanelHead title={describeShape(selected, format)} detail={t('planner.cornerHint')} />
            <ButtonPair
              other={
                editor.corner !== null && {
                  kind: 'danger',
                  icon: Trash,
                  label: t('planner.removeCorner'),
                  onPress: editor.removeCorner,
                }
              }
              main={{ label: t('common.done'), onPress: onClose }}
            />
          </>
        )}
      </EditorLayout>
    </MapModal>
  );
}
