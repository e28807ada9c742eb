import type { MarkupPart } from '@bringsel/core';
import dayjs from 'dayjs';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { html, printedTable } from '../../lib/print';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { useDescribeEvent } from '../missions/log/use-describe-event';
import { useCoordinates } from '../places/use-coordinates';
import { mapFigure, type PrintedMap } from './report-map';
import { placedEntries } from './review-geometry';
import type { Review, ReviewedTrack } from './use-review';
import { useReviewWords } from './use-review-words';

const muted = (text: MarkupPart) => text && html`<p class="muted">${text}</p>`;
const written = (text: string) => text && html`<p class="written">${text}</p>`;
const unbroken = (text: string) => html`<span style="white-space: nowrap">${text}</span>`;
const fact = (label: string, text: string | null) =>
  text && html`<p class="written"><b>${label}:</b> ${text}</p>`;

/** Gives the body of the printed report for a picture of the map. */
export function useReport(review: Review) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const describe = useDescribeEvent();
  const words = useReviewWords(review);
  const { write } = useCoordinates();
  const { mission, entries, tracks } = review;
  const lateMark = (late: boolean) => late && t('missions.late');
  const trackLine = (track: ReviewedTrack) =>
    joinParts(words.carrier(track), words.trackFacts(track), lateMark(track.late));

  const briefing = () => [
    muted(
      joinParts(
        t('report.title'),
        t(`searchTypes.${mission.searchType}`),
        mission.exercise && t('missions.exercise'),
      ),
    ),
    fact(
      t('report.period'),
      mission.closedAt === null
        ? joinParts(format.dateAndTime(mission.createdAt), t('review.stillRunning'))
        : words.span(mission.createdAt, mission.closedAt),
    ),
    fact(t('roles.commander'), nameOf(mission.commanderId)),
    fact(t('missions.missingPerson'), mission.missingPerson),
    fact(t('missions.briefing'), mission.briefing),
    fact(t('missions.lastKnownPoint'), mission.lastKnownPoint && write(mission.lastKnownPoint)),
    fact(t('missions.meetingPoint'), mission.meetingPoint && write(mission.meetingPoint)),
    fact(t('missions.hazards'), mission.hazards.map(({ text }) => text).join('; ')),
  ];

  const assignments = () =>
    printedTable(
      t('assignments.title'),
      [t('recordTypes.assignment'), t('report.teamAndTracks'), t('review.time'), t('review.views.coverage')],
      review.assignments.map((assignment) => {
        const { name, time, status } = assignment;
        return [
          [html`<b>${name}</b>`, muted(joinParts(words.task(assignment), t(`assignments.states.${status}`)))],
          [words.team(assignment), assignment.tracks.map(trackLine).map(muted)],
          time && [format.duration(time.searchedS), muted(words.span(time.from, time.to))],
          words.coverage(assignment),
        ];
      }),
    );

  const personnel = () =>
    printedTable(
      t('personnel.title'),
      [t('common.name'), t('report.present')],
      (review.deployment.data?.people ?? []).map((person) => [
        words.person(person),
        person.stays.length === 0
          ? t('review.neverCheckedIn')
          : person.stays.map((stay) => html`<div>${joinParts(words.stay(stay), lateMark(stay.late))}</div>`),
      ]),
    );

  function log() {
    const numbers = new Map(placedEntries(entries).map(({ entry, number }) => [entry.id, number]));
    const rows = entries.map((entry) => {
      const { title, text, author, details } = describe(entry);
      const said = [entry.kind === 'status' ? title : html`<b>${title}</b>`, written(text)];
      const remarks = joinParts(
        details,
        entry.photoUrl && t('report.hasPhoto'),
        entry.corrected && t('missionLog.corrected'),
        lateMark(entry.late),
      );
      return [
        unbroken(format.dateAndTime(entry.t)),
        numbers.get(entry.id),
        [entry.corrected ? html`<del>${said}</del>` : said, muted(remarks)],
        author,
      ];
    });
    return printedTable(
      t('missionLog.title'),
      [t('missionLog.time'), t('report.map'), t('recordTypes.missionEvent'), t('report.author')],
      rows,
    );
  }

  const notes = () =>
    printedTable(
      t('report.notes'),
      [t('report.author'), t('review.note')],
      (review.notes.data ?? []).map(({ authorId, createdAt, text }) => [
        [nameOf(authorId), muted(unbroken(format.dateAndTime(createdAt)))],
        written(text),
      ]),
    );

  return (map: PrintedMap | null) =>
    html`${[
      briefing(),
      map
        ? mapFigure(map, uniq(tracks.map(({ role }) => role)), words.width, format)
        : muted(t('report.noMap')),
      assignments(),
      review.assignments.length > 0 && muted(`${t('review.sweepWidthText')} ${t('review.notCleared')}`),
      printedTable(
        t('review.looseTracks'),
        [t('recordTypes.track')],
        review.looseTracks.map((track) => [trackLine(track)]),
      ),
      personnel(),
      log(),
      notes(),
      html`<p class="signature muted">${t('report.signature')}</p>`,
      muted(
        t('report.printed', {
          when: format.dateAndTime(Date.now()),
          offset: dayjs(mission.createdAt).format('Z'),
        }),
      ),
    ]}`;
}
