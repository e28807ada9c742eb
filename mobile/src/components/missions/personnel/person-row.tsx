import { arrivalOf, type Mission } from '@bringsel/core';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../lib/format';
import type { Person, Team } from '../../../lib/missions/deployment';
import { checkIn, checkOut } from '../../../lib/missions/personnel';
import { useSession } from '../../../lib/session/hooks';
import { useNameOf } from '../../../lib/team/use-people';
import { useFormat } from '../../../lib/use-format';
import { Avatar, IconButton, Row, showToast } from '../../ui';
import { useCommands } from '../use-commands';
import { describeStays } from './describe-person';
import { PersonSheet } from './person-sheet';

export function PersonRow({
  mission,
  person,
  teams,
}: {
  mission: Mission;
  person: Person;
  teams: readonly Team[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const session = useSession();
  const [open, setOpen] = useState(false);
  const { store } = session;
  const { userId, helperName, presence, stays, response } = person;
  const isKnown = !!(userId ?? helperName);
  const mayChange =
    (useCommands(mission) || (mission.status !== 'closed' && userId === session.userId)) &&
    (isKnown || presence === 'present');
  const name = helperName ?? nameOf(userId);
  const arrival = presence === 'expected' && response && arrivalOf(response);
  const team = teams.findLast(
    ({ memberIds, helperNames }) =>
      memberIds.includes(userId ?? '') || helperNames.includes(helperName ?? ''),
  );

  async function toggle() {
    if (presence !== 'present') return store.transact((records) => checkIn(records, mission.id, person));
    const ended = await store.transact((records) => checkOut(records, mission.id, person));
    showToast(t('personnel.checkedOut', { name }), () =>
      Promise.all(ended.map(({ id }) => store.update('checkIn', id, { outAt: null }))),
    );
  }

  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinParts(
          describeStays(stays, format),
          !!arrival && t('personnel.arrives', { time: format.time(arrival) }),
          helperName && t('personnel.helper'),
          team?.name ?? response?.dogName,
        )}
        onPress={() => setOpen(true)}
        action={
          mayChange && (
            <IconButton
              tone="accent"
              icon={presence === 'present' ? LogOut : LogIn}
              label={t(presence === 'present' ? 'personnel.checkOutName' : 'personnel.checkInName', { name })}
              onPress={toggle}
            />
          )
        }
      />
      {open && (
        <PersonSheet
          name={name}
          person={person}
          mission={mission}
          onToggle={mayChange ? toggle : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
