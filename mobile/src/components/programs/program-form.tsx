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
import { Button, Column, goBack, IconButton, Inline, Section, Text } from '../ui';
import { useTrainingTeam } from './queries';

const milestoneSchema = programSchema.shape.milestones.unwrap().element;

/** Lines that were left blank are dropped, as long as one is filled. */
const formSchema = programSchema.pick({ name: true, notes: true, orgId: true }).extend({
  milestones: z
    .array(milestoneSchema.extend({ title: field.text(milestoneSchema.shape.title.maxLength!) }))
    .transform((lines) => lines.filter(({ title }) => title))
    .refine((filled) => filled.length > 0, { path: [0, 'title'], error: 'milestone_needed' }),
});

const blankMilestone = () => ({ id: randomId(), title: '' });

export function ProgramForm({ program }: { program?: Program }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const team = useTrainingTeam();
  const isTrainer = useHasRole(team?.id, 'trainer');
  const [initial] = useState(
    () => program ?? { name: '', orgId: isTrainer ? team?.id : null, milestones: [blankMilestone()] },
  );
  const form = useSchemaForm(formSchema, initial);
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

function MilestoneFields({ form }: { form: Form<z.input<typeof formSchema>, z.output<typeof formSchema>> }) {
  const { t } = useTranslation();
  const { fields, insert, move, remove } = useFieldArray({ control: form.control, name: 'milestones' });
  const hasRoom = fields.length < MAX_MILESTONES;
  const addAt = (index: number) =>
    hasRoom && insert(index, blankMilestone(), { focusName: `milestones.${index}.title` });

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
                  onPress={() => remove(index)}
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
