import BatteryLow from 'lucide-react-native/icons/battery-low';
import RadioOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../lib/format';
import type { Team } from '../../../lib/missions/deployment';
import { useFormat } from '../../../lib/use-format';
import { Inline, Row, Tag, Text } from '../../ui';
import { useDescribeTeam } from '../assignments/use-describe-team';
import { AssignmentTag } from '../mission-tags';
import { describeAge, describeFix, LOW_BATTERY, minutesSince, OLD_FIX_MS } from './describe-fix';
import type { TeamInField } from './use-situation';

type Press = { onSelect?(teamId: string): void };

export function TeamRow({
  team,
  contact,
  coveredPercent = 0,
  now,
  onSelect,
}: TeamInField & Press & { now: number }) {
  const { fix, radioPosition, heardAt, silent } = contact;
  return (
    <RoundedRow
      team={team}
      fixAgeMin={fix && minutesSince(fix.t, now)}
      radioAgeMin={radioPosition && minutesSince(radioPosition.t, now)}
      silentMin={silent ? minutesSince(heardAt, now) : undefined}
      isOld={team.status === 'searching' && now - ((radioPosition ?? fix)?.t ?? 0) >= OLD_FIX_MS}
      battery={fix?.battery ?? null}
      coveredPercent={Math.floor(coveredPercent)}
      onSelect={onSelect}
    />
  );
}

type Figures = Press & {
  team: Team;
  fixAgeMin: number | undefined;
  radioAgeMin: number | undefined;
  silentMin: number | undefined;
  isOld: boolean;
  battery: number | null;
  coveredPercent: number;
};

/** Positions change every second, and these figures seldom do. */
const RoundedRow = memo(function RoundedRow({ team, battery, coveredPercent, onSelect, ...ages }: Figures) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeTeam = useDescribeTeam();
  const { fixAgeMin, radioAgeMin, silentMin, isOld } = ages;
  const whereabouts =
    joinParts(
      radioAgeMin !== undefined && t('commandMap.byRadio', { age: describeAge(radioAgeMin, format) }),
      fixAgeMin !== undefined && describeFix(fixAgeMin, battery, format),
    ) ||
    (team.status === 'searching' && t('commandMap.noPosition'));
  return (
    <Row
      title={joinParts(team.callSign, team.name)}
      subtitle={describeTeam(team)}
      onPress={onSelect && (() => onSelect(team.id))}
    >
      {!!whereabouts && (
        <Text variant="note" tone={isOld ? 'caution' : 'muted'}>
          {whereabouts}
        </Text>
      )}
      <Inline wrap gap="xs">
        {silentMin !== undefined && (
          <Tag
            tone="danger"
            icon={RadioOff}
            label={t('commandMap.silentFor', { duration: format.duration(silentMin * 60) })}
          />
        )}
        {team.outSince !== null && (battery ?? Infinity) <= LOW_BATTERY && (
          <Tag tone="caution" icon={BatteryLow} label={t('commandMap.lowBattery')} />
        )}
        <AssignmentTag status={team.status} />
        {coveredPercent > 0 && (
          <Text variant="tiny" tone="muted">
            {t('commandMap.covered', { percent: format.percent(coveredPercent) })}
          </Text>
        )}
      </Inline>
    </Row>
  );
});
