import {
  hasCorners,
  MAX_PLAN_LABEL_LENGTH,
  patternOf,
  POINT_ICONS,
  putShape,
  type PlacedShape,
} from '@bringsel/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { METRES_PER_FOOT } from '../../../lib/format';
import { useFormat } from '../../../lib/use-format';
import { NumberBox } from '../../forms';
import { CoordinateLine } from '../../places/coordinate-line';
import { Card, Choices, Column, Inline, Text, TextBox } from '../../ui';
import { describeShape } from '../describe-shapes';
import { shapeId } from '../drawing-overlays';
import { PatternRow } from '../pattern-row';
import { POINT_LOOKS } from '../point-markers';
import { ButtonPair } from './button-pair';
import { PanelHead } from './panel-head';
import { useDraft } from './use-draft';
import type { Editor } from './use-editor';

const IN_FEET = {
  unit: 'ft',
  convert: {
    toShown: (metres: number) => Math.round(metres / METRES_PER_FOOT),
    toStored: (feet: number) => feet * METRES_PER_FOOT,
  },
};

export function ShapePanel({ editor, placed }: { editor: Editor; placed: PlacedShape }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, shape } = placed;

  function set(field: string, value: unknown) {
    const changed = { ...placed, shape: { ...shape, [field]: value } } as PlacedShape;
    editor.change(putShape(editor.drawing, changed), `${shapeId(placed)} ${field}`);
  }

  const { onChange: onChangeText, ...name } = useDraft(kind === 'points' ? shape.label : shape.name, (text) =>
    set(kind === 'points' ? 'label' : 'name', text),
  );
  const radius = useDraft(kind === 'circles' ? shape.radiusM : null, (metres) => set('radiusM', metres || 0));

  return (
    <>
      <PanelHead title={t(`planner.kinds.${kind}`)} detail={describeShape(placed, format)} />
      <Inline align="flex-start">
        <Column grow>
          <TextBox
            label={t('common.name')}

            maxLength={MAX_PLAN_LABEL_LENGTH}
            selectTextOnFocus
            onChangeText={onChangeText}
            {...name}
          />
        </Column>
        {kind === 'circles' && (
          <Column grow>
            <NumberBox
              label={t('planner.radius')}
              unit="m"
              selectTextOnFocus
              {...(format.imperial && IN_FEET)}
              {...radius}
            />
          </Column>
        )}
      </Inline>
      {kind === 'points' && (
        <>
          <Choices
            filter
            label={t('planner.icon')}
            options={POINT_ICONS.map((value) => ({
              value,
              label: t(`planner.icons.${value}`),
              icon: POINT_LOOKS[value].icon,
            }))}
            value={shape.icon}
            onChange={(icon) => set('icon', icon)}
          />
          <CoordinateLine at={shape} />
        </>
      )}
      {kind === 'areas' && (
        <Card flush>
          <PatternRow pattern={patternOf(editor.drawing, shape)} onOpen={() => editor.editPattern(placed)} />
        </Card>
      )}
      <ButtonPair
        other={{
          kind: 'danger',
          icon: Trash,
          ...(editor.corner === null
            ? { label: t(`planner.remove.${kind}`), onPress: () => editor.remove(placed) }
            : { label: t('planner.removeCorner'), onPress: editor.removeCorner }),
        }}
        main={{ label: t('common.done'), disabled: !!(name.error ?? radius.error), onPress: editor.leave }}
      />
      <Text variant="note" tone="muted">
        {t(hasCorners(placed) ? 'planner.cornerHint' : 'planner.dragHint')}
      </Text>
    </>
  );
}
