import { BLINDINGS, PRECIPITATIONS, TERRAINS, WINDS } from '@bringsel/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/use-format';
import { ChoiceField, NumberField, TextField } from '../forms';
import { Column, Fold, Inline, Text } from '../ui';
import type { TrainingFormState } from './use-training-form';

const FAHRENHEIT = {
  toShown: (celsius: number) => celsius * 1.8 + 32,
  toStored: (fahrenheit: number) => (fahrenheit - 32) / 1.8,
};

const UNFOLDED_FIELDS = ['root', 'score', 'notes', 'trackIds', 'date'];

export function ConditionFields({ form }: { form: TrainingFormState }) {
  const { t } = useTranslation();
  const { imperial } = useFormat();
  const { errors } = useFormState({ control: form.control });
  return (
    <Fold
      title={t('training.conditions')}
      needsAttention={Object.keys(errors).some((name) => !UNFOLDED_FIELDS.includes(name))}
    >
      <SideBySide>
        <NumberField form={form} name="durationMin" label={t('training.duration')} unit="min" />
        <NumberField form={form} name="trailAgeMin" label={t('training.trailAge')} unit="min" />
      </SideBySide>
      <TextField form={form} name="place" label={t('training.place')} />
      <ChoiceField
        form={form}
        name="terrain"
        label={t('training.terrain')}
        optional
        options={TERRAINS.map((value) => ({ value, label: t(`training.terrains.${value}`) }))}
      />
      <NumberField
        form={form}
        name="temperatureC"
        label={t('training.temperature')}
        unit={imperial ? '°F' : '°C'}
        convert={imperial ? FAHRENHEIT : undefined}
        signed
      />
      <ChoiceField
        form={form}
        name="wind"
        label={t('training.wind')}
        optional
        options={WINDS.map((value) => ({ value, label: t(`training.winds.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="precipitation"
        label={t('training.precipitation')}
        optional
        options={PRECIPITATIONS.map((value) => ({ value, label: t(`training.precipitations.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="blinding"
        label={t('training.blinding')}
        optional
        options={BLINDINGS.map((value) => ({ value, label: t(`training.blindings.${value}`) }))}
      />
      <TextField form={form} name="scentArticle" label={t('training.scentArticle')} />
      <Column gap="sm">
        <SideBySide>
          {(['hidesPlaced', 'hidesFound', 'falseAlerts'] as const).map((name) => (
            <NumberField key={name} form={form} name={name} label={t(`training.${name}`)} />
          ))}
        </SideBySide>
        <Text variant="note" tone="muted">
          {t('training.blankArea')}
        </Text>
      </Column>
      <TextField form={form} name="nextFocus" label={t('training.nextFocus')} />
    </Fold>
  );
}

function SideBySide({ children }: { children: ReactNode[] }) {
  return (
    <Inline gap="md" align="flex-start">
      {children.map((child, index) => (
        <Column key={index} grow>
          {child}
        </Column>
      ))}
    </Inline>
  );
}
