import { MAX_HAZARDS, missionSchema, type Mission } from '@bringsel/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useSession } from '../../lib/session/hooks';
import {
  ChoiceField,
  editedValues,
  FormScreen,
  PhotoField,
  TextField,
  ToggleField,
  useSchemaForm,
} from '../forms';
import { PlaceField } from '../places/place-field';
import { Button, Card, goBack, IconButton, Notice, Section } from '../ui';
import { missionSurroundings } from './mission-ground';
import { searchTypeOptions } from './search-type-options';

const formSchema = missionSchema.pick({
  title: true,
  searchType: true,
  exercise: true,
  briefing: true,
  missingPerson: true,
  photoUrl: true,
  lastKnownPoint: true,
  meetingPoint: true,
  hazards: true,
});

export function MissionForm({ orgId, mission }: { orgId: string; mission?: Mission }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const form = useSchemaForm(
    formSchema,
    mission ?? { ...formSchema.partial().parse({}), title: '', searchType: 'area' },
  );
  const hazards = useFieldArray({ control: form.control, name: 'hazards' });
  const surroundings = mission && missionSurroundings(mission, []);
  const parent = mission ? `/missions/${mission.id}` : '/missions';

  async function save(values: z.output<typeof formSchema>) {
    if (mission)
      return store.update('mission', mission.id, editedValues(form, values)).then(() => goBack(parent));
    const { id } = await store.save('mission', {
      ...values,
      orgId,
      commanderId: userId,
      createdAt: store.now(),
    });
    router.replace(`/missions/${id}`);
  }

  return (
    <FormScreen
      title={t(mission ? 'missions.edit' : 'missions.add')}
      parent={parent}
      form={form}
      onSubmit={save}
    >
      {!mission && <Notice text={t('missions.addHint')} />}
      <TextField form={form} name="title" label={t('missions.title')} autoFocus={!mission} />
      <TextField
        form={form}
        name="missingPerson"
        label={t('missions.description')}
        placeholder={t('missions.descriptionExample')}
        multiline
      />
      <PhotoField form={form} name="photoUrl" label={t('common.photo')} />
      <PlaceField form={form} name="lastKnownPoint" label={t('missions.lastKnownPoint')} {...surroundings} />
      <PlaceField form={form} name="meetingPoint" label={t('missions.meetingPoint')} {...surroundings} />
      <TextField form={form} name="briefing" label={t('missions.briefing')} multiline />
      <Section title={t('missions.hazards')}>
        {hazards.fields.map(({ id }, index) => {
          const number = index + 1;
          return (
            <Card key={id}>
              <TextField
                form={form}
                name={`hazards.${index}.text`}
                label={t('missions.hazardNumber', { number })}
                placeholder={t('missions.hazardExample')}
                trailing={
                  <IconButton
                    icon={X}
                    tone="muted"
                    label={t('missions.removeHazard', { number })}
                    onPress={() => hazards.remove(index)}
                  />
                }
              />
              <PlaceField
                form={form}
                name={`hazards.${index}.at`}
                label={t('missions.hazardPlace', { number })}
                {...surroundings}
              />
            </Card>
          );
        })}
        {hazards.fields.length < MAX_HAZARDS && (
          <Button
            kind="plain"
            icon={Plus}
            label={t('missions.addHazard')}
            onPress={() => hazards.append({ text: '', at: null })}
          />
        )}
      </Section>
      <ChoiceField
        form={form}
        name="searchType"
        label={t('missions.searchType')}
        options={searchTypeOptions(t)}
      />
      <ToggleField form={form} name="exercise" label={t('missions.exercise')} />
    </FormScreen>
  );
}
