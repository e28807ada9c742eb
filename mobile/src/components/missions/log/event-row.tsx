import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../lib/format';
import type { LogEntry } from '../../../lib/missions/use-log';
import { useFormat } from '../../../lib/use-format';
import { size, space, useTheme } from '../../../theme';
import { SyncTag } from '../../sync/sync-tag';
import { Column, IconButton, Inline, Photo, Tag, Text, Touchable } from '../../ui';
import { EVENT_LOOKS } from './event-looks';
import { useDescribeEvent } from './use-describe-event';

export function LateTag() {
  const { t } = useTranslation();
  return <Tag tone="caution" icon={ClockAlert} label={t('missions.late')} />;
}

type Props = { entry: LogEntry; onPress?(): unknown; onCorrect?(): unknown };

export function EventRow({ entry, onPress, onCorrect }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const format = useFormat();
  const { title, text, author, details } = useDescribeEvent()(entry);
  const { icon: Icon, tone } = EVENT_LOOKS[entry.kind];
  const { corrected, late, syncState, photoUrl } = entry;
  const byline = joinParts((!entry.subjectId || entry.subjectId !== entry.authorId) && author, details);
  const struck = corrected && styles.struck;

  const content = (
    <>
      <Icon size={size.icon} color={color[tone]} />
      <Column gap="xs" grow>
        <Inline align="flex-start">
          <Text variant={entry.kind === 'status' ? 'compact' : 'strong'} grow style={struck}>
            {title}
          </Text>
          <Text variant="compact" tone="muted" tabular>
            {format.time(entry.t)}
          </Text>
        </Inline>
        {!!text && (
          <Text variant="compact" style={struck}>
            {text}
          </Text>
        )}
        {photoUrl && (
          <Photo photoUrl={photoUrl} label={t('missionLog.photoOf', { title })} height={size.hero} />
        )}
        {!!byline && (
          <Text variant="note" tone="muted" style={!!onCorrect && styles.besideCorner}>
            {byline}
          </Text>
        )}
        {(corrected || late || syncState !== 'synced') && (
          <Inline wrap gap="xs">
            {corrected && <Tag label={t('missionLog.corrected')} />}
            {late && <LateTag />}
            <SyncTag quiet state={syncState} />
          </Inline>
        )}
      </Column>
    </>
  );
  const row = onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
  return (
    <View>
      {row}
      {onCorrect && (
        <View style={styles.corner}>
          <IconButton icon={Pencil} tone="muted" label={t('missionLog.correct')} onPress={onCorrect} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
  corner: { position: 'absolute', right: space.xs, bottom: 0 },
  besideCorner: { marginRight: space.xl },
  struck: { textDecorationLine: 'line-through' },
});
