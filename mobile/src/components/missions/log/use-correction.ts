import type { Mission } from '@bringsel/core';
import type { LogEntry } from '../../../lib/missions/use-log';
import { useSession } from '../../../lib/session/hooks';
import { useCommands } from '../use-commands';
import type { EntryDraft } from './entry-sheet';

/** Gives the press handler that corrects an entry, for its author and for commanders. */
export function useCorrection(mission: Mission, onDraft: (draft: EntryDraft) => void) {
  const { userId } = useSession();
  const commands = useCommands(mission);
  return (entry: LogEntry) => {
    const isOpen = mission.status !== 'closed' && entry.kind !== 'status' && !entry.corrected;
    return isOpen && (commands || entry.authorId === userId) ? () => onDraft({ corrects: entry }) : undefined;
  };
}
