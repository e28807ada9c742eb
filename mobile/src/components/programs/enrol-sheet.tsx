import type { Dog, Program } from '@bringsel/core';
import { router } from 'expo-router';
import DogIcon from 'lucide-react-native/icons/dog';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useOrganizations, useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useShareDog } from '../team/use-share-dog';
import { EmptyView, Row, RowGroup, Sheet } from '../ui';

const CHOICES = {
  dog: { icon: DogIcon, addLabel: 'dogs.add', addAt: '/dogs/new' },
  program: { icon: ListChecks, addLabel: 'programs.add', addAt: '/programs/new' },
} as const;

type Pair = { dog: Dog; program: Program };

/** Offers either the dogs for one program or the programs for one dog. */
export function EnrolSheet({
  pairs,
  choose,
  onClose,
}: {
  pairs: Pair[];
  choose: keyof Pair;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { store } = useSession();
  const shareDog = useShareDog();
  const nameOf = useNameOf();
  const organizations = useOrganizations();
  const { icon, addLabel, addAt } = CHOICES[choose];

  const holderOf = ({ dog, program }: Pair) =>
    choose === 'dog' ? nameOf(dog.ownerUserId) : organizations.find(({ id }) => id === program.orgId)?.name;

  async function enrol({ dog, program }: Pair) {
    if (program.orgId && !(await shareDog(dog, program.orgId))) return;
    await store.save('enrollment', { programId: program.id, dogId: dog.id });
    onClose();
  }

  function addNew() {
    onClose();
    router.push(addAt);
  }

  return (
    <Sheet title={t(`programs.choose.${choose}`)} onClose={onClose}>
      {pairs.length === 0 ? (
        <EmptyView
          icon={icon}
          title={t(`programs.noneToChoose.${choose}`)}
          action={{ label: t(addLabel), kind: 'plain', onPress: addNew }}
        />
      ) : (
        <RowGroup>
          {pairs.map((pair) => (
            <Row
              key={pair[choose].id}
              icon={icon}
              title={pair[choose].name}
              subtitle={holderOf(pair)}
              onPress={() => enrol(pair)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
