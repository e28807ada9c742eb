import { field, MAX_MILESTONES, programSchema, type Program } from '@bringsel/core';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { randomId } from '../../lib/ids';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { ChoiceField, FormScreen, TextField, useSchemaForm, type Form } from '../forms';
import { Button, Column, confirm, goBack, IconButton, Inline, Section, Text } from '../ui';
import { useTrainingTeam } from './queries';

const milestoneSchema = programSchema.shape.milestones.unwrap().element;

const lineSchema = milestoneSchema.extend({ title: field.text(milestoneSchema.shape.title.maxLength!) });

/** New lines that were left blank are dropped. A stored one is not, since dogs may have reached it. */
const formSchemaFor = (stored: Program['milestones'] = []) =>
  programSchema.pick({ name: true, notes: true, orgId: true }).extend({
    milestones: z
      .array(
        lineSchema.refine(({ id, title }) => !!title || !stored.some((milestone) => milestone.id === id), {
          path: ['title'],
          error: 'milestone_unnamed',
        }),
      )
      .transform((lines) => lines.filter(({ title }) => title))
      .refine((filled) => filled.length > 0, { path: [0, 'title'], error: 'milestone_needed' }),
  });

type FormSchema = ReturnType<typeof formSchemaFor>;

const blankMilestone = () => ({ id: randomId(), title: '' });

export function ProgramForm({ program }: { program?: Program }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const team = useTrainingTeam();
  const isTrainer = useHasRole(team?.id, 'trainer');
  const [initial] = useState(
    () => program ?? { name: '', orgId: isTrainer ? team?.id : null, milestones: [blankMilestone()] },
  );
  const form = useSchemaForm(formSchemaFor(program?.milestones), initial);
  const parent = program ? `/programs/${program.id}` : '/programs';

  return (
    <FormScreen
      title={t(program ? 'programs.edit' : 'programs.add')}
      parent={parent}
      form={form}
      onSubmit={async (values) => {
        const { id } = await store.save('program', {
          ...values,
          id: program?.id,
          ownerId: values.orgId ? null : userId,
        });
        if (program) goBack(parent);
        else router.replace(`/programs/${id}`);
      }}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('programs.nameExample')}
        autoFocus={!program}
      />
      {!program && team && isTrainer && (
        <ChoiceField
          form={form}
          name="orgId"
          label={t('programs.holder')}
          options={[
            { value: team.id, label: team.name },
            { value: null, label: t('programs.onlyMe') },
          ]}
        />
      )}
      <MilestoneFields form={form} />
      <TextField form={form} name="notes" label={t('common.notes')} multiline />
    </FormScreen>
  );
}

function MilestoneFields({ form }: { form: Form<z.input<FormSchema>, z.output<FormSchema>> }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { fields, insert, move, remove } = useFieldArray({ control: form.control, name: 'milestones' });
  const hasRoom = fields.length < MAX_MILESTONES;
  const addAt = (index: number) =>
    hasRoom && insert(index, blankMilestone(), { focusName: `milestones.${index}.title` });

  async function removeAt(index: number) {
    const { id: milestoneId, title } = form.getValues(`milestones.${index}`);
    const count = await store.count('reachedMilestone', { milestoneId });
    const question = {
      title: t('programs.removeReachedTitle', { title }),
      text: t('programs.removeReachedText', { count }),
      confirmLabel: t('common.remove'),
    };
    if (count === 0 || (await confirm({ ...question, destructive: true }))) remove(index);
  }

  return (
    <Section title={t('programs.milestones')}>
      <Column gap="xs">
        {fields.map(({ id }, index) => {
          const label = t('programs.milestone', { number: index + 1 });
          return (
            <Column key={id} gap="none">
              <Inline gap="none">
                <Text variant="label" tone="muted" grow>
                  {label}
                </Text>
                <IconButton
                  icon={ArrowUp}
                  tone="muted"
                  label={t('programs.moveUp', { label })}
                  disabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  tone="muted"
                  label={t('programs.moveDown', { label })}
                  disabled={index === fields.length - 1}
                  onPress={() => move(index, index + 1)}
                />
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('programs.removeLine', { label })}
                  disabled={fields.length === 1}
                  onPress={() => removeAt(index)}
                />
              </Inline>
              <TextField
                form={form}
                name={`milestones.${index}.title`}
                label={label}
                hideLabel
                enterKeyHint="next"
                blurOnSubmit={false}
                onSubmitEditing={() => addAt(index + 1)}
              />
            </Column>
          );
        })}
      </Column>
      <Button
        kind="plain"
        icon={Plus}
        label={t('programs.addMilestone')}
        disabled={!hasRoom}
        onPress={() => addAt(fields.length)}
      />
    </Section>
  );
}
