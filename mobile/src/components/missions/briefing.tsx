import type { Mission } from '@bringsel/core';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { CoordinateLine } from '../places/coordinate-line';
import { useCoordinates } from '../places/use-coordinates';
import { Card, Photo, Row, RowGroup, Section, Text } from '../ui';
import { useCommands } from './use-commands';

export function Briefing({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  const { write } = useCoordinates();
  const commands = useCommands(mission);
  const { id, briefing, missingPerson, photoUrl, lastKnownPoint, meetingPoint, hazards } = mission;
  return (
    <Section
      title={t('missions.briefing')}
      action={commands && { label: t('common.edit'), onPress: () => router.push(`/missions/${id}/edit`) }}
    >
      <Card>
        <Text variant="strong" selectable>
          {mission.title}
        </Text>
        {!!briefing && <Text selectable>{briefing}</Text>}
        {meetingPoint && <CoordinateLine at={meetingPoint} title={t('missions.meetingPoint')} />}
      </Card>
      <Card>
        <Text variant="strong">{t('missions.missingPerson')}</Text>
        {photoUrl && <Photo photoUrl={photoUrl} label={t('missions.missingPerson')} />}
        <Text selectable tone={missingPerson ? 'ink' : 'muted'}>
          {missingPerson || t('missions.noDescription')}
        </Text>
        {lastKnownPoint && <CoordinateLine at={lastKnownPoint} title={t('missions.lastKnownPoint')} />}
      </Card>
      {hazards.length > 0 && (
        <RowGroup>
          {hazards.map(({ text, at }, index) => (
            <HazardRow key={index} text={text} place={at && write(at)} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

/** The text is no row title, which would cut a long warning short. */
function HazardRow({ text, place }: { text: string; place: string | null }) {
  const { t } = useTranslation();
  return (
    <Row icon={TriangleAlert} tone="danger" title={t('planner.icons.hazard')} subtitle={place}>
      <Text variant="compact">{text}</Text>
    </Row>
  );
}
