import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { closeMission } from '../../../lib/missions/orders';
import { useSession } from '../../../lib/session/hooks';
import { Button, Notice, RowGroup, Sheet, Text } from '../../ui';
import type { MissionProps } from '../mission-route';
import { PersonRow } from '../personnel/person-row';

export function CloseSheet({
  mission,
  deployment: { people, teams },
  onClose,
}: MissionProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  // Someone who never seems to have arrived may have checked in without reception.
  const missing = people.filter(({ presence }) => presence !== 'gone');

  async function close() {
    await closeMission(store, mission.id);
    onClose();
    router.push(`/missions/${mission.id}/review`);
  }

  return (
    <Sheet title={t('missions.close')} onClose={onClose}>
      {missing.length === 0 ? (
        <Notice tone="good" icon={CircleCheck} title={t('missions.everyoneOut')} />
      ) : (
        <>
          <Notice
            tone="danger"
            title={t('missions.stillIn', { count: missing.length })}
            text={t('missions.stillInHint')}
          />
          <RowGroup>
            {missing.map((person) => (
              <PersonRow key={person.key} mission={mission} person={person} teams={teams} />
            ))}
          </RowGroup>
        </>
      )}
      <Text variant="compact" tone="muted">
        {t('missions.closeText')}
      </Text>
      <Button
        kind={missing.length > 0 ? 'destroy' : 'main'}
        label={t(missing.length > 0 ? 'missions.closeAnyway' : 'missions.close')}
        onPress={close}
      />
    </Sheet>
  );
}
