import type { Dog, DraftOf } from '@bringsel/core';
import dayjs from 'dayjs';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useToday } from '../../lib/use-today';
import { Row } from '../ui';
import { DeadlineTag } from './deadline-tag';
import { EntriesScreen } from './entries-screen';
import { useVaccinations } from './queries';
import { VaccinationSheet } from './vaccination-sheet';

export function VaccinationsScreen({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isMine = dog.ownerUserId === useSession().userId;
  const [draft, setDraft] = useState<DraftOf<'vaccination'> | null>(null);
  const add = () =>
    setDraft({ dogId: dog.id, vaccine: '', givenOn: today, dueOn: dayOf(dayjs(today).add(1, 'year')) });
  return (
    <EntriesScreen
      part="vaccinations"
      icon={Syringe}
      dog={dog}
      query={useVaccinations(dog.id)}
      headingOf={({ outdated }) => t(outdated ? 'dogRecord.earlier' : 'dogRecord.current')}
      renderRow={(given) => (
        <Row
          icon={Syringe}
          tone={given.outdated ? 'muted' : 'accent'}
          title={given.vaccine}
          subtitle={[
            t('vaccinations.given', { date: format.date(given.givenOn) }),
            t('vaccinations.due', { date: format.date(given.dueOn) }),
          ].join('\n')}
          tag={!given.outdated && <DeadlineTag of="vaccination" deadline={given.dueOn} />}
          onPress={isMine ? () => setDraft(given) : undefined}
        />
      )}
      onAdd={isMine ? add : undefined}
    >
      {draft && <VaccinationSheet key={draft.id ?? 'new'} draft={draft} onSwitch={setDraft} />}
    </EntriesScreen>
  );
}
