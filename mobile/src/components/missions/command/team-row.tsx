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
import { describeAge, describeFix, LOW_BATTERY, OLD_FIX_MS } from './describe-fix';
import type { TeamInField } from './use-situation';

type Press = { onSelect?(teamId: string): void };

export function TeamRow({
  team,
  contact,
  coveredPercent,
  now,
  onSelect,
}: TeamInField & Press & { now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fix, radioPosition, heardAt, silent } = contact;
  const whereabouts = joinParts(
    radioPosition && t('commandMap.byRadio', { age: describeAge(now - radioPosition.t, format) }),
    fix && describeFix(fix, now, format),
  );
  return (
    <WordedRow
      team={team}
      whereabouts={whereabouts || (team.status === 'searching' ? t('commandMap.noPosition') : '')}
      isOld={team.status === 'searching' && now - ((radioPosition ?? fix)?.t ?? 0) >= OLD_FIX_MS}
      lowBattery={team.sharingIds.length > 0 && (fix?.battery ?? Infinity) <= LOW_BATTERY}
      silence={silent ? t('commandMap.silentFor', { duration: format.duration((now - heardAt) / 1000) }) : ''}
      covered={coveredPercent ? t('commandMap.covered', { percent: format.percent(coveredPercent) }) : ''}
      onSelect={onSelect}
    />
  );
}

type Words = Press & {
  team: Team;
  whereabouts: string;
  isOld: boolean;
  lowBattery: boolean;
  silence: string;
  covered: string;
};

/** Positions change every second, and these words seldom do. */
const WordedRow = memo(function WordedRow({
  team,
  whereabouts,
  isOld,
  lowBattery,
  silence,
  covered,
  onSelect,
}: Words) {
  const { t } = useTranslation();
  const describeTeam = useDescribeTeam();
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
        {!!silence && <Tag tone="danger" icon={RadioOff} label={silence} />}
        {lowBattery && <Tag tone="caution" icon={BatteryLow} label={t('commandMap.lowBattery')} />}
        <AssignmentTag status={team.status} />
        {!!covered && (
          <Text variant="tiny" tone="muted">
            {covered}
          </Text>
        )}
      </Inline>
    </Row>
  );
});
