import { maxBy, orderBy } from 'es-toolkit';
import type { LatLon } from '../../geo';
import type { Assignment, AssignmentState } from './assignment';
import type { LiveFix } from './live-position';
import type { MissionEvent } from './mission-event';

export type Corrections = {
  /** A later entry replaces this one. */
  corrected: boolean;
  /** For a correction, the time of the entry that it goes back to. */
  happenedAt: number;
};

/** A mission's entries, newest first. */
export function readLog<Entry extends MissionEvent>(entries: readonly Entry[]): (Entry & Corrections)[] {
  const correctedIds = new Set(entries.map(({ correctsId }) => correctsId));
  const times = new Map<string | null, number>();
  return orderBy(entries, ['t', 'updatedAt'], ['asc'])
    .map((entry) => {
      const happenedAt = times.get(entry.correctsId) ?? entry.t;
      times.set(entry.id, happenedAt);
      return { ...entry, corrected: correctedIds.has(entry.id), happenedAt };
    })
    .reverse();
}

export const pointOfEvent = ({ lat, lon }: MissionEvent): LatLon | null =>
  lat === null || lon === null ? null : { lat, lon };

export type SearchTeam = Assignment & {
  status: AssignmentState;
  /** A team is out while it searches or shares a position, so also on its way back, until all have checked out. */
  outSince: number | null;
};

export type TeamContact = {
  /** The newest that a member's phone has sent. */
  fix: LiveFix | undefined;
  /** Set only while it is newer than `fix`. */
  radioPosition: (LatLon & { t: number }) | undefined;
  heardAt: number;
  silent: boolean;
};

export type Heard = {
  log: readonly (MissionEvent & Corrections)[];
  /** By user. A dog's tracker says nothing of how its handler is. */
  latestFixes: ReadonlyMap<string | null, LiveFix>;
  silenceMin: number;
  now: number;
};

export function contactWith(
  team: Pick<SearchTeam, 'id' | 'memberIds' | 'outSince'>,
  { log, latestFixes, silenceMin, now }: Heard,
): TeamContact {
  const fix = maxBy(
    team.memberIds.flatMap((userId) => latestFixes.get(userId) ?? []),
    ({ t }) => t,
  );
  let heardAt = Math.max(team.outSince ?? 0, fix?.t ?? 0);
  let radioPosition: TeamContact['radioPosition'];
  for (const entry of log) {
    if (entry.corrected || entry.kind === 'status') continue;
    const byRadio = entry.kind === 'radio' && entry.assignmentId === team.id;
    if (!byRadio && !team.memberIds.includes(entry.authorId ?? '')) continue;
    heardAt = Math.max(heardAt, entry.happenedAt);
    const at = byRadio && pointOfEvent(entry);
    if (at && entry.happenedAt > ((radioPosition ?? fix)?.t ?? 0))
      radioPosition = { ...at, t: entry.happenedAt };
  }
  const isOut = team.outSince !== null;
  return { fix, radioPosition, heardAt, silent: isOut && now - heardAt >= silenceMin * 60_000 };
}
