import type { Dog, DraftOf } from '@bringsel/core';
import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useToday } from '../../lib/use-today';
import { EntriesScreen } from './entries-screen';
import { QualificationRow } from './qualification-rows';
import { QualificationSheet } from './qualification-sheet';
import { useQualifications } from './queries';

/** A dog's qualifications or, without a dog, the user's own. */
export function QualificationsScreen({ dog }: { dog: Dog | null }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const today = useToday();
  const [draft, setDraft] = useState<DraftOf<'qualification'> | null>(null);
  const holder = { ownerId: dog?.ownerUserId ?? userId, dogId: dog?.id ?? null };
  const isMine = holder.ownerId === userId;
  return (
    <EntriesScreen
      part="qualifications"
      icon={Award}
      dog={dog}
      query={useQualifications(holder)}
      headingOf={({ outdated }) => t(outdated ? 'dogRecord.earlier' : 'dogRecord.current')}
      renderRow={(held) => (
        <QualificationRow held={held} onPress={isMine ? () => setDraft(held) : undefined} />
      )}
      onAdd={isMine ? () => setDraft({ ...holder, type: '', issuedOn: today }) : undefined}
    >
      {draft && <QualificationSheet key={draft.id ?? 'new'} draft={draft} onSwitch={setDraft} />}
    </EntriesScreen>
  );
}
