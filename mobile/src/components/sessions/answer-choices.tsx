import type { Session } from '@bringsel/core';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { feelTap } from '../../lib/haptics';
import { useSession } from '../../lib/session/hooks';
import { useMyDogs } from '../dogs/use-dogs';
import { useShareDog } from '../team/use-share-dog';
import { Choices, Column, Labelled, MultiChoices } from '../ui';
import { useMyEntry } from './queries';

/** Whether the user comes to a session, and with which dogs. */
export function AnswerChoices({ session: { id: sessionId, orgId } }: { session: Session }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const shareDog = useShareDog();
  const answer = useMyEntry('sessionAnswer', sessionId);
  const dogs = useMyDogs().data?.filter(({ retired }) => !retired) ?? [];
  const save = (attending: boolean, dogIds: string[]) =>
    store.save('sessionAnswer', { sessionId, userId, attending, dogIds });

  async function reply(attending: boolean) {
    if (attending === answer?.attending) return;
    const sharedIds = dogs.filter((dog) => dog.orgId === orgId).map(({ id }) => id);
    await save(attending, attending && sharedIds.length === 1 ? sharedIds : []);
    feelTap();
  }

  async function bring(dogIds: string[]) {
    const added = dogs.find(({ id }) => dogIds.includes(id) && !answer?.dogIds.includes(id));
    if (!added || (await shareDog(added, orgId))) await save(true, dogIds);
  }

  return (
    <Column gap="md">
      <Choices
        label={t('sessions.areYouComing')}
        options={[
          { value: true, label: t('sessions.comes'), icon: Check },
          { value: false, label: t('sessions.staysAway'), icon: X },
        ]}
        value={answer?.attending}
        onChange={reply}
      />
      {answer?.attending && dogs.length > 0 && (
        <Labelled label={t('sessions.withDog')}>
          <MultiChoices
            label={t('sessions.withDog')}
            options={dogs.map(({ id, name }) => ({ value: id, label: name }))}
            value={answer.dogIds}
            onChange={bring}
          />
        </Labelled>
      )}
    </Column>
  );
}
