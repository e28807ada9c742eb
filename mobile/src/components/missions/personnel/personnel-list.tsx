import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyView, RowGroup, Section } from '../../ui';
import type { MissionProps } from '../mission-route';
import { useCommands } from '../use-commands';
import { CheckInSheet } from './check-in-sheet';
import { PRESENCES } from './describe-person';
import { PersonRow } from './person-row';

export const PersonnelList = memo(function PersonnelList({ mission, deployment }: MissionProps) {
  const { t } = useTranslation();
  const commands = useCommands(mission);
  const [adding, setAdding] = useState(false);
  const { people, teams } = deployment;
  return (
    <>
      {people.length === 0 && (
        <EmptyView icon={Users} title={t('personnel.empty')} text={t('personnel.emptyHint')} />
      )}
      {commands && (
        <Column gap="sm">
          <Button kind="plain" icon={UserPlus} label={t('personnel.add')} onPress={() => setAdding(true)} />
          {mission.alertId && (
            <Button
              kind="plain"
              icon={Siren}
              label={t('missions.toAlert')}
              onPress={() => router.push(`/alerts/${mission.alertId}`)}
            />
          )}
        </Column>
      )}
      {PRESENCES.map((presence) => {
        const group = people.filter((person) => person.presence === presence);
        return (
          group.length > 0 && (
            <Section key={presence} title={t(`personnel.counts.${presence}`, { number: group.length })}>
              <RowGroup>
                {group.map((person) => (
                  <PersonRow key={person.key} mission={mission} person={person} teams={teams} />
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
      {adding && <CheckInSheet mission={mission} deployment={deployment} onClose={() => setAdding(false)} />}
    </>
  );
});
