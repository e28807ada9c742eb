import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addToLog } from '../../../lib/missions/add-to-log';
import { useSession } from '../../../lib/session/hooks';
import { Column, IconButton, Inline, TextBox, useAction } from '../../ui';
import type { EntryDraft } from './entry-sheet';
import { useWhereabouts } from './use-whereabouts';

/** Enter logs a note at once. The button beside it opens the whole form. */
export function QuickNote({ missionId, onDraft }: { missionId: string; onDraft(draft: EntryDraft): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const whereabouts = useWhereabouts(missionId);
  const [text, setText] = useState('');
  const { run: send } = useAction(async () => {
    if (!text.trim()) return;
    await addToLog(session, missionId, { kind: 'note', text });
    setText((typed) => typed.replace(text, ''));
  });
  return (
    <Inline>
      <Column grow>
        <TextBox
          hideLabel
          label={t('missionLog.quickNote')}
          placeholder={t('missionLog.quickNote')}
          value={text}
          onChangeText={setText}
          returnKeyType="send"
          blurOnSubmit={false}
          onSubmitEditing={send}
          trailing={
            <IconButton
              icon={SendHorizontal}
              tone="accent"
              label={t('missionLog.addNote')}
              disabled={!text.trim()}
              onPress={send}
            />
          }
        />
      </Column>
      <IconButton
        kind="main"
        icon={Plus}
        label={t('missionLog.newEntry')}
        onPress={() => onDraft({ kind: 'note', ...whereabouts() })}
      />
    </Inline>
  );
}
