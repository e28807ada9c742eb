import type { Session } from '@bringsel/core';
import { countBy, sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, Figures, Fold, Loaded, Row, RowGroup, Section } from '../ui';
import { STANDINGS, useRoll, type Person } from './queries';
import { StandingTag } from './standing-tag';

const MAX_UNFOLDED = 15;

export function Participants({ session, takesAttendance }: { session: Session; takesAttendance: boolean }) {
  const { t } = useTranslation();
  return (
    <Section title={t('sessions.participants')}>
      {takesAttendance && (
        <Button
          kind="plain"
          icon={ClipboardCheck}
          label={t('sessions.takeAttendance')}
          onPress={() => router.push(`/sessions/${session.id}/attendance`)}
        />
      )}
      <Loaded query={useRoll(session)}>
        {(roll) => <Turnout people={roll.filter(({ involved }) => involved)} />}
      </Loaded>
    </Section>
  );
}

function Turnout({ people }: { people: Person[] }) {
  const { t } = useTranslation();
  const counts = countBy(people, ({ standing }) => standing);
  const figures = STANDINGS.filter((standing) => counts[standing]).map((standing) => ({
    label: t(`sessions.standings.${standing}`),
    value: String(counts[standing]),
  }));
  const inOrder = sortBy(people, [({ standing }) => STANDINGS.indexOf(standing)]);
  const coming = inOrder.slice(0, Math.min((counts.present ?? 0) + (counts.attending ?? 0), MAX_UNFOLDED));
  const others = inOrder.slice(coming.length);
  return (
    <>
      {people.length > 0 && (
        <Card>
          <Figures figures={figures} />
        </Card>
      )}
      {coming.length > 0 && <People people={coming} />}
      {others.length > 0 && (
        <Fold title={t(coming.length > 0 ? 'sessions.others' : 'sessions.whoIsAsked')}>
          <People people={others} />
        </Fold>
      )}
    </>
  );
}

function People({ people }: { people: Person[] }) {
  return (
    <RowGroup>
      {people.map((person) => (
        <PersonRow key={person.id} {...person} />
      ))}
    </RowGroup>
  );
}

const PersonRow = memo(function PersonRow({ name, dogNames, standing }: Person) {
  return (
    <Row
      title={name}
      subtitle={dogNames}
      leading={<Avatar name={name} />}
      trailing={<StandingTag standing={standing} />}
    />
  );
});
