import type { Dog } from '@bringsel/core';
import dayjs from 'dayjs';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dayOf, joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { useToday } from '../../lib/use-today';
import { DayField, FormError, MultiChoiceField, submitter, useSchemaForm } from '../forms';
import { Button, Choices, Screen, Section } from '../ui';
import { compileLogbook, LOGBOOK_PARTS, selectionSchema, type Logbook } from './logbook';
import { LogbookPreview } from './logbook-preview';
import { printLogbook } from './print-logbook';

export function LogbookScreen({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const sources = { store: useSession().store, dog, format: useFormat(), nameOf: useNameOf() };
  const today = useToday();
  const periods = [
    { label: t('logbook.lastYear'), value: dayOf(dayjs(today).subtract(1, 'year')) },
    { label: t('logbook.thisYear'), value: dayOf(dayjs(today).startOf('year')) },
    { label: t('logbook.everything'), value: null },
  ];
  const form = useSchemaForm(selectionSchema, {
    from: periods[0]!.value,
    to: today,
    parts: [...LOGBOOK_PARTS],
  });
  const { from, to } = useWatch({ control: form.control });
  const [logbook, setLogbook] = useState<Logbook | null>(null);
  const screen = { title: joinParts(t('logbook.title'), dog.name), parent: `/dogs/${dog.id}` };

  if (logbook) {
    const footer = (
      <>
        <Button icon={Printer} label={t('logbook.print')} onPress={() => printLogbook(logbook)} />
        <Button kind="quiet" label={t('logbook.change')} onPress={() => setLogbook(null)} />
      </>
    );
    return (
      <Screen key="preview" {...screen} footer={footer}>
        <LogbookPreview logbook={logbook} />
      </Screen>
    );
  }

  const preview = submitter(form, async (selection) => setLogbook(await compileLogbook(sources, selection)));
  return (
    <Screen {...screen} footer={<Button label={t('logbook.preview')} onPress={preview} />}>
      <Section title={t('logbook.period')}>
        <Choices
          label={t('logbook.period')}
          options={periods}
          value={to === today ? from : undefined}
          onChange={(start) => form.reset({ ...form.getValues(), from: start, to: today })}
        />
        <DayField form={form} name="from" label={t('logbook.from')} />
        <DayField form={form} name="to" label={t('logbook.to')} />
      </Section>
      <MultiChoiceField
        form={form}
        name="parts"
        label={t('logbook.include')}
        options={LOGBOOK_PARTS.map((value) => ({ value, label: t(`logbook.parts.${value}`) }))}
      />
      <FormError form={form} />
    </Screen>
  );
}
