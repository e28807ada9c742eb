import {
  drawingExtent,
  patternOf,
  shapesOf,
  type LatLon,
  type MapPlan,
  type PlacedShape,
} from '@bringsel/core';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { PremiumTag } from '../billing/premium-tag';
import { IconButton, Inline, PagedRows, Row, RowGroup, Text } from '../ui';
import { describeCounts, describePattern, describeShape, shapeName } from './describe-shapes';
import { shapeId } from './drawing-overlays';
import { SHAPE_ICONS } from './editor/tool-tiles';
import { POINT_LOOKS } from './point-markers';
import { usePlanActions } from './use-plan-actions';

type Props = {
  plan: MapPlan;
  /** In place of the count of its shapes. */
  hint?: string;
  state?: ReactNode;
  onSelect(placed: PlacedShape): void;
  onFit(extent: LatLon[]): void;
  onImport?(): unknown;
};

/** What a plan holds, and what can be done with it as a whole. */
export function PlanContents({ plan, hint, state, onSelect, onFit, onImport }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { copy, exportGpx } = usePlanActions();
  const shapes = shapesOf(plan);
  const isDrawn = shapes.length > 0;
  return (
    <>
      <Inline>
        <Text variant="note" tone="muted" grow>
          {hint ?? describeCounts((kind) => plan[kind].length)}
        </Text>
        {state}
        {isDrawn && (
          <IconButton
            icon={Maximize}
            label={t('planner.showAll')}
            onPress={() => onFit(drawingExtent(plan))}
          />
        )}
      </Inline>
      <PagedRows items={shapes}>
        {(placed) => {
          const pattern = placed.kind === 'areas' && patternOf(plan, placed.shape);
          const [title, detail] = [shapeName(placed), describeShape(placed, format)];
          return (
            <Row
              key={shapeId(placed)}
              {...(placed.kind === 'points'
                ? POINT_LOOKS[placed.shape.icon]
                : { icon: SHAPE_ICONS[placed.kind] })}
              title={title}
              subtitle={joinParts(detail !== title && detail, pattern && describePattern(pattern))}
              onPress={() => onSelect(placed)}
            />
          );
        }}
      </PagedRows>
      {!isDrawn && !onImport ? (
        <Text variant="compact">{t('planner.nothingDrawn')}</Text>
      ) : (
        <RowGroup>
          {onImport && (
            <Row
              icon={FileUp}
              title={t('planner.import')}
              subtitle={t('planner.importHint')}
              onPress={onImport}
            />
          )}
          {isDrawn && (
            <Row
              icon={FileDown}
              title={t('planner.export')}
              tag={<PremiumTag />}
              onPress={() => exportGpx(plan)}
            />
          )}
          {isDrawn && <Row icon={Copy} title={t('planner.copy')} onPress={() => copy(plan)} />}
        </RowGroup>
      )}
    </>
  );
}
