import { derivedId, periodOfDuty, type DutyClash, type ReviewedDuty } from '@bringsel/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addToCalendar } from '../../lib/calendar';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { size, space, useTheme } from '../../theme';
import { useRemove } from '../sync/use-remove';
import { Chip, Column, IconButton, Inline, Tag, Text } from '../ui';
import { describeDay, describePeriod } from './describe-period';

type Props = { duty: ReviewedDuty; timeZone: string; onEdit?(): void };

export function DutyRow({ duty, timeZone, onEdit }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { store, userId } = useSession();
  const nameOf = useNameOf();
  const remove = useRemove();
  const { id, title, start, end, userIds, missing, clashes } = duty;
  const signup = { slotId: id, userId };
  const isAhead = end > store.now();
  const when = describePeriod(periodOfDuty(duty), timeZone);

  const describeClash = (clash: DutyClash) =>
    'offOn' in clash
      ? t('roster.isOff', { name: nameOf(clash.userId), day: describeDay(clash.offOn) })
      : t('roster.isAlsoOn', { name: nameOf(clash.userId), duty: clash.alsoOn.title });

  return (
    <Column role="group" aria-label={`${title}, ${when}`} gap="sm" style={styles.row}>
      <Inline>
        <Column gap="hair" grow>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="note" tone="muted">
            {when}
          </Text>
        </Column>
        {onEdit && <IconButton icon={Pencil} tone="muted" label={t('roster.editDuty')} onPress={onEdit} />}
      </Inline>
      {userIds.length > 0 && <Text variant="compact">{userIds.map(nameOf).sort().join(', ')}</Text>}
      {clashes.map((clash) => (
        <Inline key={clash.userId}>
          <TriangleAlert size={size.smallIcon} color={color.danger} />
          <Text variant="note" tone="danger" grow>
            {describeClash(clash)}
          </Text>
        </Inline>
      ))}
      {isAhead && (
        <Inline gap="xs">
          <Inline grow>
            {missing > 0 && <Tag tone="caution" label={t('roster.missing', { count: missing })} />}
            {missing === 0 && clashes.length === 0 && <Tag tone="good" label={t('roster.covered')} />}
          </Inline>
          {userIds.includes(userId) ? (
            <>
              <IconButton
                icon={CalendarPlus}
                tone="muted"
                label={t('roster.addToCalendar')}
                onPress={() => addToCalendar({ id, title, start, end })}
              />
              <Chip
                label={t('roster.withdraw')}
                onPress={() => remove('dutySignup', derivedId('dutySignup', signup), t('roster.withdrawn'))}
              />
            </>
          ) : (
            <Chip
              selected={missing > 0}
              label={t('roster.signUp')}
              onPress={() => store.save('dutySignup', signup)}
            />
          )}
        </Inline>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.gutter, paddingVertical: space.md } });
