import { polygonProblem, type ShapeKind } from '@bringsel/core';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../lib/format';
import { useFormat } from '../../../lib/use-format';
import { Text, useWideScreen } from '../../ui';
import { describeShape } from '../describe-shapes';
import { ButtonPair } from './button-pair';
import { PanelHead } from './panel-head';
import type { Editor } from './use-editor';

type Props = { editor: Editor; kind: ShapeKind; single: boolean; onAddAtCenter(): void };

/** Low, so that most of a phone's screen is left to draw on. */
export function AddingPanel({ editor, kind, single, onAddAtCenter }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWideScreen();
  const { sketch, sketchedCorners } = editor;
  const isEnough = !!sketch && sketchedCorners >= (kind === 'areas' ? 3 : 2);
  const problem = isEnough && sketch.kind === 'areas' && polygonProblem(sketch.shape.polygon);
  const progress = isEnough
    ? joinParts(t('planner.corners', { count: sketchedCorners }), describeShape(sketch, format))
    : t(`planner.addingHints.${kind}`);
  const atCenter = { icon: Crosshair, label: t('planner.addAtCenter'), onPress: onAddAtCenter };
  return (
    <>
      <PanelHead
        title={t(`planner.adding.${kind}`)}
        detail={problem ? t(`errors.${problem}`) : progress}
        warns={!!problem}
        close={!single && { label: t('common.cancel'), onPress: editor.leave }}
      />

      {sketch ? (
        <ButtonPair
          other={atCenter}
          main={{
            label: t('planner.finish'),
            disabled: !isEnough || !!problem,
            onPress: () => editor.put(sketch),
          }}
        />
      ) : (
        <ButtonPair main={atCenter} />
      )}
      {wide && sketch && (
        <Text variant="note" tone="muted">
          {t('planner.sketchKeys')}
        </Text>
      )}
    </>
  );
}
