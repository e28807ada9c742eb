import {
  directionAlong,
  MAX_SPACING_M,
  MIN_SPACING_M,
  PATTERN_KINDS,
  patternOf,
  putPattern,
  Refusal,
} from '@bringsel/core';
import type { Pattern, PlanArea } from '@bringsel/core';
import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../lib/describe-error';
import { useFormat } from '../../../lib/use-format';
import { Segmented } from '../../ui';
import { describePatternLines } from '../describe-shapes';
import { ButtonPair } from './button-pair';
import { PanelHead } from './panel-head';
import { Stepper } from './stepper';
import type { Editor } from './use-editor';

const FIRST_SPACING_M = 50;

type Typed = Pick<Pattern, 'kind'> & Record<'directionDeg' | 'spacingM', number | null>;

/** Each valid setting goes on the map at once. While one is refused, the area keeps the pattern that it came with. */
export function PatternPanel({ editor, area, onDone }: { editor: Editor; area: PlanArea; onDone(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const applied = patternOf(editor.drawing, area);
  const [original] = useState(applied);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [typed, setTyped] = useState<Typed>(
    () =>
      original ?? { kind: 'parallel', directionDeg: directionAlong(area.polygon), spacingM: FIRST_SPACING_M },
  );

  const show = (pattern: Parameters<typeof putPattern>[2], group?: string) =>
    editor.change(putPattern(editor.drawing, area.name, pattern), group);

  function type(changes: Partial<Typed>) {
    const next = { ...typed, ...changes };
    const group = `${area.name} ${Object.keys(changes).join()}`;
    const { kind, directionDeg, spacingM } = next;
    setTyped(next);
    try {
      show({ kind, directionDeg: directionDeg ?? NaN, spacingM: spacingM ?? NaN }, group);
      setRefusal(null);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      show(original, group);
      setRefusal(error);
    }
  }

  const suggest = useEffectEvent(() => original ?? type({}));
  useEffect(() => void suggest(), []);

  const error = refusal && describeError(refusal);
  const blamesDirection = refusal?.code.startsWith('direction_');
  return (
    <>
      <PanelHead
        title={t('pattern.title')}
        detail={(!refusal && applied && describePatternLines(area.polygon, applied, format)) || area.name}
        close={{ label: t('pattern.close'), onPress: onDone }}
      />
      <Segmented
        options={PATTERN_KINDS.map((value) => ({ value, label: t(`pattern.kinds.${value}`) }))}
        value={typed.kind}
        onChange={(kind) => type({ kind })}
      />
      <Stepper
        label={t('pattern.direction')}
        unit="°"
        step={15}
        value={typed.directionDeg}
        error={blamesDirection && error}
        within={(degrees) => ((degrees % 360) + 360) % 360}
        onChange={(directionDeg) => type({ directionDeg })}
      />
      <Stepper
        label={t('pattern.spacing')}
        unit="m"
        step={5}
        value={typed.spacingM}
        error={!blamesDirection && error}
        within={(metres) => clamp(metres, MIN_SPACING_M, MAX_SPACING_M)}
        onChange={(spacingM) => type({ spacingM })}
      />
      <ButtonPair
        other={{
          kind: 'danger',
          label: t('common.remove'),
          onPress() {
            show(null);
            onDone();
          },
        }}
        main={{ label: t('pattern.save'), disabled: !!refusal, onPress: onDone }}
      />
    </>
  );
}
