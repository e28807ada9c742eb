import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { feelSuccess } from '../../../lib/haptics';
import { addToLog } from '../../../lib/missions/add-to-log';
import { useRecall } from '../../../lib/missions/use-log';
import { useIsLive, useSession } from '../../../lib/session/hooks';
import { corner, size, space, themedStyles, useTheme } from '../../../theme';
import { Button, confirm, Inline, Section, Text, Touchable } from '../../ui';
import type { MissionProps } from '../mission-route';
import { CallForHelp } from './call-for-help';
import { EntrySheet, type EntryDraft } from './entry-sheet';
import { EVENT_LOOKS } from './event-looks';
import { useWhereabouts } from './use-whereabouts';

/** Glove-sized ways into the log. */
export function ReportButtons(props: MissionProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const session = useSession();
  const isLive = useIsLive();
  const missionId = props.mission.id;
  const whereabouts = useWhereabouts(missionId);
  const isFound = useRecall(missionId)?.reason === 'personFound';
  const [draft, setDraft] = useState<EntryDraft>();
  const title = t('missionOrders.personFound.title');

  async function reportFound() {
    const text = t(isLive ? 'missionLog.foundText' : 'missionLog.foundOffline');
    if (!(await confirm({ title, text, confirmLabel: t('missions.recall') }))) return;
    const { at, assignmentId } = whereabouts();
    await addToLog(session, missionId, { ...at, assignmentId, kind: 'find', change: 'personFound' });
    feelSuccess();
  }

  return (
    <Section title={t('missionLog.report')}>
      <Inline align="stretch">
        {(['clue', 'indication', 'note'] as const).map((kind) => {
          const { icon: Icon, tone } = EVENT_LOOKS[kind];
          return (
            <Touchable key={kind} style={styles.tile} onPress={() => setDraft({ kind, ...whereabouts() })}>
              <Icon size={size.largeIcon} color={color[tone]} />
              <Text variant="label" centered>
                {t(`missionLog.kinds.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
      {!isFound && (
        <Button large kind="good" icon={EVENT_LOOKS.find.icon} label={title} onPress={reportFound} />
      )}
      <CallForHelp mission={props.mission} />
      {draft && <EntrySheet {...props} draft={draft} onClose={() => setDraft(undefined)} />}
    </Section>
  );
}

const useStyles = themedStyles((color) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.gutter,
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
}));
