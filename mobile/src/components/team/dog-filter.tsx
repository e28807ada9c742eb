import type { Dog } from '@bringsel/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../lib/matches-search';
import { useNameOf } from '../../lib/team/use-people';
import { Avatar, Chip, Choices, Inline, PagedRows, Row, Sheet, Text, TextBox } from '../ui';

const MAX_CHIPS = 10;

type Props = { dogs: Dog[]; chosen?: Dog; onChange(dogId: string | null): void };

/** A chip for each dog of a small team, and a search for a large one. */
export function DogFilter({ dogs, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);

  if (dogs.length <= MAX_CHIPS) {
    const options = [
      { value: null, label: t('common.all') },
      ...dogs.map(({ id, name }) => ({ value: id, label: name })),
    ];
    return (
      <Choices
        filter
        label={t('common.dog')}
        options={options}
        value={chosen?.id ?? null}
        onChange={onChange}
      />
    );
  }
  return (
    <Inline wrap>
      <Chip icon={Search} label={t('team.chooseDog')} onPress={() => setSearching(true)} />
      {chosen && <Chip selected icon={X} label={chosen.name} onPress={() => onChange(null)} />}
      {searching && (
        <Sheet title={t('team.chooseDog')} onClose={() => setSearching(false)}>
          <DogSearch
            dogs={dogs}
            onChange={(dogId) => {
              setSearching(false);
              onChange(dogId);
            }}
          />
        </Sheet>
      )}
    </Inline>
  );
}

function DogSearch({ dogs, onChange }: Props) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const [typed, setTyped] = useState('');
  const found = dogs.filter(({ name, ownerUserId }) =>
    matchesSearch(`${name} ${nameOf(ownerUserId)}`, typed),
  );
  return (
    <>
      <TextBox label={t('team.searchDogs')} value={typed} onChangeText={setTyped} autoCorrect={false} />
      {found.length === 0 && <Text tone="muted">{t('members.noMatch')}</Text>}
      <PagedRows items={found}>
        {({ id, name, photoUrl, ownerUserId }) => (
          <Row
            key={id}
            title={name}
            subtitle={nameOf(ownerUserId)}
            leading={<Avatar name={name} photoUrl={photoUrl} />}
            onPress={() => onChange(id)}
          />
        )}
      </PagedRows>
    </>
  );
}
