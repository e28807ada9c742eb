import { reviewNoteSchema, type ReviewNote } from '@bringsel/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { FormSheet, TextField, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { SyncTag } from '../sync/sync-tag';
import { Button, Card, Column, IconButton, Inline, Loaded, Text } from '../ui';
import type { Review } from './use-review';

const formSchema = reviewNoteSchema.pick({ text: true });

function NoteSheet({ missionId, note, onClose }: { missionId: string; note?: ReviewNote; onClose(): void }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const form = useSchemaForm(formSchema, { text: note?.text ?? '' });
  return (
    <FormSheet
      title={t('recordTypes.reviewNote')}
      form={form}
      onSubmit={({ text }) =>
        store.save('reviewNote', { missionId, authorId: userId, createdAt: store.now(), ...note, text })
      }
      onClose={onClose}
      extra={
        note && (
          <RemoveButton
            type="reviewNote"
            id={note.id}
            message={t('review.noteDeleted')}
            onRemoved={onClose}
          />
        )
      }
    >
      <TextField form={form} name="text" label={t('review.note')} multiline autoFocus />
    </FormSheet>
  );
}

export function NotesPanel({ review: { mission, notes } }: { review: Review }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const format = useFormat();
  const nameOf = useNameOf();
  const [editing, setEditing] = useState<{ note?: ReviewNote } | null>(null);
  return (
    <>
      <Button icon={NotebookPen} label={t('review.addNote')} onPress={() => setEditing({})} />
      {notes.data?.length === 0 && (
        <Text variant="compact" tone="muted" centered>
          {t('review.noNotes')}
        </Text>
      )}
      <Loaded query={notes}>
        {(all) =>
          all.map((note) => (
            <Card key={note.id} gap="sm">
              <Inline>
                <Column gap="none" grow>
                  <Text variant="strong">{nameOf(note.authorId)}</Text>
                  <Text variant="note" tone="muted">
                    {format.dateAndTime(note.createdAt)}
                  </Text>
                </Column>
                <SyncTag state={note.syncState} quiet />
                {note.authorId === userId && (
                  <IconButton
                    icon={Pencil}
                    label={t('review.editNote')}
                    onPress={() => setEditing({ note })}
                  />
                )}
              </Inline>
              <Text variant="compact" selectable>
                {note.text}
              </Text>
            </Card>
          ))
        }
      </Loaded>
      {editing && <NoteSheet missionId={mission.id} note={editing.note} onClose={() => setEditing(null)} />}
    </>
  );
}
