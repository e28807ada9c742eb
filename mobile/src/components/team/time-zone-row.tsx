import { useQuery } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../lib/matches-search';
import { queryKeys } from '../../lib/query-client';
import { useSession } from '../../lib/session/hooks';
import { Loaded, Row, RowGroup, Sheet, Text, TextBox } from '../ui';
import { deviceTimeZone, nameOfTimeZone } from './time-zones';

const MAX_SHOWN = 40;

type Props = { timeZone: string; onChange(timeZone: string): unknown };

export function TimeZoneRow({ timeZone, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function choose(chosen: string) {
    setOpen(false);
    return onChange(chosen);
  }

  return (
    <>
      <Row
        icon={Globe}
        title={t('team.timeZone')}
        subtitle={nameOfTimeZone(timeZone)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('team.timeZone')} onClose={() => setOpen(false)}>
          <TimeZoneSearch timeZone={timeZone} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

function TimeZoneSearch({ timeZone, onChange }: Props) {
  const { t } = useTranslation();
  const { api } = useSession();
  const [typed, setTyped] = useState('');
  const allZones = useQuery({
    queryKey: queryKeys.server('timeZones'),
    queryFn: async () => (await api.get<string[]>('/api/time-zones')).data,
    staleTime: Infinity,
  });

  const rowsFor = (zones: string[]) =>
    zones.length === 0 ? (
      <Text tone="muted">{t('team.noTimeZone')}</Text>
    ) : (
      <RowGroup>
        {zones.slice(0, MAX_SHOWN).map((zone) => (
          <Row
            key={zone}
            role="radio"
            checked={zone === timeZone}
            title={nameOfTimeZone(zone)}
            onPress={() => onChange(zone)}
          />
        ))}
      </RowGroup>
    );

  return (
    <>
      <TextBox
        label={t('team.timeZoneSearch')}
        hint={t('team.timeZoneHint')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      {typed.trim() ? (
        <Loaded query={allZones}>
          {(zones) =>
            rowsFor(zones.filter((zone) => matchesSearch(`${nameOfTimeZone(zone)} ${zone}`, typed)))
          }
        </Loaded>
      ) : (
        rowsFor(uniq([timeZone, deviceTimeZone()]))
      )}
    </>
  );
}
