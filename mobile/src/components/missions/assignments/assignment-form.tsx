import { assignmentSchema, type Assignment } from '@bringsel/core';
import { compact, union } from 'es-toolkit';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../lib/db/hooks';
import { joinParts } from '../../../lib/format';
import { useSession } from '../../../lib/session/hooks';
import { useNameOf } from '../../../lib/team/use-people';
import {
  ChoiceField,
  editedValues,
  FormScreen,
  MultiChoiceField,
  TextField,
  useField,
  useSchemaForm,
} from '../../forms';
import { AreaField } from '../../planner/area-field';
import { Chip, goBack, Inline, Labelled, MultiChoices } from '../../ui';
import { missionSurroundings, useAssignmentOverlays } from '../mission-ground';
import type { MissionProps } from '../mission-route';
import { CheckInSheet } from '../personnel/check-in-sheet';
import { searchTypeOptions } from '../search-type-options';

const formSchema = assignmentSchema.omit({ id: true, updatedAt: true, missionId: true, createdAt: true });

export function AssignmentForm({
  mission,
  deployment,
  assignment,
}: MissionProps & { assignment?: Assignment }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const nameOf = useNameOf();
  const { teams, people } = deployment;
  const form = useSchemaForm(
    formSchema,
    assignment ?? { name: '', searchType: mission.searchType, memberIds: [] },
  );
  const members = useField(form, 'memberIds');
  const dog = useField(form, 'dogId');
  const memberIds = members.value as string[];
  const { data: dogs = [] } = useRecords('dog', {
    where: { orgId: mission.orgId, retired: false },
    orderBy: 'name',
  });
  const neighbours = useAssignmentOverlays(teams, { hiddenId: assignment?.id });
  const [checkingIn, setCheckingIn] = useState(false);
  const parent = `/missions/${mission.id}`;

  const busyWith = (userId: string) =>
    teams.find(
      (team) => team.id !== assignment?.id && team.status !== 'done' && team.memberIds.includes(userId),
    )?.name;
  const available = people.filter(({ presence }) => presence !== 'gone');
  const candidateIds = union(compact(available.map(({ userId }) => userId)), memberIds);
  const helperNames = union(
    compact(available.map(({ helperName }) => helperName)),
    assignment?.helperNames ?? [],
  );
  const teamDogs = dogs.filter(({ id, ownerUserId }) => memberIds.includes(ownerUserId) || id === dog.value);

  /** The dog follows its handler: the one they said they would bring, or their only one. */
  function chooseMembers(chosen: string[]) {
    members.onChange(chosen);
    const theirs = dogs.filter(({ ownerUserId }) => chosen.includes(ownerUserId));
    if (theirs.some(({ id }) => id === dog.value)) return;
    const brought = theirs.find(({ id }) => people.some(({ response }) => response?.dogId === id));
    dog.onChange((brought ?? (theirs.length === 1 ? theirs[0] : null))?.id ?? null);
  }

  return (
    <FormScreen
      title={t(assignment ? 'assignments.edit' : 'assignments.add')}
      parent={parent}
      form={form}
      onSubmit={async (values) => {
        if (assignment) await store.update('assignment', assignment.id, editedValues(form, values));
        else await store.save('assignment', { ...values, missionId: mission.id, createdAt: store.now() });
        goBack(parent);
      }}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('assignments.nameExample')}
      />
      <AreaField
        form={form}
        name="areaPolygon"
        patternName="pattern"
        label={t('assignments.area')}
        hint={t('assignments.noArea')}
        overlays={neighbours}
        {...missionSurroundings(mission, teams)}
        onTaken={({ name }) =>
          form.getValues('name') || form.setValue('name', name, { shouldValidate: true })
        }
      />
      <ChoiceField
        form={form}
        name="searchType"
        label={t('missions.searchType')}
        options={searchTypeOptions(t)}
      />
      <Labelled label={t('assignments.team')} hint={t('assignments.teamHint')} error={members.error}>
        <MultiChoices
          label={t('assignments.team')}
          options={candidateIds.map((value) => ({ value, label: joinParts(nameOf(value), busyWith(value)) }))}
          value={memberIds}
          onChange={chooseMembers}
        />
        <Inline>
          <Chip icon={UserPlus} label={t('personnel.add')} onPress={() => setCheckingIn(true)} />
        </Inline>
      </Labelled>
      {helperNames.length > 0 && (
        <MultiChoiceField
          form={form}
          name="helperNames"
          label={t('personnel.helpers')}
          options={helperNames.map((value) => ({ value, label: value }))}
        />
      )}
      {teamDogs.length > 0 && (
        <ChoiceField
          optional
          form={form}
          name="dogId"
          label={t('common.dog')}
          options={teamDogs.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TextField form={form} name="callSign" label={t('assignments.callSign')} autoCorrect={false} />
      <TextField form={form} name="notes" label={t('assignments.instructions')} multiline />
      {checkingIn && (
        <CheckInSheet mission={mission} deployment={deployment} onClose={() => setCheckingIn(false)} />
      )}
    </FormScreen>
  );
}
